#pragma once

#include "dsp/audio_block.h"
#include "dsp/simd.h"
#include "dsp/smoothed_value.h"

namespace braidlight {

/// Tilts the spectrum about a pivot frequency, keeping the power of pink noise constant. It splits
/// the signal with a first-order crossover and weights the two bands.
class TiltFilter {
 public:
  /// Any thread.
  explicit TiltFilter(double sampleRate);

  /// Clears the filter state, and makes the next `tilt` apply with no ramp. Render thread.
  void reset();

  /// Filters `block` in place. `tilt` is -1 (darkest) to 1 (brightest); 0 is flat. Render thread.
  void process(StereoBlock& block, float tilt);

 private:
  float pole_;
  SmoothedValue lowGain_;
  SmoothedValue highGain_;
  Float4 leftStates_{};
  Float4 rightStates_{};
};

}  // namespace braidlight
