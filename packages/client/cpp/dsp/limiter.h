#pragma once

#include "dsp/audio_block.h"

namespace braidlight {

/// Keeps the wet signal within full scale. It looks one block ahead, so the gain is already down
/// when a peak arrives and nothing is clipped. Both channels share the gain. Render thread only.
class Limiter {
 public:
  static constexpr int kLatencyFrameCount = kBlockFrameCount;

  explicit Limiter(double sampleRate);

  void reset();
  void process(StereoBlock& block);

  /// Returns the peak magnitude of the latest output block.
  [[nodiscard]] float getOutputPeak() const { return outputPeak_; }

 private:
  float computeNextGain(float peak);

  int holdBlockCount_;
  float releaseFactor_;

  StereoBlock delayedBlock_{};
  float delayedPeak_ = 0.0F;
  float outputPeak_ = 0.0F;
  float gain_ = 1.0F;
  int blocksUntilRelease_ = 0;
};

}  // namespace braidlight
