#include "dsp/pre_delay.h"

#include <cstring>

#include "dsp/room.h"

namespace braidlight {

PreDelay::PreDelay(double sampleRate)
    : sampleRate_(sampleRate),
      left_(convertToSampleCount(kMaxDelaySec, sampleRate) + kBlockFrameCount),
      right_(left_),
      leftCrossfade_(sampleRate),
      rightCrossfade_(sampleRate) {}

void PreDelay::reset() {
  left_.reset();
  right_.reset();
  leftCrossfade_.stop();
  rightCrossfade_.stop();
  hasDelay_ = false;
}

void PreDelay::process(StereoBlock& block, float delayMs) {
  if (!hasDelay_ || (delayMs != delayMs_ && !leftCrossfade_.isActive())) {
    setDelay(delayMs);
  }
  left_.write(block.left);
  right_.write(block.right);
  std::memcpy(block.left.data(), left_.read(ageSampleCount_), sizeof(MonoBlock));
  std::memcpy(block.right.data(), right_.read(ageSampleCount_), sizeof(MonoBlock));
  if (leftCrossfade_.isActive()) {
    leftCrossfade_.process(left_.read(previousAgeSampleCount_), block.left.data(), block.left);
    rightCrossfade_.process(right_.read(previousAgeSampleCount_), block.right.data(), block.right);
  }
}

void PreDelay::setDelay(float delayMs) {
  if (hasDelay_) {
    leftCrossfade_.start();
    rightCrossfade_.start();
  }
  previousAgeSampleCount_ = ageSampleCount_;
  ageSampleCount_ = convertToSampleCount(delayMs / 1000.0, sampleRate_) + kBlockFrameCount;
  delayMs_ = delayMs;
  hasDelay_ = true;
}

}  // namespace braidlight
