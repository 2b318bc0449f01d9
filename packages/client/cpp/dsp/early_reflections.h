#pragma once

#include "dsp/audio_block.h"
#include "dsp/delay_line.h"
#include "dsp/room.h"
#include "dsp/tap_bank.h"

namespace braidlight {

/// Eight discrete echoes at the measured hall's times and relative levels, four from each side.
/// Each side reflects its own input channel, which keeps a source's position. Construct it off the
/// render thread; every other method is for the render thread.
class EarlyReflections {
 public:
  /// Every reflection is read `latencyFrameCount` early.
  EarlyReflections(double sampleRate, int latencyFrameCount);

  /// Returns the oldest age that `process` reads from `history`.
  [[nodiscard]] int getMaxAgeSampleCount() const { return taps_.getMaxAgeSampleCount(); }

  void reset() { taps_.reset(); }

  /// Writes the reflections of the block last written to `history`.
  void process(const StereoDelayLine& history, const Room& room, StereoBlock& output);

 private:
  TapBank taps_;
};

}  // namespace braidlight
