#pragma once

namespace braidlight {

/// The values that the signal path follows, after modulation and within their ranges.
struct EffectParameters {
  float mix = 0.3F;
  /// Size with modulation. It scales the early reflections and the diffuser.
  float size = 0.6F;
  /// Size without modulation. It scales the feedback delay lines.
  float baseSize = 0.6F;
  float decaySec = 2.3F;
  float damping = 0.5F;
  float predelayMs = 10.0F;
  float grainAmount = 0.0F;
  float touchX = 0.5F;
  float touchY = 0.5F;
  float ghostAmount = 0.0F;
  float ghostSemitones = 12.0F;
  float lowCutHz = 20.0F;
  float highCutHz = 20000.0F;
  bool isFrozen = false;
  bool isBypassed = false;
};

}  // namespace braidlight
