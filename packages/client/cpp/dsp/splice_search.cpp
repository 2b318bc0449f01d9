#include "dsp/splice_search.h"

#include <algorithm>
#include <bit>
#include <cmath>
#include <span>

#include "dsp/simd.h"

namespace braidlight {
namespace {

/// The coarse search keeps the band below 3 kHz, which holds the fundamentals.
constexpr double kDecimatedRateHz = 6000.0;

/// Returns a multiple of `kLaneCount`, so that each decimated sample sums whole vectors.
int computeDecimationFactor(double sampleRate) {
  const long vectorCount = std::lround(sampleRate / (kDecimatedRateHz * kLaneCount));
  return kLaneCount * std::max(1, static_cast<int>(vectorCount));
}

void decimateChannel(const float* input, int factor, std::span<float> output) {
  for (float& sample : output) {
    Float4 sums = loadFloat4(input);
    for (int index = kLaneCount; index < factor; index += kLaneCount) {
      sums += loadFloat4(input + index);
    }
    sample = sumLanes(sums);
    input += factor;
  }
}

/// Returns the normalized correlation over both channels, or 0 if either span is silent.
float measureCorrelation(StereoSpan first, StereoSpan second, int frameCount) {
  Float4 products{};
  Float4 firstEnergies{};
  Float4 secondEnergies{};
  for (int index = 0; index < frameCount; index += kLaneCount) {
    const Float4 firstLeft = loadFloat4(first.left + index);
    const Float4 firstRight = loadFloat4(first.right + index);
    const Float4 secondLeft = loadFloat4(second.left + index);
    const Float4 secondRight = loadFloat4(second.right + index);
    products += firstLeft * secondLeft + firstRight * secondRight;
    firstEnergies += firstLeft * firstLeft + firstRight * firstRight;
    secondEnergies += secondLeft * secondLeft + secondRight * secondRight;
  }
  const float norm = std::sqrt(sumLanes(firstEnergies)) * std::sqrt(sumLanes(secondEnergies));
  return norm > 0.0F ? sumLanes(products) / norm : 0.0F;
}

}  // namespace

SpliceSearch::SpliceSearch(double sampleRate)
    : decimationFactor_(computeDecimationFactor(sampleRate)) {}

int SpliceSearch::getStepCount() const {
  const unsigned bisectionSpan = std::bit_ceil(static_cast<unsigned>(decimationFactor_));
  return 1 + kCoarseStepCount + std::countr_zero(bisectionSpan);
}

void SpliceSearch::start(int referenceAge, int minJumpFrameCount) {
  stepIndex_ = 0;
  referenceAge_ = referenceAge;
  maxJumpFrameCount_ = minJumpFrameCount + getRangeFrameCount();
  bestMatch_ = {.jumpFrameCount = maxJumpFrameCount_, .correlation = -1.0F};
}

bool SpliceSearch::runStep(const StereoHistory& history) {
  const int remainingStepCount = getStepCount() - stepIndex_ - 1;
  if (stepIndex_ == 0) {
    decimateWindows(history);
  } else if (stepIndex_ <= kCoarseStepCount) {
    compareDecimated(stepIndex_ - 1);
  } else {
    const int center = bestMatch_.jumpFrameCount;
    const int distance = 1 << remainingStepCount;
    keepBetterMatch(measureMatch(history, center - distance));
    keepBetterMatch(measureMatch(history, center + distance));
  }
  if (stepIndex_ == kCoarseStepCount) {
    // Bisection compares full-rate correlations, which differ from the decimated ones.
    bestMatch_ = measureMatch(history, bestMatch_.jumpFrameCount);
  }
  ++stepIndex_;
  referenceAge_ += kBlockFrameCount;
  return remainingStepCount == 0;
}

void SpliceSearch::decimateWindows(const StereoHistory& history) {
  const StereoSpan reference = history.read(referenceAge_);
  const StereoSpan candidates = history.read(referenceAge_ + maxJumpFrameCount_);
  decimateChannel(reference.left, decimationFactor_, referenceLeft_);
  decimateChannel(reference.right, decimationFactor_, referenceRight_);
  decimateChannel(candidates.left, decimationFactor_, candidatesLeft_);
  decimateChannel(candidates.right, decimationFactor_, candidatesRight_);
}

void SpliceSearch::compareDecimated(int coarseStepIndex) {
  constexpr int kCandidatesPerStep = kCandidateCount / kCoarseStepCount;
  const StereoSpan reference{referenceLeft_.data(), referenceRight_.data()};
  const int firstIndex = coarseStepIndex * kCandidatesPerStep;
  for (int index = firstIndex; index < firstIndex + kCandidatesPerStep; ++index) {
    const StereoSpan candidate{&candidatesLeft_[index], &candidatesRight_[index]};
    keepBetterMatch({maxJumpFrameCount_ - index * decimationFactor_,
                     measureCorrelation(reference, candidate, kWindowLength)});
  }
}

SpliceSearch::Match SpliceSearch::measureMatch(const StereoHistory& history,
                                               int jumpFrameCount) const {
  const int jump =
      std::clamp(jumpFrameCount, maxJumpFrameCount_ - getRangeFrameCount(), maxJumpFrameCount_);
  return {jump, measureCorrelation(history.read(referenceAge_), history.read(referenceAge_ + jump),
                                   getWindowFrameCount())};
}

void SpliceSearch::keepBetterMatch(Match match) {
  if (match.correlation > bestMatch_.correlation) {
    bestMatch_ = match;
  }
}

}  // namespace braidlight
