#include "dsp/dc_blocker.h"

#include <cmath>
#include <numbers>

#include "dsp/simd.h"
#include "dsp/smoothed_value.h"

namespace braidlight {
namespace {

/// An offset falls by 40 dB in 0.35 s, and the gain from 20 Hz up stays within 0.2 dB of 1.
constexpr double kCutoffHz = 3.0;

}  // namespace

DcBlocker::DcBlocker(double sampleRate)
    : smoothingGain_(static_cast<float>(
          1.0 - std::exp(-2.0 * std::numbers::pi * kCutoffHz * kBlockFrameCount / sampleRate))) {}

void DcBlocker::reset() {
  leftState_ = {};
  rightState_ = {};
}

void DcBlocker::process(StereoSpan input, StereoBlock& output) {
  filterChannel(input.left, leftState_, output.left);
  filterChannel(input.right, rightState_, output.right);
}

void DcBlocker::filterChannel(const float* input, ChannelState& state, MonoBlock& output) const {
  const Ramp offset = Ramp::createBetween(state.previousOffset, state.offset);
  Float4 offsets = offset.getValues(0);
  Float4 sums{};
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    const Float4 samples = loadFloat4(input + frameIndex);
    storeFloat4(&output[frameIndex], samples - offsets);
    sums += samples;
    offsets += kLaneCount * offset.stepPerFrame;
  }
  state.previousOffset = state.offset;
  state.smoothedMean += smoothingGain_ * (sumLanes(sums) / kBlockFrameCount - state.smoothedMean);
  state.offset += smoothingGain_ * (state.smoothedMean - state.offset);
}

}  // namespace braidlight
