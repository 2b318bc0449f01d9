#pragma once

#include "dsp/audio_block.h"
#include "dsp/grain_cloud.h"
#include "dsp/smoothed_value.h"
#include "dsp/stereo_history.h"
#include "dsp/tilt_filter.h"

namespace braidlight {

/// Records the source together with the reverb, and blends from the reverb to tilted grains of that
/// recording. The grains therefore also play a ringing or frozen tail.
class GranularStage {
 public:
  /// An upper bound on the age of the input that a grain plays.
  static constexpr double kMaxDelaySec = GrainCloud::kMaxDelaySec;

  /// Allocates all memory. Not on the render thread.
  explicit GranularStage(double sampleRate);

  /// Returns to the state after construction. Render thread.
  void reset();

  /// Replaces the reverb in `reverbToWet` with the equal-power blend at `amount`. `touchX` sets the
  /// grain duration and `touchY` the tilt; all three are 0 to 1. Call it for every block: at
  /// `amount` 0 it only records. Render thread.
  void process(const StereoBlock& source, StereoBlock& reverbToWet, float amount, float touchX,
               float touchY);

 private:
  StereoHistory history_;
  GrainCloud cloud_;
  TiltFilter tiltFilter_;
  SmoothedValue amount_;
  bool isActive_ = false;
};

}  // namespace braidlight
