#include "dsp/pre_delay.h"

#include "dsp/crossfade.h"
#include "dsp/room.h"

namespace braidlight {

PreDelay::PreDelay(double sampleRate)
    : sampleRate_(sampleRate),
      history_(convertToSampleCount(kMaxDelaySec, sampleRate) + kBlockFrameCount, kBlockFrameCount),
      crossfade_(sampleRate) {}

void PreDelay::reset() {
  history_.reset();
  crossfade_.reset();
  hasDelay_ = false;
}

StereoSpan PreDelay::process(const StereoBlock& input, float delayMs) {
  if (!hasDelay_ || (delayMs != delayMs_ && !crossfade_.isRamping())) {
    setDelay(delayMs);
  }
  history_.write(input);
  const StereoSpan delayed = history_.read(ageSampleCount_);
  if (!crossfade_.isRamping()) {
    return delayed;
  }
  const StereoSpan previous = history_.read(previousAgeSampleCount_);
  const Ramp position = crossfade_.advanceBlock();
  crossfadeLinearly(previous.left, delayed.left, position, crossfadeBlock_.left);
  crossfadeLinearly(previous.right, delayed.right, position, crossfadeBlock_.right);
  return {crossfadeBlock_.left.data(), crossfadeBlock_.right.data()};
}

void PreDelay::setDelay(float delayMs) {
  if (hasDelay_) {
    crossfade_.startFadeIn();
  }
  previousAgeSampleCount_ = ageSampleCount_;
  ageSampleCount_ = convertToSampleCount(delayMs / 1000.0, sampleRate_) + kBlockFrameCount;
  delayMs_ = delayMs;
  hasDelay_ = true;
}

}  // namespace braidlight
