#pragma once

#include <cmath>

namespace braidlight {

/// The two parameters from which every delay and its gain follow. Any thread.
struct Room {
  float size = 0.0F;
  float decaySec = 0.0F;

  bool operator==(const Room&) const = default;
};

/// The Size at which the reflections arrive when the measured hall's do.
inline constexpr float kHallSize = 0.6F;
/// Size scales the reflections by 0.35 to 2: from a studio to a cathedral.
inline constexpr float kReflectionOctaveCount = 2.5F;
/// Size scales the tail's delays by 0.72 to 1.25. Shorter lines have too few resonances and ring;
/// a longer burst has gaps between its taps and flutters.
inline constexpr float kTailOctaveCount = 0.8F;

/// Returns the factor that `size` applies to a delay that spans `octaveCount` from Size 0 to 1.
inline float computeDelayScale(float size, float octaveCount) {
  return std::exp2(octaveCount * (size - kHallSize));
}

/// Returns 10^(-3 * delaySec / decaySec): the gain at which a signal that is delayed by `delaySec`
/// falls 60 dB in `decaySec`.
inline float computeDecayGain(float delaySec, float decaySec) {
  constexpr float kLog2Of10 = 3.3219281F;
  return std::exp2(-3.0F * kLog2Of10 * delaySec / decaySec);
}

inline int convertToSampleCount(double durationSec, double sampleRate) {
  return static_cast<int>(std::lround(durationSec * sampleRate));
}

}  // namespace braidlight
