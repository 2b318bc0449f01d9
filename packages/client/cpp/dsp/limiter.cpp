#include "dsp/limiter.h"

#include <algorithm>
#include <cmath>

#include "dsp/block_level.h"
#include "dsp/smoothed_value.h"

namespace braidlight {
namespace {

/// 0.1 dB below full scale, so that rounding cannot exceed it.
constexpr float kCeiling = 0.99F;
/// Longer than the time between the peaks of a 20 Hz tone, so the gain does not follow a waveform.
constexpr double kHoldSec = 0.03;
/// A peak within this ratio of the ceiling restarts the hold.
constexpr float kHoldRatio = 0.98F;
/// Slow enough not to pump on a tail's random peaks.
constexpr double kReleaseDbPerSec = 30.0;

}  // namespace

Limiter::Limiter(double sampleRate)
    : holdBlockCount_(convertToBlockCount(kHoldSec, sampleRate)),
      releaseFactor_(static_cast<float>(
          std::pow(10.0, kReleaseDbPerSec / 20.0 * kBlockFrameCount / sampleRate))) {}

void Limiter::reset() {
  blocks_ = {};
  delayedPeak_ = 0.0F;
  outputPeak_ = 0.0F;
  gain_ = 1.0F;
  blocksUntilRelease_ = 0;
}

StereoBlock& Limiter::process() {
  const float inputPeak = measurePeak(getInputBlock());
  inputIndex_ = 1 - inputIndex_;
  StereoBlock& delayedBlock = blocks_[inputIndex_];

  // Both ends of the ramp are low enough for the delayed block, so every gain between them is.
  const float nextGain = computeNextGain(std::max(inputPeak, delayedPeak_));
  applyGain(delayedBlock, Ramp::createBetween(gain_, nextGain));
  outputPeak_ = delayedPeak_ * std::max(gain_, nextGain);
  delayedPeak_ = inputPeak;
  gain_ = nextGain;
  return delayedBlock;
}

float Limiter::computeNextGain(float peak) {
  if (peak * gain_ > kHoldRatio * kCeiling) {
    blocksUntilRelease_ = holdBlockCount_;
  } else if (blocksUntilRelease_ > 0) {
    --blocksUntilRelease_;
  }
  const float releasedGain = blocksUntilRelease_ > 0 ? gain_ : gain_ * releaseFactor_;
  return std::min(releasedGain, peak > kCeiling ? kCeiling / peak : 1.0F);
}

}  // namespace braidlight
