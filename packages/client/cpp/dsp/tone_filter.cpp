#include "dsp/tone_filter.h"

namespace braidlight {
namespace {

/// The cutoff is about this divided by Damping: 2.4 kHz at 0.5, fitted to the hall's late spectrum.
constexpr float kLowestCutoffHz = 1200.0F;
/// The cutoff at Damping 0: still bright, and it widens each echo enough to merge with the next.
constexpr float kHighestCutoffHz = 15000.0F;

}  // namespace

ToneFilter::ToneFilter(double sampleRate) : designer_(sampleRate), pole_(sampleRate) {}

void ToneFilter::reset() {
  damping_.reset();
  pole_.reset();
  leftState_ = 0.0F;
  rightState_ = 0.0F;
}

void ToneFilter::process(const StereoBlock& input, float damping, Ramp gain,
                         StereoDelayLine& output) {
  constexpr float kMinCurvature = 1.0F / (kHighestCutoffHz * kHighestCutoffHz);
  constexpr float kMaxCurvature = 1.0F / (kLowestCutoffHz * kLowestCutoffHz);
  if (damping != damping_) {
    damping_ = damping;
    pole_.setTarget(designer_.computePole(kMinCurvature + kMaxCurvature * damping * damping));
  }
  const Ramp pole = pole_.advanceBlock();
  if (pole.isConstant() && gain.isConstant()) {
    filterSettledBlock(input, pole.start, gain.start, output);
  } else {
    filterMovingBlock(input, pole, gain, output);
  }
  output.commitBlock();
}

void ToneFilter::filterSettledBlock(const StereoBlock& input, float pole, float gain,
                                    StereoDelayLine& output) {
  float* outputLeft = output.getWriteBlock(kLeftChannel);
  float* outputRight = output.getWriteBlock(kRightChannel);
  const float inputGain = gain * (1.0F - pole);
  Float4 left = broadcastFloat4(leftState_);
  Float4 right = broadcastFloat4(rightState_);
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    left = applyOnePole(inputGain * loadFloat4(&input.left[frameIndex]), left, pole);
    right = applyOnePole(inputGain * loadFloat4(&input.right[frameIndex]), right, pole);
    storeFloat4(outputLeft + frameIndex, left);
    storeFloat4(outputRight + frameIndex, right);
  }
  leftState_ = left[kLaneCount - 1];
  rightState_ = right[kLaneCount - 1];
}

void ToneFilter::filterMovingBlock(const StereoBlock& input, Ramp pole, Ramp gain,
                                   StereoDelayLine& output) {
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; ++frameIndex) {
    const float framePole = pole.getValue(frameIndex);
    const float inputGain = gain.getValue(frameIndex) * (1.0F - framePole);
    const float left = inputGain * input.left[frameIndex] + framePole * leftState_;
    const float right = inputGain * input.right[frameIndex] + framePole * rightState_;
    output.getWriteBlock(kLeftChannel)[frameIndex] = left;
    output.getWriteBlock(kRightChannel)[frameIndex] = right;
    leftState_ = left;
    rightState_ = right;
  }
}

}  // namespace braidlight
