#include "dsp/pre_delay.h"

#include <cstring>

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

void PreDelay::process(StereoBlock& block, float delayMs) {
  if (!hasDelay_ || (delayMs != delayMs_ && !crossfade_.isRamping())) {
    setDelay(delayMs);
  }
  history_.write(block);
  const StereoSpan delayed = history_.read(ageSampleCount_);
  if (crossfade_.isRamping()) {
    const StereoSpan previous = history_.read(previousAgeSampleCount_);
    const Ramp position = crossfade_.advanceBlock();
    crossfadeLinearly(previous.left, delayed.left, position, block.left);
    crossfadeLinearly(previous.right, delayed.right, position, block.right);
  } else {
    std::memcpy(block.left.data(), delayed.left, sizeof(MonoBlock));
    std::memcpy(block.right.data(), delayed.right, sizeof(MonoBlock));
  }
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
