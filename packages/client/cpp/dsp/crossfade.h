#pragma once

#include "dsp/audio_block.h"
#include "dsp/simd.h"
#include "dsp/smoothed_value.h"

namespace braidlight {

/// A linear crossfade over several blocks. It changes a delay with no click and no pitch bend, and
/// its gain never exceeds 1, so it is safe inside a feedback loop. Render thread only.
class Crossfade {
 public:
  explicit Crossfade(double sampleRate, double durationSec = kSmoothingSec)
      : position_(sampleRate, durationSec) {}

  void start() {
    position_.setValue(0.0F);
    position_.setTarget(1.0F);
  }

  void stop() { position_.setValue(1.0F); }

  [[nodiscard]] bool isActive() const { return position_.isRamping(); }

  /// Writes the next block of the fade from `previous` to `next`. Either may be `output`.
  void process(const float* previous, const float* next, MonoBlock& output) {
    const Ramp position = position_.advanceBlock();
    for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
      const Float4 start = loadFloat4(previous + frameIndex);
      const Float4 difference = loadFloat4(next + frameIndex) - start;
      storeFloat4(&output[frameIndex], start + position.getValues(frameIndex) * difference);
    }
  }

 private:
  SmoothedValue position_;
};

}  // namespace braidlight
