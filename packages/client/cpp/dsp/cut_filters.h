#pragma once

#include <array>

#include "dsp/audio_block.h"
#include "dsp/simd.h"
#include "dsp/smoothed_value.h"

namespace braidlight {

/// The low cut and the high cut: 12 dB per octave Butterworth state-variable filters, which stay
/// stable however fast their cutoffs move. Render thread only.
///
/// Both filters of both channels run in one vector. Lanes 0 and 1 are the low cut; lanes 2 and 3
/// are the high cut, which takes the low cut's previous four frames.
class CutFilters {
 public:
  static constexpr int kLatencyFrameCount = kLaneCount;

  explicit CutFilters(double sampleRate);

  void reset();
  void process(StereoBlock& block, float lowCutHz, float highCutHz);

 private:
  /// Each is named for its source and its destination. `error` is the input minus the `low` state.
  struct Coefficients {
    Float4 bandToBand;
    /// Also the gain from `band` to `low`.
    Float4 errorToBand;
    Float4 errorToLow;
    Float4 errorToOutput;
    Float4 bandToOutput;

    void addScaled(const Coefficients& other, float scale);
  };

  [[nodiscard]] Coefficients designCoefficients() const;
  template <bool kIsRamping>
  void filterBlock(StereoBlock& block, const Coefficients& change);

  float sampleRate_;
  SmoothedValue lowCutHz_;
  SmoothedValue highCutHz_;
  bool hasCoefficients_ = false;
  Coefficients coefficients_{};
  Float4 band_{};
  Float4 low_{};
  /// The last four output frames of each lane.
  Float4x4 outputs_{};
};

}  // namespace braidlight
