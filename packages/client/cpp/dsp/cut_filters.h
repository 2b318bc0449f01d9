#pragma once

#include "dsp/audio_block.h"
#include "dsp/simd.h"
#include "dsp/smoothed_value.h"
#include "dsp/state_variable_filter.h"

namespace braidlight {

/// The low cut and the high cut in series, each 12 dB per octave. Render thread only.
///
/// While a cutoff moves, the filters run frame by frame. Otherwise they are one linear system with
/// four states, and matrices advance it four frames at a time, with no frame waiting for the one
/// before. With both cutoffs at the limits of hearing, the filters fade out and stop running.
class CutFilters {
 public:
  explicit CutFilters(double sampleRate);

  void reset();
  void process(StereoBlock& block, float lowCutHz, float highCutHz);

 private:
  /// The effect of four values, each in one row, on the next four frames.
  struct Response {
    Float4x4 outputFrames;
    Float4x4 nextStates;
  };

  [[nodiscard]] bool isMoving() const { return lowCutHz_.isRamping() || highCutHz_.isRamping(); }
  void designFilters();
  void filterBlock(StereoBlock& block, float lowCutHz, float highCutHz);
  [[nodiscard]] Response measureResponse(Float4x4 states, Float4x4 frames) const;
  void filterMovingBlock(StereoBlock& block);
  void filterSettledBlock(StereoBlock& block);
  void filterFourFrames(float* frames, Float4& states) const;

  float sampleRate_;
  SmoothedValue lowCutHz_;
  SmoothedValue highCutHz_;
  SmoothedValue filteredShare_;
  bool hasDesign_ = false;
  StateVariableFilter lowCut_;
  StateVariableFilter highCut_;
  Response inputResponse_{};
  Response stateResponse_{};
  /// The band and low states of the low cut, then those of the high cut.
  Float4 leftStates_{};
  Float4 rightStates_{};
};

}  // namespace braidlight
