#include "dsp/effect_processor.h"

#include <cmath>
#include <cstring>
#include <limits>

#include "dsp/crossfade.h"
#include "dsp/damping_filter.h"

namespace braidlight {
namespace {

/// The reported tail ends 80 dB down, where cutting it off is inaudible.
constexpr double kTailDecayCount = 80.0 / 60.0;

void copyFiniteSamples(const float* input, float* output, int frameCount) {
  for (int frameIndex = 0; frameIndex < frameCount; ++frameIndex) {
    const float sample = input[frameIndex];
    output[frameIndex] = std::abs(sample) <= std::numeric_limits<float>::max() ? sample : 0.0F;
  }
}

}  // namespace

EffectProcessor::EffectProcessor(double sampleRate)
    : wetPath_(sampleRate, kBlockFrameCount), mix_(sampleRate) {}

double EffectProcessor::computeTailSec(const EffectParameters& longest) {
  const double ghostSec = longest.ghostAmount > 0.0F ? GhostLayer::kMaxDelaySec : 0.0;
  const double grainSec = longest.grainAmount > 0.0F ? GranularStage::kMaxDelaySec : 0.0;
  const double decaySec = DampingFilter::computeBassDecaySec(longest.decaySec, longest.damping);
  return longest.predelayMs / 1000.0 + ghostSec + Reverb::kMaxDelaySec +
         kTailDecayCount * decaySec + grainSec;
}

void EffectProcessor::reset() {
  wetPath_.reset();
  wetBlock_ = &kSilentBlock;
  frameIndex_ = 0;
  mix_.reset();
  areGainsSettled_ = false;
}

void EffectProcessor::process(const float* inputLeft, const float* inputRight, float* outputLeft,
                              float* outputRight, int frameCount) {
  if (frameCount == 0) {
    return;
  }
  if (isAtBlockStart()) {
    advanceMix();
  }
  // Both inputs are copied before either output is written, so the buffers may overlap.
  copyFiniteSamples(inputLeft, &inputBlock_.left[frameIndex_], frameCount);
  copyFiniteSamples(inputRight, &inputBlock_.right[frameIndex_], frameCount);
  writeOutput(inputBlock_.left, wetBlock_->left, outputLeft, frameCount);
  if (outputRight != nullptr) {
    writeOutput(inputBlock_.right, wetBlock_->right, outputRight, frameCount);
  }
  frameIndex_ += frameCount;
  if (frameIndex_ == kBlockFrameCount) {
    frameIndex_ = 0;
    renderWetBlock();
  }
}

void EffectProcessor::advanceMix() {
  mix_.setTarget(parameters_.isBypassed ? 0.0F : parameters_.mix);
  if (areGainsSettled_ && !mix_.isRamping()) {
    return;
  }
  areGainsSettled_ = !mix_.isRamping();
  const float start = mix_.advanceBlock().start;
  const float end = mix_.getValue();
  dryGain_ =
      Ramp::createBetween(computeEqualPowerGain(1.0F - start), computeEqualPowerGain(1.0F - end));
  wetGain_ = Ramp::createBetween(computeEqualPowerGain(start), computeEqualPowerGain(end));
}

void EffectProcessor::writeOutput(const MonoBlock& dry, const MonoBlock& wet, float* output,
                                  int frameCount) const {
  // A copy keeps negative zeros and denormals, which arithmetic would change.
  if (areGainsSettled_ && mix_.getValue() == 0.0F) {
    std::memcpy(output, &dry[frameIndex_], sizeof(float) * static_cast<std::size_t>(frameCount));
    return;
  }
  const Ramp dryGain = dryGain_;
  const Ramp wetGain = wetGain_;
  const bool areGainsSettled = areGainsSettled_;
  for (int outputIndex = 0; outputIndex < frameCount; ++outputIndex) {
    const int index = frameIndex_ + outputIndex;
    const int rampIndex = areGainsSettled ? 0 : index;
    output[outputIndex] =
        dryGain.getValue(rampIndex) * dry[index] + wetGain.getValue(rampIndex) * wet[index];
  }
}

void EffectProcessor::renderWetBlock() {
  // Bypass stops the wet path and drops its tail, unless Freeze is holding one.
  if (parameters_.isBypassed && areGainsSettled_ && !parameters_.isFrozen) {
    wetPath_.restart();
    wetBlock_ = &kSilentBlock;
  } else {
    wetBlock_ = &wetPath_.process(inputBlock_, parameters_);
  }
}

}  // namespace braidlight
