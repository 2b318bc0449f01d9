#pragma once

#include <array>

#include "dsp/delay_line.h"
#include "dsp/line_mixing.h"
#include "dsp/room.h"
#include "dsp/tap_bank.h"

namespace braidlight {

/// Spreads each input sample into a burst of echoes on eight signals, by alternating unequal delays
/// with Hadamard mixes. Both are lossless, so the eight signals together have a flat spectrum.
/// Construct it off the render thread; every other method is for the render thread.
class Diffuser {
 public:
  /// The input is read `latencyFrameCount` early.
  Diffuser(double sampleRate, int latencyFrameCount);

  /// Returns the oldest age that `process` reads from `history`.
  [[nodiscard]] int getMaxAgeSampleCount() const { return inputTaps_.getMaxAgeSampleCount(); }

  void reset();

  /// Diffuses the block last written to `history`. The result includes `kHadamardGain` for the mix
  /// that follows, and is valid until the next call.
  WeightedSpans process(const StereoDelayLine& history, const Room& room);

 private:
  struct Stage {
    Stage(double sampleRate, const TapLayout& layout);

    TapBank taps;
    DelayLineBank lines;
  };

  TapBank inputTaps_;
  std::array<Stage, 3> stages_;
};

}  // namespace braidlight
