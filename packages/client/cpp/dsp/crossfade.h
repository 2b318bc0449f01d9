#pragma once

#include <cmath>
#include <numbers>

#include "dsp/audio_block.h"
#include "dsp/simd.h"
#include "dsp/smoothed_value.h"

namespace braidlight {

/// Returns the gain of a signal whose `share` of an equal-power blend is 0 to 1. It is exact at
/// both ends. Any thread.
inline float computeEqualPowerGain(float share) {
  return std::sin(0.5F * std::numbers::pi_v<float> * share);
}

/// Writes one block that is `previous` at `position` 0 and `next` at 1. Either may be `output`.
/// Between two taps of a line, this changes a delay with no click and no pitch bend. Its gain never
/// exceeds 1, so it is safe inside a feedback loop. Any thread.
inline void crossfadeLinearly(const float* previous, const float* next, Ramp position,
                              MonoBlock& output) {
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    const Float4 start = loadFloat4(previous + frameIndex);
    const Float4 difference = loadFloat4(next + frameIndex) - start;
    storeFloat4(&output[frameIndex], start + position.getValues(frameIndex) * difference);
  }
}

}  // namespace braidlight
