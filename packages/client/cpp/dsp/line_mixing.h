#pragma once

#include <array>

#include "dsp/audio_block.h"
#include "dsp/delay_line.h"

namespace braidlight {

/// The diffuser and the feedback delay network both carry this many signals.
inline constexpr int kLineCount = 8;

/// 1 / sqrt(8) makes the Hadamard transform lossless. Callers fold it into their own gains.
inline constexpr float kHadamardGain = 0.35355339F;

using DelayLineBank = MultichannelDelayLine<kLineCount>;
using LineBlocks = std::array<MonoBlock, kLineCount>;
/// One block of each line, read in place.
using LineSpans = std::array<const float*, kLineCount>;

/// Eight spans, and the gain that their reader applies to each.
struct WeightedSpans {
  LineSpans spans;
  std::array<float, kLineCount> gains;
};

/// Adds the weighted sum of `input` to `output`. Render thread.
void addWeightedSum(const WeightedSpans& input, MonoBlock& output);

/// Writes the Hadamard transform of `input` to `lines`. Render thread.
void writeHadamardMix(const WeightedSpans& input, DelayLineBank& lines);

/// Writes the Hadamard transform of `input` + `feedback` to `lines`. Render thread.
void writeHadamardMix(const WeightedSpans& input, const LineBlocks& feedback, DelayLineBank& lines);

}  // namespace braidlight
