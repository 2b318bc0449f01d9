#pragma once

#include <array>

#include "dsp/audio_block.h"

namespace braidlight {

/// Keeps the wet signal within full scale. It looks one block ahead, so the gain is already down
/// when a peak arrives and nothing is clipped. Both channels share the gain. Render thread only.
class Limiter {
 public:
  static constexpr int kLatencyFrameCount = kBlockFrameCount;

  explicit Limiter(double sampleRate);

  void reset();

  /// Returns the storage to fill before `process`.
  [[nodiscard]] StereoBlock& getInputBlock() { return blocks_[inputIndex_]; }

  /// Returns the previous input block, limited. It is the storage of the next input block.
  StereoBlock& process();

  /// Returns the peak magnitude of the latest output block.
  [[nodiscard]] float getOutputPeak() const { return outputPeak_; }

 private:
  float computeNextGain(float peak);

  int holdBlockCount_;
  float releaseFactor_;

  /// The input and the delayed block exchange roles, so the delay copies nothing.
  std::array<StereoBlock, 2> blocks_{};
  int inputIndex_ = 0;
  float delayedPeak_ = 0.0F;
  float outputPeak_ = 0.0F;
  float gain_ = 1.0F;
  int blocksUntilRelease_ = 0;
};

}  // namespace braidlight
