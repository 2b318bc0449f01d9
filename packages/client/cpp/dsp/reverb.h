#pragma once

#include "dsp/audio_block.h"
#include "dsp/delay_line.h"
#include "dsp/diffuser.h"
#include "dsp/early_reflections.h"
#include "dsp/effect_parameters.h"
#include "dsp/feedback_delay_network.h"
#include "dsp/room.h"
#include "dsp/smoothed_value.h"
#include "dsp/tone_filter.h"

namespace braidlight {

/// Early reflections plus a diffused tail. Construct it off the render thread; every other method
/// is for the render thread.
class Reverb {
 public:
  /// No sample stays inside longer without reaching the output: the diffuser and the longest line
  /// at Size 1.
  static constexpr double kMaxDelaySec = 0.5;

  /// `latencyFrameCount` is the delay that the caller adds. The reverb shortens its own by as much.
  Reverb(double sampleRate, int latencyFrameCount);

  void reset();
  void process(const StereoBlock& source, const EffectParameters& parameters, StereoBlock& output);

 private:
  SmoothedValue inputGain_;
  /// The room for which `inputGain_` has its target.
  Room inputGainRoom_;
  ToneFilter toneFilter_;
  EarlyReflections earlyReflections_;
  Diffuser diffuser_;
  FeedbackDelayNetwork network_;
  StereoDelayLine history_;
};

}  // namespace braidlight
