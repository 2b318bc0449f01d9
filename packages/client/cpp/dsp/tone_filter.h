#pragma once

#include <optional>

#include "dsp/audio_block.h"
#include "dsp/delay_line.h"
#include "dsp/one_pole.h"
#include "dsp/smoothed_value.h"

namespace braidlight {

/// The reverb's tonal balance: a one-pole low-pass that gives the measured hall's spectrum at
/// Damping 0.5, and opens to 15 kHz at Damping 0. Render thread only.
class ToneFilter {
 public:
  explicit ToneFilter(double sampleRate);

  void reset();

  /// Writes one block of `input`, filtered and scaled by `gain`, to `output`.
  void process(const StereoBlock& input, float damping, Ramp gain, StereoDelayLine& output);

 private:
  void filterSettledBlock(const StereoBlock& input, float pole, float gain,
                          StereoDelayLine& output);
  void filterMovingBlock(const StereoBlock& input, Ramp pole, Ramp gain, StereoDelayLine& output);

  OnePoleDesigner designer_;
  /// The value for which `pole_` has its target.
  std::optional<float> damping_;
  SmoothedValue pole_;
  float leftState_ = 0.0F;
  float rightState_ = 0.0F;
};

}  // namespace braidlight
