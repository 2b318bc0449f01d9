#pragma once

#include "dsp/audio_block.h"
#include "dsp/smoothed_value.h"
#include "dsp/stereo_history.h"

namespace braidlight {

/// A stereo delay of whole samples that crossfades to each new time. Construct it off the render
/// thread; every other method is for the render thread.
class PreDelay {
 public:
  /// The top of Pre-delay's range.
  static constexpr double kMaxDelaySec = 0.25;

  explicit PreDelay(double sampleRate);

  void reset();

  /// Returns `input` delayed by `delayMs`. The span is valid until the next call.
  StereoSpan process(const StereoBlock& input, float delayMs);

 private:
  void setDelay(float delayMs);

  double sampleRate_;
  StereoHistory history_;
  SmoothedValue crossfade_;
  StereoBlock crossfadeBlock_{};
  bool hasDelay_ = false;
  float delayMs_ = 0.0F;
  int ageSampleCount_ = 0;
  int previousAgeSampleCount_ = 0;
};

}  // namespace braidlight
