#include "dsp/delay_modulator.h"

#include <algorithm>

#include "dsp/room.h"
#include "dsp/simd.h"
#include "dsp/smoothed_value.h"

namespace braidlight {
namespace {

/// A sweep moves one step per block, which detunes one pass through its line by 1.69 cents.
constexpr int kStepsPerSample = 16;

/// Ascending. These give periods of 1.9 to 3.6 s with no simple ratio between them.
constexpr std::array<double, DelayModulator::kModulatedLineCount> kDepthsSec = {0.00047, 0.00063,
                                                                                0.00087};

/// An interpolation starts this many samples before the whole part of its delay.
constexpr int kOlderSampleCount = 2;

constexpr int kTapCount = 4;
using Weights = std::array<float, kTapCount>;

/// Returns the cubic Lagrange weights of four samples, oldest first, for each step from the third
/// sample back to the second. Their gain is at most 1.
constexpr std::array<Weights, kStepsPerSample + 1> computeWeightTable() {
  std::array<Weights, kStepsPerSample + 1> table{};
  for (int stepIndex = 0; stepIndex <= kStepsPerSample; ++stepIndex) {
    const float fraction = static_cast<float>(stepIndex) / kStepsPerSample;
    const float inner = fraction * (fraction - 1.0F) / 6.0F;
    const float outer = (fraction + 1.0F) * (fraction - 2.0F) / 2.0F;
    table[stepIndex] = {inner * (fraction + 1.0F), -outer * fraction, outer * (fraction - 1.0F),
                        inner * (2.0F - fraction)};
  }
  return table;
}

constexpr std::array<Weights, kStepsPerSample + 1> kWeightTable = computeWeightTable();

}  // namespace

DelayModulator::DelayModulator(double sampleRate) {
  for (int lineIndex = 0; lineIndex < kModulatedLineCount; ++lineIndex) {
    sweeps_[lineIndex].depthSampleCount = convertToSampleCount(kDepthsSec[lineIndex], sampleRate);
  }
  reset();
}

int DelayModulator::getMaxOffsetSampleCount() const {
  return sweeps_.back().depthSampleCount + kOlderSampleCount;
}

void DelayModulator::reset() {
  int direction = 1;
  for (Sweep& sweep : sweeps_) {
    sweep.endStepCount = sweep.depthSampleCount * kStepsPerSample;
    sweep.direction = direction;
    direction = -direction;
  }
}

void DelayModulator::advanceBlock(bool isFrozen) {
  for (Sweep& sweep : sweeps_) {
    sweep.startStepCount = sweep.endStepCount;
    if (isFrozen && sweep.endStepCount % kStepsPerSample == 0) {
      continue;
    }
    sweep.endStepCount += sweep.direction;
    if (sweep.endStepCount == 0 ||
        sweep.endStepCount == 2 * kStepsPerSample * sweep.depthSampleCount) {
      sweep.direction = -sweep.direction;
    }
  }
}

void DelayModulator::read(const DelayLineBank& lines, int lineIndex, int lengthSampleCount,
                          MonoBlock& output) const {
  const Sweep& sweep = sweeps_[lineIndex];
  const int wholeSampleCount = std::min(sweep.startStepCount, sweep.endStepCount) / kStepsPerSample;
  const int offsetSampleCount = wholeSampleCount - sweep.depthSampleCount + kOlderSampleCount;
  const float* span = lines.read(lengthSampleCount + offsetSampleCount, lineIndex);

  const Weights& start = kWeightTable[sweep.startStepCount - wholeSampleCount * kStepsPerSample];
  const Weights& end = kWeightTable[sweep.endStepCount - wholeSampleCount * kStepsPerSample];
  std::array<Float4, kTapCount> weights;
  std::array<Float4, kTapCount> weightSteps;
  for (int tapIndex = 0; tapIndex < kTapCount; ++tapIndex) {
    const Ramp ramp = Ramp::createBetween(start[tapIndex], end[tapIndex]);
    weights[tapIndex] = ramp.getValues(0);
    weightSteps[tapIndex] = broadcastFloat4(kLaneCount * ramp.stepPerFrame);
  }
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    std::array<Float4, kTapCount> terms;
    for (int tapIndex = 0; tapIndex < kTapCount; ++tapIndex) {
      terms[tapIndex] = weights[tapIndex] * loadFloat4(span + frameIndex + tapIndex);
      weights[tapIndex] += weightSteps[tapIndex];
    }
    storeFloat4(&output[frameIndex], (terms[0] + terms[1]) + (terms[2] + terms[3]));
  }
}

}  // namespace braidlight
