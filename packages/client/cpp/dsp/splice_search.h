#pragma once

#include <array>
#include <optional>

#include "dsp/stereo_history.h"

namespace braidlight {

/// Finds the jump, within a range, after which a history's waveform best matches a reference
/// window: first at a decimated rate, then by bisection at the full rate. The work is divided into
/// `getStepCount()` steps, one per block. Each channel is correlated with itself, so the phase
/// between the channels has no effect. Construct it on any thread; then render thread only.
class SpliceSearch {
 public:
  struct Match {
    /// The candidate's age minus the reference's age.
    int jumpFrameCount;
    /// The normalized correlation of the two windows, -1 to 1; 0 if either is silent.
    float correlation;
  };

  explicit SpliceSearch(double sampleRate);

  [[nodiscard]] int getWindowFrameCount() const { return kWindowLength * decimationFactor_; }
  [[nodiscard]] int getRangeFrameCount() const { return kCandidateCount * decimationFactor_; }
  [[nodiscard]] int getStepCount() const;

  /// Begins a search among the jumps from `minJumpFrameCount` to `getRangeFrameCount()` above it.
  /// The reference window starts at `referenceAge`, as of the next `runStep`.
  void start(int referenceAge, int minJumpFrameCount);

  /// Runs the next step, and returns the best match after the last. Call it once after each write
  /// to `history`.
  std::optional<Match> runStep(const StereoHistory& history);

 private:
  struct Candidate {
    int jumpFrameCount;
    float projection;
  };

  /// 16 ms at the decimated rate of 6 kHz: most of a splice's crossfade.
  static constexpr int kWindowLength = 96;
  /// 21 ms at the decimated rate: one period of any fundamental down to 47 Hz.
  static constexpr int kCandidateCount = 128;
  /// A quarter of the candidates costs about as much as each other step.
  static constexpr int kCoarseStepCount = 4;

  void decimateWindows(const StereoHistory& history);
  void compareDecimated(int coarseStepIndex);
  [[nodiscard]] Candidate measureCandidate(const StereoHistory& history, int jumpFrameCount) const;
  void updateBest(Candidate candidate);

  int decimationFactor_;
  int stepIndex_ = 0;
  int referenceAge_ = 0;
  int maxJumpFrameCount_ = 0;
  Candidate best_{};
  std::array<float, kWindowLength> referenceLeft_{};
  std::array<float, kWindowLength> referenceRight_{};
  std::array<float, kWindowLength + kCandidateCount> candidatesLeft_{};
  std::array<float, kWindowLength + kCandidateCount> candidatesRight_{};
};

}  // namespace braidlight
