#pragma once

#include "dsp/audio_block.h"
#include "dsp/simd.h"
#include "dsp/smoothed_value.h"

namespace braidlight {

/// Returns the largest magnitude in either channel. Any thread.
inline float measurePeak(const StereoBlock& block) {
  Float4 peak{};
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    peak = getMaximum(peak, getMaximum(getMagnitude(loadFloat4(&block.left[frameIndex])),
                                       getMagnitude(loadFloat4(&block.right[frameIndex]))));
  }
  return getLargestLane(peak);
}

/// Scales both channels. A constant gain of 1 costs nothing. Any thread.
inline void applyGain(StereoBlock& block, Ramp gain) {
  if (gain.isConstant() && gain.start == 1.0F) {
    return;
  }
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; ++frameIndex) {
    block.left[frameIndex] *= gain.getValue(frameIndex);
    block.right[frameIndex] *= gain.getValue(frameIndex);
  }
}

}  // namespace braidlight
