#include "dsp/tilt_filter.h"

#include <cmath>
#include <numbers>

#include "dsp/one_pole.h"

namespace braidlight {
namespace {

/// The geometric center of 20 Hz to 20 kHz: pink noise has equal power on either side.
constexpr double kPivotHz = 632.0;
/// The high band's gain over the low band's at tilt 1, as a power of 2 (16 dB). From tilt -1 to 1,
/// 4 kHz then rises 20 dB against 250 Hz.
constexpr float kMaxGainRatioLog2 = 2.66F;

/// Returns the pole of a bilinear first-order low-pass at the pivot.
float computePole(double sampleRate) {
  const double warpedFrequency = std::tan(std::numbers::pi * kPivotHz / sampleRate);
  return static_cast<float>((1.0 - warpedFrequency) / (1.0 + warpedFrequency));
}

/// Filters `samples` in place. Takes and returns the one-pole's latest four states.
Float4 filterChannel(MonoBlock& samples, Float4 previousStates, float pole, Ramp lowGain,
                     Ramp highGain) {
  Float4 lowGains = lowGain.getValues(0);
  Float4 highGains = highGain.getValues(0);
  for (int index = 0; index < kBlockFrameCount; index += kLaneCount) {
    const Float4 input = loadFloat4(&samples[index]);
    const Float4 states = applyOnePole((1.0F - pole) * input, previousStates, pole);
    // The mean of consecutive states adds the bilinear transform's zero at the Nyquist frequency.
    const Float4 lowBand =
        0.5F * (states + __builtin_shufflevector(previousStates, states, 3, 4, 5, 6));
    storeFloat4(&samples[index], lowGains * lowBand + highGains * (input - lowBand));
    lowGains += kLaneCount * lowGain.stepPerFrame;
    highGains += kLaneCount * highGain.stepPerFrame;
    previousStates = states;
  }
  return previousStates;
}

}  // namespace

TiltFilter::TiltFilter(double sampleRate)
    : pole_(computePole(sampleRate)), lowGain_(sampleRate), highGain_(sampleRate) {}

void TiltFilter::reset() {
  lowGain_.reset();
  highGain_.reset();
  leftStates_ = Float4{};
  rightStates_ = Float4{};
}

void TiltFilter::process(StereoBlock& block, float tilt) {
  // The bands are in quadrature, so their powers add: the squared gains sum to 2.
  const float gainRatio = std::exp2(kMaxGainRatioLog2 * tilt);
  const float lowTarget = std::sqrt(2.0F / (1.0F + gainRatio * gainRatio));
  lowGain_.setTarget(lowTarget);
  highGain_.setTarget(lowTarget * gainRatio);
  const Ramp lowGain = lowGain_.advanceBlock();
  const Ramp highGain = highGain_.advanceBlock();
  leftStates_ = filterChannel(block.left, leftStates_, pole_, lowGain, highGain);
  rightStates_ = filterChannel(block.right, rightStates_, pole_, lowGain, highGain);
}

}  // namespace braidlight
