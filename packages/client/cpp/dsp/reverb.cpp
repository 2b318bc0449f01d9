#include "dsp/reverb.h"

#include <algorithm>
#include <cmath>

#include "dsp/line_lengths.h"

namespace braidlight {
namespace {

/// 0.5 would hold a steady input at one level, but make a short note's long tail too faint. 0.375
/// leaves a quarter of the build-up in dB: under 5 dB at Decay 60 s.
constexpr float kCompensationExponent = 0.375F;

/// Brings steady pink noise out at its input level at the default settings.
constexpr float kLevelTrim = 1.05F;

float computeInputGain(const Room& room) {
  const float feedbackGain = computeDecayGain(computeMeanLengthSec(room.size), room.decaySec);
  return kLevelTrim * std::pow(1.0F - feedbackGain * feedbackGain, kCompensationExponent);
}

}  // namespace

Reverb::Reverb(double sampleRate, int latencyFrameCount)
    : inputGain_(sampleRate),
      toneFilter_(sampleRate),
      earlyReflections_(sampleRate, latencyFrameCount),
      diffuser_(sampleRate, latencyFrameCount),
      network_(sampleRate),
      history_(
          std::max(earlyReflections_.getMaxAgeSampleCount(), diffuser_.getMaxAgeSampleCount())) {}

void Reverb::reset() {
  inputGain_.reset();
  inputGainRoom_ = {};
  toneFilter_.reset();
  earlyReflections_.reset();
  diffuser_.reset();
  network_.reset();
  history_.reset();
}

void Reverb::process(const StereoBlock& source, const EffectParameters& parameters,
                     StereoBlock& output) {
  const Room networkRoom{parameters.baseSize, parameters.decaySec};
  if (networkRoom != inputGainRoom_) {
    inputGainRoom_ = networkRoom;
    inputGain_.setTarget(computeInputGain(networkRoom));
  }
  toneFilter_.process(source, parameters.damping, inputGain_.advanceBlock(), history_);

  const Room room{parameters.size, parameters.decaySec};
  earlyReflections_.process(history_, room, output);
  network_.process(diffuser_.process(history_, room), parameters, output);
}

}  // namespace braidlight
