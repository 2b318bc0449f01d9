#include "dsp/delay_modulator.h"

#include <array>

#include "dsp/room.h"

namespace braidlight {
namespace {

/// A sweep moves one step per block, which detunes one pass through its line by 1.35 cents.
constexpr int kStepsPerSample = 20;

/// Ascending. These give periods of 1.9 to 3.6 s with no simple ratio between them.
constexpr std::array<double, kLaneCount> kDepthsSec = {0.00037, 0.00047, 0.00059, 0.00071};

/// An interpolation starts this many samples before the whole part of its delay.
constexpr int kOlderSampleCount = 2;

/// Returns the cubic Lagrange weights of four samples, oldest first, for a point that is `fraction`
/// of a sample older than the third. Their gain is at most 1 for fractions from 0 to 1.
Float4x4 computeWeights(Float4 fraction) {
  const Float4 inner = fraction * (fraction - 1.0F) * (1.0F / 6.0F);
  const Float4 outer = (fraction + 1.0F) * (fraction - 2.0F) * 0.5F;
  return {inner * (fraction + 1.0F), -outer * fraction, outer * (fraction - 1.0F),
          inner * (2.0F - fraction)};
}

Float4 convertToFraction(Int4 stepCounts) {
  return __builtin_convertvector(stepCounts, Float4) / static_cast<float>(kStepsPerSample);
}

}  // namespace

DelayModulator::DelayModulator(double sampleRate) {
  for (int lineIndex = 0; lineIndex < kModulatedLineCount; ++lineIndex) {
    depthSampleCounts_[lineIndex] = convertToSampleCount(kDepthsSec[lineIndex], sampleRate);
  }
  reset();
}

int DelayModulator::getMaxOffsetSampleCount() const {
  return depthSampleCounts_[kModulatedLineCount - 1] + kOlderSampleCount;
}

void DelayModulator::reset() {
  positions_ = depthSampleCounts_ * kStepsPerSample;
  directions_ = Int4{1, -1, -1, 1};
}

void DelayModulator::advanceBlock(bool isFrozen) {
  const Int4 start = positions_;
  directions_ = start == 0 ? 1 : directions_;
  directions_ = start == depthSampleCounts_ * (2 * kStepsPerSample) ? -1 : directions_;
  if (isFrozen) {
    positions_ += start % kStepsPerSample == 0 ? 0 : directions_;
  } else {
    positions_ += directions_;
  }

  const Int4 wholeSampleCounts = (start < positions_ ? start : positions_) / kStepsPerSample;
  offsetSampleCounts_ = wholeSampleCounts - depthSampleCounts_ + kOlderSampleCount;
  const Int4 origin = wholeSampleCounts * kStepsPerSample;
  startWeights_ = computeWeights(convertToFraction(start - origin));
  const Float4x4 endWeights = computeWeights(convertToFraction(positions_ - origin));
  for (int tapIndex = 0; tapIndex < kLaneCount; ++tapIndex) {
    weightStepsPerFrame_[tapIndex] =
        (endWeights[tapIndex] - startWeights_[tapIndex]) / static_cast<float>(kBlockFrameCount);
  }
}

void DelayModulator::read(const DelayLineBank& lines, int lineIndex, int lengthSampleCount,
                          MonoBlock& output) const {
  const float* span = lines.read(lengthSampleCount + offsetSampleCounts_[lineIndex], lineIndex);
  Float4x4 weights;
  Float4x4 weightSteps;
  for (int tapIndex = 0; tapIndex < kLaneCount; ++tapIndex) {
    const Float4 stepPerFrame = broadcastFloat4(weightStepsPerFrame_[tapIndex][lineIndex]);
    weights[tapIndex] = startWeights_[tapIndex][lineIndex] + stepPerFrame * kLaneIndexes;
    weightSteps[tapIndex] = stepPerFrame * static_cast<float>(kLaneCount);
  }
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    Float4x4 terms;
    for (int tapIndex = 0; tapIndex < kLaneCount; ++tapIndex) {
      terms[tapIndex] = weights[tapIndex] * loadFloat4(span + frameIndex + tapIndex);
      weights[tapIndex] += weightSteps[tapIndex];
    }
    storeFloat4(&output[frameIndex], (terms[0] + terms[1]) + (terms[2] + terms[3]));
  }
}

}  // namespace braidlight
