#include "dsp/pitch_shifter.h"

#include <algorithm>
#include <cmath>

namespace braidlight {
namespace {

/// At most 20 splices per second at +12; shorter jumps make chords rough, longer ones echo.
constexpr double kMinJumpSec = 0.05;

/// Returns the frames from the start of a search to the end of its crossfade, plus the one block
/// by which the start can be late.
int computeSpliceFrameCount(const SpliceSearch& search, double sampleRate) {
  const int crossfadeBlockCount = convertToBlockCount(kSmoothingSec, sampleRate);
  return (search.getStepCount() + crossfadeBlockCount + 1) * kBlockFrameCount;
}

/// Returns the age at which the fastest tap must start its search. The search needs the whole
/// window at the splice position, and the tap must not reach the write position in the crossfade.
int computeMinAgeFrameCount(const SpliceSearch& search, double sampleRate) {
  const int searchAdvance = ResamplingTap::kMaxSpeed * search.getStepCount() * kBlockFrameCount;
  return std::max(searchAdvance + search.getWindowFrameCount(),
                  computeSpliceFrameCount(search, sampleRate) + ResamplingTap::kMaxReadFrameCount);
}

}  // namespace

PitchShifter::PitchShifter(double sampleRate)
    : search_(sampleRate),
      minJumpFrameCount_(std::max(static_cast<int>(kMinJumpSec * sampleRate),
                                  computeSpliceFrameCount(search_, sampleRate))),
      maxJumpFrameCount_(minJumpFrameCount_ + search_.getRangeFrameCount()),
      minAgeFrameCount_(computeMinAgeFrameCount(search_, sampleRate)),
      history_(
          minAgeFrameCount_ + maxJumpFrameCount_ + computeSpliceFrameCount(search_, sampleRate),
          search_.getWindowFrameCount() + search_.getRangeFrameCount()),
      crossfadeProgress_(sampleRate) {}

void PitchShifter::reset() {
  history_.reset();
  stop();
}

void PitchShifter::render(int semitones, StereoBlock& output) {
  if (state_ == State::kStopped) {
    state_ = State::kPlaying;
    startTap(semitones);
  } else if (state_ != State::kCrossfading && semitones != tap_.getSemitones()) {
    startCrossfade(0.0F);
    startTap(semitones);
  }
  if (state_ == State::kPlaying) {
    startSearchIfDue();
  }
  if (state_ == State::kSearching) {
    if (const auto match = search_.runStep(history_)) {
      startCrossfade(match->correlation);
      tap_.setAge(tap_.getAge() + match->jumpFrameCount);
    }
  }
  tap_.render(history_, output);
  if (state_ == State::kCrossfading) {
    mixOutgoingTap(output);
  }
}

void PitchShifter::startTap(int semitones) {
  tap_.setSemitones(semitones);
  if (semitones == 0) {
    // Any delay would comb-filter the input that this copy is added to.
    tap_.setAge(kBlockFrameCount);
  } else {
    tap_.setAge(minAgeFrameCount_ + (semitones > 0 ? minJumpFrameCount_ : 0));
  }
}

void PitchShifter::startSearchIfDue() {
  const bool isTooRecent = tap_.getSemitones() > 0 && tap_.getAge() <= minAgeFrameCount_;
  const bool isTooOld =
      tap_.getSemitones() < 0 && tap_.getAge() >= minAgeFrameCount_ + maxJumpFrameCount_;
  if (isTooRecent || isTooOld) {
    // The reference window starts where the tap will be in the block of the last search step.
    const double advance = tap_.getSpeed() * (search_.getStepCount() - 1) * kBlockFrameCount;
    search_.start(static_cast<int>(tap_.getAge() - advance),
                  isTooRecent ? minJumpFrameCount_ : -maxJumpFrameCount_);
    state_ = State::kSearching;
  }
}

void PitchShifter::startCrossfade(float correlation) {
  outgoingTap_ = tap_;
  crossfadeProgress_.setValue(0.0F);
  crossfadeProgress_.setTarget(1.0F);
  // Two signals at gain 0.5 sum to a power of (1 + correlation) / 2.
  midpointBoost_ = std::sqrt(2.0F / (1.0F + std::clamp(correlation, 0.0F, 1.0F))) - 1.0F;
  state_ = State::kCrossfading;
}

void PitchShifter::mixOutgoingTap(StereoBlock& output) {
  StereoBlock outgoing;
  outgoingTap_.render(history_, outgoing);
  const Ramp progressRamp = crossfadeProgress_.advanceBlock();
  const float boostScale = 4.0F * midpointBoost_;
  for (int index = 0; index < kBlockFrameCount; ++index) {
    const float progress = progressRamp.getValue(index);
    const float gain = 1.0F + boostScale * progress * (1.0F - progress);
    const float incomingGain = gain * progress;
    const float outgoingGain = gain - incomingGain;
    output.left[index] = incomingGain * output.left[index] + outgoingGain * outgoing.left[index];
    output.right[index] = incomingGain * output.right[index] + outgoingGain * outgoing.right[index];
  }
  if (!crossfadeProgress_.isRamping()) {
    state_ = State::kPlaying;
  }
}

}  // namespace braidlight
