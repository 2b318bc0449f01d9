#include "dsp/tilt_filter.h"

#include <cmath>
#include <numbers>

#include "dsp/simd.h"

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

/// Filters `samples` in place and returns the new state. The recursion
/// `state = pole * state + (1 - pole) * input` runs four frames at a time, as a prefix sum.
float filterChannel(MonoBlock& samples, float state, float pole, Ramp lowGain, Ramp highGain) {
  const float poleSquared = pole * pole;
  const Float4 polePowers = {pole, poleSquared, pole * poleSquared, poleSquared * poleSquared};
  Float4 lowGains = lowGain.getValues(0);
  Float4 highGains = highGain.getValues(0);
  for (int index = 0; index < kBlockFrameCount; index += kLaneCount) {
    const Float4 input = loadFloat4(&samples[index]);
    Float4 states = (1.0F - pole) * input;
    states += pole * __builtin_shufflevector(Float4{}, states, 3, 4, 5, 6);
    states += poleSquared * __builtin_shufflevector(Float4{}, states, 2, 3, 4, 5);
    states += polePowers * state;
    const Float4 previous = __builtin_shufflevector(broadcastFloat4(state), states, 3, 4, 5, 6);
    const Float4 lowBand = 0.5F * (previous + states);
    storeFloat4(&samples[index], lowGains * lowBand + highGains * (input - lowBand));
    lowGains += kLaneCount * lowGain.stepPerFrame;
    highGains += kLaneCount * highGain.stepPerFrame;
    state = states[kLaneCount - 1];
  }
  return state;
}

}  // namespace

TiltFilter::TiltFilter(double sampleRate)
    : pole_(computePole(sampleRate)), lowGain_(sampleRate), highGain_(sampleRate) {}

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
  leftState_ = filterChannel(block.left, leftState_, pole_, lowGain, highGain);
  rightState_ = filterChannel(block.right, rightState_, pole_, lowGain, highGain);
}

}  // namespace braidlight
