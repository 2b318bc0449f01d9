#pragma once

#include "dsp/audio_block.h"
#include "dsp/effect_parameters.h"
#include "dsp/smoothed_value.h"
#include "dsp/wet_path.h"

namespace braidlight {

/// The whole effect: the dry path, and the wet path behind a one-block FIFO.
class EffectProcessor {
 public:
  /// Allocates all memory. Not on the render thread.
  explicit EffectProcessor(double sampleRate);

  EffectProcessor(const EffectProcessor&) = delete;
  EffectProcessor& operator=(const EffectProcessor&) = delete;

  /// Returns how long output can continue after the input ends, given the longest Decay, Pre-delay
  /// and grain settings that modulation can reach. Any thread.
  static double computeTailSec(const EffectParameters& longest);

  /// Returns to the state after construction. Render thread.
  void reset();

  /// Fades the wet signal out, then empties every buffer. Render thread.
  void clearTail() { wetPath_.clearTail(); }

  /// Render thread.
  [[nodiscard]] bool isAtBlockStart() const { return frameIndex_ == 0; }

  /// Render thread.
  [[nodiscard]] int getFramesUntilBlockEnd() const { return kBlockFrameCount - frameIndex_; }

  /// Call at every block start. The first call after construction or `reset` applies with no ramp.
  /// Render thread.
  void setParameters(const EffectParameters& parameters) { parameters_ = parameters; }

  /// Processes `frameCount` frames, at most `getFramesUntilBlockEnd()`, in place or not. Mono input
  /// passes one pointer twice; a null `outputRight` selects mono output. Render thread.
  void process(const float* inputLeft, const float* inputRight, float* outputLeft,
               float* outputRight, int frameCount);

  /// Returns the peak magnitude of the latest wet block, 0 to 1. Render thread.
  [[nodiscard]] float getWetLevel() const { return wetPath_.getLevel(); }

 private:
  void advanceMix();
  void writeOutput(const MonoBlock& dry, const MonoBlock& wet, float* output, int frameCount) const;
  void renderWetBlock();

  EffectParameters parameters_;
  WetPath wetPath_;

  /// The FIFO: input collects in `inputBlock_` while the previous block's `wetBlock_` plays.
  StereoBlock inputBlock_{};
  const StereoBlock* wetBlock_ = &kSilentBlock;
  int frameIndex_ = 0;

  SmoothedValue mix_;
  bool areGainsSettled_ = false;
  Ramp dryGain_;
  Ramp wetGain_;
};

}  // namespace braidlight
