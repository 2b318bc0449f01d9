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

/// Returns the length of the projection of `reference` onto `candidate`, over both channels: their
/// normalized correlation times the norm of `reference`. A silent `candidate` gives 0.
float measureProjection(StereoSpan reference, StereoSpan candidate, int frameCount) {
  Float4 products{};
  Float4 energies{};
  for (int index = 0; index < frameCount; index += kLaneCount) {
    const Float4 left = loadFloat4(candidate.left + index);
    const Float4 right = loadFloat4(candidate.right + index);
    products +=
        left * loadFloat4(reference.left + index) + right * loadFloat4(reference.right + index);
    energies += left * left + right * right;
  }
  const float energy = sumLanes(energies);
  return energy > 0.0F ? sumLanes(products) / std::sqrt(energy) : 0.0F;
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
  best_ = {.jumpFrameCount = maxJumpFrameCount_, .projection = 0.0F};
}

std::optional<SpliceSearch::Match> SpliceSearch::runStep(const StereoHistory& history) {
  const int remainingStepCount = getStepCount() - stepIndex_ - 1;
  if (stepIndex_ == 0) {
    decimateWindows(history);
  } else if (stepIndex_ <= kCoarseStepCount) {
    compareDecimated(stepIndex_ - 1);
  } else {
    const int center = best_.jumpFrameCount;
    const int distance = 1 << remainingStepCount;
    updateBest(measureCandidate(history, center - distance));
    updateBest(measureCandidate(history, center + distance));
  }
  if (stepIndex_ == kCoarseStepCount) {
    // Bisection compares full-rate projections, which differ from the decimated ones.
    best_ = measureCandidate(history, best_.jumpFrameCount);
  }
  if (remainingStepCount == 0) {
    const StereoSpan reference = history.read(referenceAge_);
    const float norm = measureProjection(reference, reference, getWindowFrameCount());
    return Match{best_.jumpFrameCount, norm > 0.0F ? best_.projection / norm : 0.0F};
  }
  ++stepIndex_;
  referenceAge_ += kBlockFrameCount;
  return std::nullopt;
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
    updateBest({maxJumpFrameCount_ - index * decimationFactor_,
                measureProjection(reference, candidate, kWindowLength)});
  }
}

SpliceSearch::Candidate SpliceSearch::measureCandidate(const StereoHistory& history,
                                                       int jumpFrameCount) const {
  const int jump =
      std::clamp(jumpFrameCount, maxJumpFrameCount_ - getRangeFrameCount(), maxJumpFrameCount_);
  return {jump, measureProjection(history.read(referenceAge_), history.read(referenceAge_ + jump),
                                  getWindowFrameCount())};
}

void SpliceSearch::updateBest(Candidate candidate) {
  if (candidate.projection > best_.projection) {
    best_ = candidate;
  }
}

}  // namespace braidlight
