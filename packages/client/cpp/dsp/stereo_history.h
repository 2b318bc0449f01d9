#pragma once

#include <cstring>

#include "dsp/audio_block.h"
#include "dsp/delay_line.h"
#include "dsp/simd.h"

namespace braidlight {

/// Contiguous frames of both channels, oldest first.
struct StereoSpan {
  const float* left;
  const float* right;
};

/// A `StereoDelayLine` that is written and read by frame. Construct it off the render thread; every
/// other method is for the render thread.
class StereoHistory {
 public:
  StereoHistory(int maxAgeFrameCount, int maxReadFrameCount)
      : line_(maxAgeFrameCount, maxReadFrameCount) {}

  void reset() { line_.reset(); }

  void write(const StereoBlock& block) {
    std::memcpy(line_.getWriteBlock(kLeftChannel), block.left.data(), sizeof(MonoBlock));
    std::memcpy(line_.getWriteBlock(kRightChannel), block.right.data(), sizeof(MonoBlock));
    line_.commitBlock();
  }

  void writeSum(const StereoBlock& first, const StereoBlock& second) {
    addBlocks(first.left, second.left, line_.getWriteBlock(kLeftChannel));
    addBlocks(first.right, second.right, line_.getWriteBlock(kRightChannel));
    line_.commitBlock();
  }

  /// Returns the span that starts `ageFrameCount` frames before the write position.
  [[nodiscard]] StereoSpan read(int ageFrameCount) const {
    return {line_.read(ageFrameCount, kLeftChannel), line_.read(ageFrameCount, kRightChannel)};
  }

 private:
  static void addBlocks(const MonoBlock& first, const MonoBlock& second, float* sum) {
    for (int index = 0; index < kBlockFrameCount; index += kLaneCount) {
      storeFloat4(sum + index, loadFloat4(&first[index]) + loadFloat4(&second[index]));
    }
  }

  StereoDelayLine line_;
};

}  // namespace braidlight
