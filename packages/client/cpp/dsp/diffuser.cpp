#include "dsp/diffuser.h"

#include <algorithm>

#include "dsp/simd.h"

namespace braidlight {
namespace {

/// Diffuse sound starts this long after its source. It covers the wet path's latency at 22.05 kHz,
/// so the timing is the same at every sample rate from there up.
constexpr double kOnsetSec = 0.006;

constexpr int kStageCount = 4;
/// Each stage doubles the amplitude, since it leaves out its matrix's factor of 1/2.
constexpr float kStageCompensationGain = 1.0F / (1 << kStageCount);

/// The first stage reads each channel twice, with gains whose squares sum to 2. Equal gains would
/// give every echo the same magnitude, and the early response only a few distinct levels.
constexpr std::array<float, Diffuser::kSignalCount> kInputGains = {1.200F, 1.100F, 0.748F, 0.889F};

/// Each stage has one delay at a random point in each quarter of its span, in random order.
constexpr std::array<std::array<double, Diffuser::kSignalCount>, kStageCount> kStageDelaysMs = {{
    {0.39, 1.89, 1.19, 0.00},
    {2.20, 3.56, 1.20, 0.00},
    {5.71, 3.30, 7.35, 0.00},
    {6.45, 4.71, 10.69, 0.00},
}};

/// One tap at a random point in each eighth of 62 ms, which is the spacing of the network's output
/// taps, so their bursts join into an even envelope.
constexpr TapDefinitions kBurstTaps = {{
    {0, 0.00F, 1.0F},
    {1, 6.94F, 1.0F},
    {2, 16.22F, 1.0F},
    {3, 20.02F, 1.0F},
    {1, 28.53F, -1.0F},
    {0, 40.73F, -1.0F},
    {3, 44.06F, -1.0F},
    {2, 51.01F, -1.0F},
}};

using StageAges = std::array<int, Diffuser::kSignalCount>;

StageAges computeStageAges(int stageIndex, double sampleRate) {
  StageAges ages{};
  for (int signalIndex = 0; signalIndex < Diffuser::kSignalCount; ++signalIndex) {
    const double delaySec = kStageDelaysMs[stageIndex][signalIndex] / 1000.0;
    ages[signalIndex] = convertToSampleCount(delaySec, sampleRate) + kBlockFrameCount;
  }
  return ages;
}

int findOldestAge(const StageAges& ages) { return *std::max_element(ages.begin(), ages.end()); }

}  // namespace

Diffuser::Diffuser(double sampleRate, int latencyFrameCount)
    : outputTaps_(sampleRate, {kTailOctaveCount, kBurstTaps}, kStageCompensationGain) {
  for (int stageIndex = 0; stageIndex < kStageCount; ++stageIndex) {
    const int outputAge = stageIndex + 1 < kStageCount
                              ? findOldestAge(computeStageAges(stageIndex + 1, sampleRate))
                              : outputTaps_.getMaxAgeSampleCount();
    stages_.push_back(
        {computeStageAges(stageIndex, sampleRate), DelayLine<kSignalCount>(outputAge)});
  }
  for (int& age : stages_.front().inputAges) {
    age += std::max(convertToSampleCount(kOnsetSec, sampleRate) - latencyFrameCount, 0);
  }
}

int Diffuser::getMaxAgeSampleCount() const { return findOldestAge(stages_.front().inputAges); }

void Diffuser::reset() {
  outputTaps_.reset();
  for (Stage& stage : stages_) {
    stage.output.reset();
  }
}

WeightedSpans Diffuser::process(const StereoDelayLine& history, const Room& room) {
  stages_.front().process(history);
  for (int stageIndex = 1; stageIndex < kStageCount; ++stageIndex) {
    stages_[stageIndex].process(stages_[stageIndex - 1].output);
  }
  outputTaps_.setRoom(room);
  return outputTaps_.read(stages_.back().output);
}

template <int kChannelCount>
void Diffuser::Stage::process(const DelayLine<kChannelCount>& input) {
  std::array<const float*, kSignalCount> inputs{};
  std::array<float*, kSignalCount> outputs{};
  for (int signalIndex = 0; signalIndex < kSignalCount; ++signalIndex) {
    inputs[signalIndex] = input.read(inputAges[signalIndex], signalIndex % kChannelCount);
    outputs[signalIndex] = output.getWriteBlock(signalIndex);
  }
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    std::array<Float4, kSignalCount> signals;
    for (int signalIndex = 0; signalIndex < kSignalCount; ++signalIndex) {
      signals[signalIndex] = loadFloat4(inputs[signalIndex] + frameIndex);
      if constexpr (kChannelCount < kSignalCount) {
        signals[signalIndex] *= kInputGains[signalIndex];
      }
    }
    signals = applyButterflies(applyButterflies(signals));
    for (int signalIndex = 0; signalIndex < kSignalCount; ++signalIndex) {
      storeFloat4(outputs[signalIndex] + frameIndex, signals[signalIndex]);
    }
  }
  output.commitBlock();
}

}  // namespace braidlight
