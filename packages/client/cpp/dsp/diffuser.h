#pragma once

#include <array>
#include <vector>

#include "dsp/delay_line.h"
#include "dsp/line_mixing.h"
#include "dsp/room.h"
#include "dsp/tap_bank.h"

namespace braidlight {

/// Spreads each input sample into a burst of echoes, by alternating unequal delays with Hadamard
/// mixes. Both are lossless, so the output signals together have a flat spectrum. Four short stages
/// of four signals build the density; eight taps that follow Size then set the burst's length.
/// Construct it off the render thread; every other method is for the render thread.
class Diffuser {
 public:
  static constexpr int kSignalCount = 4;

  /// The input is read `latencyFrameCount` early.
  Diffuser(double sampleRate, int latencyFrameCount);

  /// Returns the oldest age that `process` reads from `history`.
  [[nodiscard]] int getMaxAgeSampleCount() const;

  void reset();

  /// Diffuses the block last written to `history`. The result is scaled for the eight-point
  /// Hadamard mix that follows, and is valid until the next call.
  WeightedSpans process(const StereoDelayLine& history, const Room& room);

 private:
  struct Stage {
    /// Where the stage reads each signal of the one before it.
    std::array<int, kSignalCount> inputAges;
    DelayLine<kSignalCount> output;

    template <int kChannelCount>
    void process(const DelayLine<kChannelCount>& input);
  };

  TapBank outputTaps_;
  std::vector<Stage> stages_;
};

}  // namespace braidlight
