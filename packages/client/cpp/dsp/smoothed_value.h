#pragma once

#include <algorithm>

#include "dsp/audio_block.h"
#include "dsp/simd.h"

namespace braidlight {

/// Every parameter change takes this long, which is enough to prevent a click.
inline constexpr double kSmoothingSec = 0.02;

/// Returns the number of whole blocks nearest to `durationSec`, at least 1. Any thread.
inline int convertToBlockCount(double durationSec, double sampleRate) {
  const int frameCount = static_cast<int>(durationSec * sampleRate);
  return std::max(1, (frameCount + kBlockFrameCount / 2) / kBlockFrameCount);
}

/// A value that moves linearly during one block.
struct Ramp {
  float start = 0.0F;
  float stepPerFrame = 0.0F;

  /// Returns the ramp that begins at `start` and reaches `end` at the start of the next block.
  static Ramp createBetween(float start, float end) {
    return {start, (end - start) / kBlockFrameCount};
  }

  [[nodiscard]] bool isConstant() const { return stepPerFrame == 0.0F; }

  [[nodiscard]] float getValue(int frameIndex) const {
    return start + stepPerFrame * static_cast<float>(frameIndex);
  }

  /// Returns the values of the four frames from `frameIndex`.
  [[nodiscard]] Float4 getValues(int frameIndex) const {
    return start + stepPerFrame * (kLaneIndexes + static_cast<float>(frameIndex));
  }
};

/// Moves linearly to its target, one block at a time, and ends exactly on it. Render thread only.
class SmoothedValue {
 public:
  explicit SmoothedValue(double sampleRate, double durationSec = kSmoothingSec)
      : rampBlockCount_(convertToBlockCount(durationSec, sampleRate)) {}

  /// Stops any ramp, and makes the next `setTarget` apply at once.
  void reset() {
    remainingBlockCount_ = 0;
    hasTarget_ = false;
  }

  /// Starts a ramp if `target` is new. The first target after construction or `reset` has no ramp.
  void setTarget(float target) {
    if (!hasTarget_) {
      setValue(target);
    } else if (target != target_) {
      target_ = target;
      remainingBlockCount_ = rampBlockCount_;
    }
  }

  /// Sets the value and the target, with no ramp.
  void setValue(float value) {
    value_ = value;
    target_ = value;
    remainingBlockCount_ = 0;
    hasTarget_ = true;
  }

  /// Starts a ramp from 0 to 1.
  void startFadeIn() {
    setValue(0.0F);
    setTarget(1.0F);
  }

  /// Returns the ramp for the next block and moves the value to that ramp's end.
  Ramp advanceBlock() {
    if (remainingBlockCount_ == 0) {
      return {value_, 0.0F};
    }
    const float start = value_;
    const float step = (target_ - start) / static_cast<float>(remainingBlockCount_);
    value_ = --remainingBlockCount_ == 0 ? target_ : start + step;
    return Ramp::createBetween(start, value_);
  }

  /// `advanceBlock` for a fade between 0 and 1, on an S-curve whose corners are inaudible even next
  /// to silence.
  Ramp advanceEasedBlock() {
    if (!isRamping()) {
      return {value_, 0.0F};
    }
    const float start = advanceBlock().start;
    return Ramp::createBetween(applySmoothstep(start), applySmoothstep(value_));
  }

  [[nodiscard]] float getValue() const { return value_; }
  [[nodiscard]] float getTarget() const { return target_; }
  [[nodiscard]] bool isRamping() const { return remainingBlockCount_ > 0; }
  [[nodiscard]] bool isSettledAt(float value) const { return !isRamping() && value_ == value; }

 private:
  static float applySmoothstep(float value) { return value * value * (3.0F - 2.0F * value); }

  int rampBlockCount_;
  int remainingBlockCount_ = 0;
  float value_ = 0.0F;
  float target_ = 0.0F;
  bool hasTarget_ = false;
};

}  // namespace braidlight
