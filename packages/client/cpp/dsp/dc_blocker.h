#pragma once

#include "dsp/audio_block.h"
#include "dsp/stereo_history.h"

namespace braidlight {

/// Subtracts each channel's running mean. It precedes the grains, whose windows would turn an
/// offset into audible thumps that no later filter can remove. Render thread only.
class DcBlocker {
 public:
  explicit DcBlocker(double sampleRate);

  void reset();

  /// Filters one block. `input` may point into `output`.
  void process(StereoSpan input, StereoBlock& output);

 private:
  /// The outputs of two one-pole low-passes in series, which take one mean per block.
  struct ChannelState {
    float smoothedMean;
    float offset;
    float previousOffset;
  };

  void filterChannel(const float* input, ChannelState& state, MonoBlock& output) const;

  float smoothingGain_;
  ChannelState leftState_{};
  ChannelState rightState_{};
};

}  // namespace braidlight
