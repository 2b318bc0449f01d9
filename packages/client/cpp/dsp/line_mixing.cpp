#include "dsp/line_mixing.h"

#include "dsp/simd.h"

namespace braidlight {
namespace {

/// Four frames of each line.
using LineVectors = std::array<Float4, kLineCount>;

inline LineVectors loadWeighted(const WeightedSpans& input, int frameIndex) {
  LineVectors lines;
  for (int lineIndex = 0; lineIndex < kLineCount; ++lineIndex) {
    lines[lineIndex] = input.gains[lineIndex] * loadFloat4(input.spans[lineIndex] + frameIndex);
  }
  return lines;
}

}  // namespace

// Each function copies `input`: no store can alias the copy, so it stays in registers.

void mixToStereo(const StereoBlock& base, const WeightedSpans& input, float crossGain,
                 StereoBlock& output) {
  const WeightedSpans inputCopy = input;
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    const LineVectors lines = loadWeighted(inputCopy, frameIndex);
    const Float4 left = (lines[0] + lines[2]) + (lines[4] + lines[6]);
    const Float4 right = (lines[1] + lines[3]) + (lines[5] + lines[7]);
    const Float4 baseLeft = loadFloat4(&base.left[frameIndex]);
    const Float4 baseRight = loadFloat4(&base.right[frameIndex]);
    storeFloat4(&output.left[frameIndex], baseLeft + left + crossGain * right);
    storeFloat4(&output.right[frameIndex], baseRight + right - crossGain * left);
  }
}

void writeHadamardMix(const WeightedSpans& input, const LineBlocks& feedback,
                      DelayLineBank& lines) {
  const WeightedSpans inputCopy = input;
  std::array<float*, kLineCount> outputs{};
  for (int lineIndex = 0; lineIndex < kLineCount; ++lineIndex) {
    outputs[lineIndex] = lines.getWriteBlock(lineIndex);
  }
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    LineVectors sums = loadWeighted(inputCopy, frameIndex);
    for (int lineIndex = 0; lineIndex < kLineCount; ++lineIndex) {
      // The plain matrix has an eigenvalue of 1, which would resonate at 0 Hz. With its two halves
      // exchanged, it has none.
      const int sourceIndex = (lineIndex + kLineCount / 2) % kLineCount;
      sums[lineIndex] += loadFloat4(&feedback[sourceIndex][frameIndex]);
    }
    const LineVectors mixed = applyButterflies(applyButterflies(applyButterflies(sums)));
    for (int lineIndex = 0; lineIndex < kLineCount; ++lineIndex) {
      storeFloat4(outputs[lineIndex] + frameIndex, mixed[lineIndex]);
    }
  }
  lines.commitBlock();
}

}  // namespace braidlight
