#include "dsp/damping_filter.h"

#include <cmath>
#include <numbers>

#include "dsp/room.h"
#include "dsp/smoothed_value.h"

namespace braidlight {
namespace {

/// Decay is exact here: between the 500 Hz and 1 kHz octaves that define a room's decay time.
constexpr double kMidHz = 707.0;

// Fitted to the hall's decay time per octave at Damping 0.5 (docs/engine.md).
constexpr double kShelfHz = 800.0;
/// The shelf's depth at Damping 1, as a share of the line's loss in dB at `kMidHz`.
constexpr float kShelfLossShare = 0.52F;
/// The low-pass's loss at `kMidHz` and Damping 1, as a share of the same loss.
constexpr float kLowPassLossShare = 0.135F;

/// Returns the power gain of 1 - root * z^-1, relative to its gain at 0 Hz.
float computeRootPowerGain(float root, float frequencyTerm) {
  return 1.0F + frequencyTerm * root / ((1.0F - root) * (1.0F - root));
}

/// Returns four frames of four lines, one frame per vector.
inline Float4x4 loadFrames(const float* const* lines, int frameIndex) {
  return transposeMatrix({loadFloat4(lines[0] + frameIndex), loadFloat4(lines[1] + frameIndex),
                          loadFloat4(lines[2] + frameIndex), loadFloat4(lines[3] + frameIndex)});
}

inline void storeFrames(const Float4x4& frames, MonoBlock* lines, int frameIndex) {
  const Float4x4 rows = transposeMatrix(frames);
  for (int laneIndex = 0; laneIndex < kLaneCount; ++laneIndex) {
    storeFloat4(&lines[laneIndex][frameIndex], rows[laneIndex]);
  }
}

}  // namespace

DampingFilter::DampingFilter(double sampleRate)
    : sampleRate_(static_cast<float>(sampleRate)),
      designer_(sampleRate),
      shelfPole_(static_cast<float>(std::exp(-2.0 * std::numbers::pi * kShelfHz / sampleRate))),
      midFrequencyTerm_(
          static_cast<float>(2.0 - 2.0 * std::cos(2.0 * std::numbers::pi * kMidHz / sampleRate))),
      rampBlockCount_(convertToBlockCount(kSmoothingSec, sampleRate)) {}

double DampingFilter::computeBassDecaySec(double decaySec, double damping) {
  constexpr double kShelfDepthAtMid = kMidHz * kMidHz / (kMidHz * kMidHz + kShelfHz * kShelfHz);
  return decaySec / (1.0 - kShelfDepthAtMid * kShelfLossShare * damping -
                     kLowPassLossShare * damping * damping);
}

void DampingFilter::reset() {
  groups_ = {};
  hasSettings_ = false;
}

void DampingFilter::process(const LineSpans& input, const Settings& settings, LineBlocks& output) {
  if (!hasSettings_) {
    hasSettings_ = true;
    settings_ = settings;
    designTargets();
    finishRamp();
  } else if (remainingBlockCount_ == 0 && settings != settings_) {
    settings_ = settings;
    designTargets();
    startRamp();
  }
  if (remainingBlockCount_ == 0) {
    filterBlock<false>(input, output);
    return;
  }
  filterBlock<true>(input, output);
  if (--remainingBlockCount_ == 0) {
    finishRamp();
  }
}

void DampingFilter::designTargets() {
  const float damping = settings_.damping;
  for (int lineIndex = 0; lineIndex < kLineCount; ++lineIndex) {
    const float lengthSec = static_cast<float>(settings_.lengths[lineIndex]) / sampleRate_;
    const float midGain =
        settings_.isFrozen ? 1.0F : computeDecayGain(lengthSec, settings_.decaySec);
    const float midLossNepers = -std::log(midGain);

    // The shelf is trebleGain + bassGain / (1 - shelfPole_ * z^-1), which is 1 at 0 Hz.
    const float trebleGain = std::exp(-kShelfLossShare * damping * midLossNepers);
    const float bassGain = (1.0F - trebleGain) * (1.0F - shelfPole_);
    const float shelfZero = shelfPole_ * trebleGain / (trebleGain + bassGain);

    const float lowPassLossNepers = kLowPassLossShare * damping * damping * midLossNepers;
    const float pole =
        designer_.computePole(2.0F * lowPassLossNepers / static_cast<float>(kMidHz * kMidHz));

    // The two filters take less than the line's whole loss at kMidHz, so the gain at 0 Hz, which is
    // the highest, stays below 1.
    const float filterPowerLoss = computeRootPowerGain(shelfPole_, midFrequencyTerm_) *
                                  computeRootPowerGain(pole, midFrequencyTerm_) /
                                  computeRootPowerGain(shelfZero, midFrequencyTerm_);
    const float gain = kHadamardGain * midGain * std::sqrt(filterPowerLoss) * (1.0F - pole);

    Coefficients& target = targets_[lineIndex / kLaneCount];
    target.inputGain[lineIndex % kLaneCount] = gain * trebleGain;
    target.bassGain[lineIndex % kLaneCount] = gain * bassGain;
    target.pole[lineIndex % kLaneCount] = pole;
  }
}

void DampingFilter::startRamp() {
  remainingBlockCount_ = rampBlockCount_;
  const auto frameCount = static_cast<float>(rampBlockCount_ * kBlockFrameCount);
  for (int groupIndex = 0; groupIndex < kGroupCount; ++groupIndex) {
    const Coefficients& current = groups_[groupIndex].coefficients;
    const Coefficients& target = targets_[groupIndex];
    stepsPerFrame_[groupIndex] = {(target.inputGain - current.inputGain) / frameCount,
                                  (target.bassGain - current.bassGain) / frameCount,
                                  (target.pole - current.pole) / frameCount};
  }
}

void DampingFilter::finishRamp() {
  remainingBlockCount_ = 0;
  for (int groupIndex = 0; groupIndex < kGroupCount; ++groupIndex) {
    groups_[groupIndex].coefficients = targets_[groupIndex];
  }
}

template <bool kIsRamping>
void DampingFilter::filterBlock(const LineSpans& input, LineBlocks& output) {
  const LineSpans spans = input;
  const float shelfPole = shelfPole_;
  std::array<LineGroup, kGroupCount> groups = groups_;
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    std::array<Float4x4, kGroupCount> frames = {loadFrames(&spans[0], frameIndex),
                                                loadFrames(&spans[kLaneCount], frameIndex)};
    // Alternating between the groups lets one compute while the other waits for its last result.
#pragma GCC unroll 8
    for (int stepIndex = 0; stepIndex < kLaneCount * kGroupCount; ++stepIndex) {
      const int groupIndex = stepIndex % kGroupCount;
      LineGroup& group = groups[groupIndex];
      Coefficients& coefficients = group.coefficients;
      Float4& frame = frames[groupIndex][stepIndex / kGroupCount];
      group.bass = frame + shelfPole * group.bass;
      const Float4 shelved = coefficients.inputGain * frame + coefficients.bassGain * group.bass;
      group.output = shelved + coefficients.pole * group.output;
      frame = group.output;
      if constexpr (kIsRamping) {
        coefficients.inputGain += stepsPerFrame_[groupIndex].inputGain;
        coefficients.bassGain += stepsPerFrame_[groupIndex].bassGain;
        coefficients.pole += stepsPerFrame_[groupIndex].pole;
      }
    }
    storeFrames(frames[0], &output[0], frameIndex);
    storeFrames(frames[1], &output[kLaneCount], frameIndex);
  }
  groups_ = groups;
}

}  // namespace braidlight
