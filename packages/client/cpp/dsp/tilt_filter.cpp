#include "dsp/tilt_filter.h"

#include <cmath>
#include <numbers>

namespace braidlight {
namespace {

/// The geometric center of 20 Hz to 20 kHz: pink noise has equal power on either side.
constexpr double kPivotHz = 632.0;
/// The high band's gain over the low band's at tilt 1, as a power of 2 (16 dB). From tilt -1 to 1,
/// 4 kHz then rises 20 dB against 250 Hz.
constexpr float kMaxGainRatioLog2 = 2.66F;

float computeLowPassCoefficient(double sampleRate) {
  const double warpedFrequency = std::tan(std::numbers::pi * kPivotHz / sampleRate);
  return static_cast<float>(warpedFrequency / (1.0 + warpedFrequency));
}

}  // namespace

TiltFilter::TiltFilter(double sampleRate)
    : lowPassCoefficient_(computeLowPassCoefficient(sampleRate)),
      lowGain_(sampleRate),
      highGain_(sampleRate) {}

void TiltFilter::reset() {
  lowGain_.reset();
  highGain_.reset();
  leftState_ = 0.0F;
  rightState_ = 0.0F;
}

void TiltFilter::process(StereoBlock& block, float tilt) {
  // The bands are in quadrature, so their powers add: the squared gains sum to 2.
  const float gainRatio = std::exp2(kMaxGainRatioLog2 * tilt);
  const float lowTarget = std::sqrt(2.0F / (1.0F + gainRatio * gainRatio));
  lowGain_.setTarget(lowTarget);
  highGain_.setTarget(lowTarget * gainRatio);
  const Ramp lowGain = lowGain_.advanceBlock();
  const Ramp highGain = highGain_.advanceBlock();

  // A bilinear one-pole low-pass in state-space form: one multiply-add on the recursive path.
  const float directGain = lowPassCoefficient_;
  const float pole = 1.0F - 2.0F * directGain;
  const float inputGain = directGain * (1.0F + pole);
  float leftState = leftState_;
  float rightState = rightState_;
  StereoBlock states;
  for (int index = 0; index < kBlockFrameCount; ++index) {
    states.left[index] = leftState;
    states.right[index] = rightState;
    leftState = pole * leftState + inputGain * block.left[index];
    rightState = pole * rightState + inputGain * block.right[index];
  }
  leftState_ = leftState;
  rightState_ = rightState;

  for (int index = 0; index < kBlockFrameCount; ++index) {
    const float stateWeight = lowGain.getValue(index) - highGain.getValue(index);
    const float inputWeight = highGain.getValue(index) + stateWeight * directGain;
    block.left[index] = inputWeight * block.left[index] + stateWeight * states.left[index];
    block.right[index] = inputWeight * block.right[index] + stateWeight * states.right[index];
  }
}

}  // namespace braidlight
