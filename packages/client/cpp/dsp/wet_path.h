#pragma once

#include "dsp/audio_block.h"
#include "dsp/cut_filters.h"
#include "dsp/dc_blocker.h"
#include "dsp/effect_parameters.h"
#include "dsp/ghost_layer.h"
#include "dsp/granular_stage.h"
#include "dsp/limiter.h"
#include "dsp/pre_delay.h"
#include "dsp/reverb.h"
#include "dsp/smoothed_value.h"

namespace braidlight {

/// Every stage of the wet signal, in order. Once the tail has ended it goes idle: it outputs exact
/// zeros and runs no stage until input returns. Construct it off the render thread; every other
/// method is for the render thread.
class WetPath {
 public:
  /// `fifoFrameCount` is the delay that the caller adds, which the reverb compensates.
  WetPath(double sampleRate, int fifoFrameCount);

  /// Returns to the state after construction.
  void reset();

  /// Empties every stage at once. Input then fades in, since it resumes in mid-waveform.
  void restart();

  /// Fades the output out, then restarts. While idle it does nothing, so no new input is lost.
  void clearTail();

  /// Returns the wet block, which is valid until the next call. `source` must be finite, and is
  /// overwritten.
  const StereoBlock& process(StereoBlock& source, const EffectParameters& parameters);

  /// Returns the peak magnitude of the latest output block.
  [[nodiscard]] float getLevel() const { return limiter_.getOutputPeak() * outputGain_.getValue(); }

 private:
  StereoBlock& processStages(StereoBlock& source, const EffectParameters& parameters);
  void enterIdle();

  PreDelay preDelay_;
  DcBlocker dcBlocker_;
  GhostLayer ghostLayer_;
  Reverb reverb_;
  GranularStage granularStage_;
  CutFilters cutFilters_;
  Limiter limiter_;

  SmoothedValue inputGain_;
  /// 0 while frozen.
  SmoothedValue sourceGain_;
  SmoothedValue outputGain_;

  int idleTimeoutBlockCount_;
  /// 0 while idle.
  int blocksUntilIdle_ = 0;
};

}  // namespace braidlight
