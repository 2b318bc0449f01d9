#pragma once

#include "dsp/audio_block.h"
#include "dsp/line_mixing.h"
#include "dsp/simd.h"

namespace braidlight {

/// Sweeps the read positions of four lines with slow triangle waves, so that the network's
/// resonances keep moving and none rings. Render thread only.
class DelayModulator {
 public:
  /// Lines 0 to 3 are modulated, one per vector lane.
  static constexpr int kModulatedLineCount = kLaneCount;
  /// Cubic interpolation reads three samples more than a block.
  static constexpr int kReadSampleCount = kBlockFrameCount + 3;

  explicit DelayModulator(double sampleRate);

  /// Returns how far beyond a line's length `read` can reach.
  [[nodiscard]] int getMaxOffsetSampleCount() const;

  void reset();

  /// Moves on by one block. While `isFrozen`, each sweep stops at the next whole sample, where
  /// interpolation loses no treble.
  void advanceBlock(bool isFrozen);

  /// Reads the next block of line `lineIndex`, delayed by `lengthSampleCount` plus its sweep.
  void read(const DelayLineBank& lines, int lineIndex, int lengthSampleCount,
            MonoBlock& output) const;

 private:
  Int4 depthSampleCounts_{};
  /// Steps from the shortest delay of each sweep.
  Int4 positions_{};
  Int4 directions_{};

  Int4 offsetSampleCounts_{};
  /// Interpolation weights, by tap and then by line.
  Float4x4 startWeights_{};
  Float4x4 weightStepsPerFrame_{};
};

}  // namespace braidlight
