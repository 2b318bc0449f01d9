#pragma once

#include "dsp/audio_block.h"
#include "dsp/pitch_shifter.h"
#include "dsp/smoothed_value.h"

namespace braidlight {

/// Adds one pitch-shifted copy of a signal to that signal.
class GhostLayer {
 public:
  /// An upper bound on the age of the input that the copy plays, at 8 kHz. At 48 kHz it is 0.13 s.
  static constexpr double kMaxDelaySec = 0.4;

  /// Allocates all memory. Not on the render thread.
  explicit GhostLayer(double sampleRate);

  /// Returns to the state after construction. Render thread.
  void reset();

  /// Adds the copy to `source` at gain `amount`, 0 to 1. `semitones`, -12 to 12, is rounded to a
  /// whole interval. Call it for every block: at `amount` 0 it only records. Render thread.
  void process(StereoBlock& source, float amount, float semitones);

 private:
  PitchShifter shifter_;
  SmoothedValue amount_;
};

}  // namespace braidlight
