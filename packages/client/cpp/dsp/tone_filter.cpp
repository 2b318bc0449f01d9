#include "dsp/tone_filter.h"

namespace braidlight {
namespace {

/// The cutoff is this divided by Damping: 2.4 kHz at 0.5, fitted to the hall's late spectrum.
constexpr float kLowestCutoffHz = 1200.0F;

Float4 delayByOneLane(Float4 value) { return __builtin_shufflevector(value, Float4{}, 4, 0, 1, 2); }

Float4 delayByTwoLanes(Float4 value) {
  return __builtin_shufflevector(Float4{}, value, 0, 1, 4, 5);
}

/// Computes y[n] = input[n] + pole * y[n - 1] for four frames at once, as a prefix sum.
/// `polePowers` holds pole^1 to pole^4.
Float4 filterFrames(Float4 input, Float4 previousOutput, Float4 pole, Float4 polePowers) {
  const Float4 pairSums = input + pole * delayByOneLane(input);
  const Float4 sums = pairSums + pole * pole * delayByTwoLanes(pairSums);
  return sums + polePowers * previousOutput[kLaneCount - 1];
}

}  // namespace

ToneFilter::ToneFilter(double sampleRate) : designer_(sampleRate), pole_(sampleRate) {}

void ToneFilter::reset() {
  pole_.reset();
  left_ = Float4{};
  right_ = Float4{};
}

void ToneFilter::process(const StereoBlock& input, float damping, Ramp gain, float* outputLeft,
                         float* outputRight) {
  const float inverseCutoff = damping * (1.0F / kLowestCutoffHz);
  pole_.setTarget(designer_.computePole(inverseCutoff * inverseCutoff));
  const Ramp poleRamp = pole_.advanceBlock();
  if (poleRamp.isConstant() && gain.isConstant()) {
    const float pole = poleRamp.start;
    const float inputGain = gain.start * (1.0F - pole);
    const Float4 poles = broadcastFloat4(pole);
    const Float4 polePowers = {pole, pole * pole, pole * pole * pole, pole * pole * pole * pole};
    Float4 left = left_;
    Float4 right = right_;
    for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
      left = filterFrames(inputGain * loadFloat4(&input.left[frameIndex]), left, poles, polePowers);
      right =
          filterFrames(inputGain * loadFloat4(&input.right[frameIndex]), right, poles, polePowers);
      storeFloat4(outputLeft + frameIndex, left);
      storeFloat4(outputRight + frameIndex, right);
    }
    left_ = left;
    right_ = right;
    return;
  }
  float left = left_[3];
  float right = right_[3];
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; ++frameIndex) {
    const float pole = poleRamp.getValue(frameIndex);
    const float inputGain = gain.getValue(frameIndex) * (1.0F - pole);
    outputLeft[frameIndex] = left = inputGain * input.left[frameIndex] + pole * left;
    outputRight[frameIndex] = right = inputGain * input.right[frameIndex] + pole * right;
  }
  left_[3] = left;
  right_[3] = right;
}

}  // namespace braidlight
