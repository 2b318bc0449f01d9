#pragma once

#include <array>

#include "dsp/audio_block.h"
#include "dsp/line_mixing.h"

namespace braidlight {

/// Sweeps the read positions of three lines with slow triangle waves, so that the network's
/// resonances keep moving and none rings. Render thread only.
class DelayModulator {
 public:
  /// Lines 0 to 2. A fourth does not lower the tail's coloration; with two it rises by 0.06 dB.
  static constexpr int kModulatedLineCount = 3;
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
  struct Sweep {
    int depthSampleCount;
    /// Steps from the sweep's shortest delay, at the start and at the end of the block.
    int startStepCount;
    int endStepCount;
    int direction;
  };

  std::array<Sweep, kModulatedLineCount> sweeps_{};
};

}  // namespace braidlight
