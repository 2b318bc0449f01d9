#pragma once

#include <array>

#include "dsp/audio_block.h"
#include "dsp/damping_filter.h"
#include "dsp/delay_modulator.h"
#include "dsp/effect_parameters.h"
#include "dsp/line_lengths.h"
#include "dsp/line_mixing.h"
#include "dsp/random_generator.h"
#include "dsp/smoothed_value.h"
#include "dsp/tap_bank.h"

namespace braidlight {

/// The tail: eight delay lines that feed each other through damping filters and a Hadamard matrix.
/// Construct it off the render thread; every other method is for the render thread.
class FeedbackDelayNetwork {
 public:
  explicit FeedbackDelayNetwork(double sampleRate);

  void reset();

  /// Feeds `input`, which includes `kHadamardGain`, into the lines and adds the tail to `output`.
  void process(const WeightedSpans& input, const EffectParameters& parameters, StereoBlock& output);

 private:
  void updateLengths(float size);
  const float* readLine(int lineIndex, int lengthSampleCount, bool isInverted,
                        MonoBlock& storage) const;
  LineSpans readLines(LineBlocks& storage);

  double sampleRate_;
  DelayModulator modulator_;
  DampingFilter dampingFilter_;
  TapBank outputTaps_;
  DelayLineBank lines_;

  bool hasLengths_ = false;
  LineLengths lengths_{};
  std::array<bool, kLineCount> isLineInverted_{};
  RandomGenerator random_{1};
  float size_ = 0.0F;
  int pendingResizeCount_ = 0;
  int blocksUntilResize_ = 0;

  SmoothedValue resizeCrossfade_;
  int resizingLineIndex_ = 0;
  int previousLengthSampleCount_ = 0;
  bool wasLineInverted_ = false;
};

}  // namespace braidlight
