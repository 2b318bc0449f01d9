#pragma once

#include "dsp/audio_block.h"
#include "dsp/delay_line.h"
#include "dsp/simd.h"

namespace braidlight {

/// Contiguous frames of both channels, oldest first.
struct StereoSpan {
  const float* left;
  const float* right;
};

/// A `DelayLine` per channel. Construct it off the render thread; every other method is for the
/// render thread.
class StereoHistory {
 public:
  StereoHistory(int maxAgeFrameCount, int maxReadFrameCount)
      : left_(maxAgeFrameCount, maxReadFrameCount), right_(maxAgeFrameCount, maxReadFrameCount) {}

  void reset() {
    left_.reset();
    right_.reset();
  }

  void write(const StereoBlock& block) {
    left_.write(block.left);
    right_.write(block.right);
  }

  void writeSum(const StereoBlock& first, const StereoBlock& second) {
    writeChannelSum(first.left, second.left, left_);
    writeChannelSum(first.right, second.right, right_);
  }

  /// Returns the span that starts `ageFrameCount` frames before the write position.
  [[nodiscard]] StereoSpan read(int ageFrameCount) const {
    return {left_.read(ageFrameCount), right_.read(ageFrameCount)};
  }

 private:
  static void writeChannelSum(const MonoBlock& first, const MonoBlock& second, DelayLine& line) {
    float* sum = line.getWriteBlock();
    for (int index = 0; index < kBlockFrameCount; index += kLaneCount) {
      storeFloat4(sum + index, loadFloat4(&first[index]) + loadFloat4(&second[index]));
    }
    line.commitBlock();
  }

  DelayLine left_;
  DelayLine right_;
};

}  // namespace braidlight
