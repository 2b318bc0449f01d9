#pragma once

#include "dsp/audio_block.h"
#include "dsp/one_pole.h"
#include "dsp/simd.h"
#include "dsp/smoothed_value.h"

namespace braidlight {

/// The reverb's tonal balance: a one-pole low-pass that gives the measured hall's spectrum at
/// Damping 0.5, and is fully open at Damping 0. Render thread only.
class ToneFilter {
 public:
  explicit ToneFilter(double sampleRate);

  void reset();

  /// Writes one block of `input`, filtered and scaled by `gain`, to each output.
  void process(const StereoBlock& input, float damping, Ramp gain, float* outputLeft,
               float* outputRight);

 private:
  OnePoleDesigner designer_;
  SmoothedValue pole_;
  /// The last four output frames.
  Float4 left_{};
  Float4 right_{};
};

}  // namespace braidlight
