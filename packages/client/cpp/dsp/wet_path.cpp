#include "dsp/wet_path.h"

#include <cmath>

#include "dsp/block_level.h"
#include "dsp/denormal_guard.h"

namespace braidlight {
namespace {

/// -140 dBFS, below the last bit of 24-bit audio.
constexpr float kSilenceLevel = 1e-7F;
/// +30 dBFS. A larger sample is a fault upstream, and would ring for the length of the tail.
constexpr float kMaxInputLevel = 32.0F;

/// After this long with silent input and output, no stage holds anything audible.
constexpr double kIdleTimeoutSec = PreDelay::kMaxDelaySec + GhostLayer::kMaxDelaySec +
                                   Reverb::kMaxDelaySec + GranularStage::kMaxDelaySec;

void removeOverloads(MonoBlock& block) {
  for (float& sample : block) {
    sample = std::abs(sample) <= kMaxInputLevel ? sample : 0.0F;
  }
}

}  // namespace

WetPath::WetPath(double sampleRate, int fifoFrameCount)
    : preDelay_(sampleRate),
      dcBlocker_(sampleRate),
      ghostLayer_(sampleRate),
      reverb_(sampleRate, fifoFrameCount + Limiter::kLatencyFrameCount),
      granularStage_(sampleRate),
      cutFilters_(sampleRate),
      limiter_(sampleRate),
      inputGain_(sampleRate),
      sourceGain_(sampleRate),
      outputGain_(sampleRate),
      idleTimeoutBlockCount_(convertToBlockCount(kIdleTimeoutSec, sampleRate)) {
  reset();
}

void WetPath::reset() {
  enterIdle();
  inputGain_.setValue(1.0F);
  outputGain_.setValue(1.0F);
}

void WetPath::restart() {
  reset();
  inputGain_.startFadeIn();
}

void WetPath::clearTail() {
  if (blocksUntilIdle_ > 0) {
    outputGain_.setTarget(0.0F);
  }
}

const StereoBlock& WetPath::process(StereoBlock& source, const EffectParameters& parameters) {
  const DenormalGuard denormalGuard;
  if (outputGain_.isSettledAt(0.0F)) {
    restart();
  }
  const float inputPeak = measurePeak(source);
  if (inputPeak > kMaxInputLevel) {
    removeOverloads(source.left);
    removeOverloads(source.right);
  }
  applyGain(source, inputGain_.advanceEasedBlock());
  const Ramp outputGain = outputGain_.advanceEasedBlock();

  if (inputPeak > kSilenceLevel || limiter_.getOutputPeak() > kSilenceLevel) {
    blocksUntilIdle_ = idleTimeoutBlockCount_;
  }
  if (blocksUntilIdle_ <= 1) {
    enterIdle();
    return kSilentBlock;
  }
  --blocksUntilIdle_;
  StereoBlock& output = processStages(source, parameters);
  applyGain(output, outputGain);
  return output;
}

StereoBlock& WetPath::processStages(StereoBlock& source, const EffectParameters& parameters) {
  dcBlocker_.process(preDelay_.process(source, parameters.predelayMs), source);
  ghostLayer_.process(source, parameters.ghostAmount, parameters.ghostSemitones);
  sourceGain_.setTarget(parameters.isFrozen ? 0.0F : 1.0F);
  applyGain(source, sourceGain_.advanceEasedBlock());

  StereoBlock& output = limiter_.getInputBlock();
  reverb_.process(source, parameters, output);
  granularStage_.process(source, output, parameters.grainAmount, parameters.touchX,
                         parameters.touchY);
  cutFilters_.process(output, parameters.lowCutHz, parameters.highCutHz);
  return limiter_.process();
}

void WetPath::enterIdle() {
  if (blocksUntilIdle_ == 0) {
    return;
  }
  blocksUntilIdle_ = 0;
  preDelay_.reset();
  dcBlocker_.reset();
  ghostLayer_.reset();
  sourceGain_.reset();
  reverb_.reset();
  granularStage_.reset();
  cutFilters_.reset();
  limiter_.reset();
}

}  // namespace braidlight
