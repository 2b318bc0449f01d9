#pragma once

#include <cstdint>

#include "dsp/audio_block.h"
#include "dsp/resampling_tap.h"
#include "dsp/smoothed_value.h"
#include "dsp/splice_search.h"
#include "dsp/stereo_history.h"

namespace braidlight {

/// Shifts pitch by reading the recent input faster or slower than it is written. Before the read
/// position leaves its range, it crossfades to a position with the same waveform. A new interval
/// is also a crossfade. Construct it off the render thread; then render thread only.
class PitchShifter {
 public:
  explicit PitchShifter(double sampleRate);

  /// Empties the history, and stops.
  void reset();

  /// Makes the next `render` start from a new read position, with no crossfade.
  void stop() { state_ = State::kStopped; }

  /// Appends a block to the history. Follow it with `render` or `stop`.
  void write(const StereoBlock& input) { history_.write(input); }

  /// Renders the latest block shifted by `semitones`, -12 to 12. At 0 it is an undelayed copy.
  void render(int semitones, StereoBlock& output);

 private:
  enum class State : std::uint8_t { kStopped, kPlaying, kSearching, kCrossfading };

  void startTap(int semitones);
  void startSearchIfDue();
  void startCrossfade(float correlation);
  void mixOutgoingTap(StereoBlock& output);

  SpliceSearch search_;
  int minJumpFrameCount_;
  int maxJumpFrameCount_;
  /// The lowest age that a search or a tap's start position uses.
  int minAgeFrameCount_;
  StereoHistory history_;
  ResamplingTap tap_;
  ResamplingTap outgoingTap_;
  SmoothedValue crossfadeProgress_;
  /// The gain at the middle of the crossfade, minus 1, that keeps the power constant.
  float midpointBoost_ = 0.0F;
  State state_ = State::kStopped;
};

}  // namespace braidlight
