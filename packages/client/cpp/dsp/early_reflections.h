#pragma once

#include "dsp/audio_block.h"
#include "dsp/delay_line.h"
#include "dsp/room.h"
#include "dsp/tap_bank.h"

namespace braidlight {

/// Eight discrete echoes per channel, at the measured hall's times and relative levels. Each
/// channel reflects its own input, which keeps a source's position. Construct it off the render
/// thread; every other method is for the render thread.
class EarlyReflections {
 public:
  /// Every reflection is read `latencyFrameCount` early.
  EarlyReflections(double sampleRate, int latencyFrameCount);

  /// Returns the oldest age that `process` reads from `history`.
  [[nodiscard]] int getMaxAgeSampleCount() const;

  void reset();

  /// Adds the reflections for the block last written to `history` to `output`.
  void process(const StereoDelayLine& history, const Room& room, StereoBlock& output);

 private:
  TapBank leftTaps_;
  TapBank rightTaps_;
};

}  // namespace braidlight
