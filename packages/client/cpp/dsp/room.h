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
/// Size spans 0.35 to 2 times the hall's dimensions: from a studio to a cathedral.
inline constexpr float kSizeOctaveCount = 2.5F;

/// Returns the factor that `size` applies to every delay of the reverb.
inline float computeDelayScale(float size) {
  return std::exp2(kSizeOctaveCount * (size - kHallSize));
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
