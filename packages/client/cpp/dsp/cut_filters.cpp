#include "dsp/cut_filters.h"

#include <algorithm>
#include <cmath>
#include <numbers>

namespace braidlight {
namespace {

/// Keeps a cutoff below the Nyquist frequency, where the filter's design has a singularity.
constexpr float kMaxCutoffRatio = 0.49F;
/// 1 / Q of a Butterworth response.
constexpr float kInverseQ = std::numbers::sqrt2_v<float>;

/// Only the high cut's output includes the `low` state.
constexpr Float4 kLowToOutput = {0.0F, 0.0F, 1.0F, 1.0F};

Float4 combineLanes(Float4 lowCut, Float4 highCut) {
  return __builtin_shufflevector(lowCut, highCut, 0, 1, 6, 7);
}

Float4 computeIntegratorGain(float cutoffHz, float sampleRate) {
  const float cutoffRatio = std::min(cutoffHz / sampleRate, kMaxCutoffRatio);
  return broadcastFloat4(std::tan(std::numbers::pi_v<float> * cutoffRatio));
}

}  // namespace

inline void CutFilters::Coefficients::addScaled(const Coefficients& other, float scale) {
  bandToBand += scale * other.bandToBand;
  errorToBand += scale * other.errorToBand;
  errorToLow += scale * other.errorToLow;
  errorToOutput += scale * other.errorToOutput;
  bandToOutput += scale * other.bandToOutput;
}

CutFilters::CutFilters(double sampleRate)
    : sampleRate_(static_cast<float>(sampleRate)), lowCutHz_(sampleRate), highCutHz_(sampleRate) {}

void CutFilters::reset() {
  lowCutHz_.reset();
  highCutHz_.reset();
  hasCoefficients_ = false;
  band_ = Float4{};
  low_ = Float4{};
  outputs_ = {};
}

void CutFilters::process(StereoBlock& block, float lowCutHz, float highCutHz) {
  lowCutHz_.setTarget(lowCutHz);
  highCutHz_.setTarget(highCutHz);
  if (!hasCoefficients_) {
    coefficients_ = designCoefficients();
    hasCoefficients_ = true;
  }
  if (!lowCutHz_.isRamping() && !highCutHz_.isRamping()) {
    filterBlock<false>(block, Coefficients{});
    return;
  }
  lowCutHz_.advanceBlock();
  highCutHz_.advanceBlock();
  const Coefficients target = designCoefficients();
  Coefficients change = target;
  change.addScaled(coefficients_, -1.0F);
  filterBlock<true>(block, change);
  coefficients_ = target;
}

CutFilters::Coefficients CutFilters::designCoefficients() const {
  const Float4 gain = combineLanes(computeIntegratorGain(lowCutHz_.getValue(), sampleRate_),
                                   computeIntegratorGain(highCutHz_.getValue(), sampleRate_));
  const Float4 highPassGain = 1.0F / (1.0F + gain * (gain + kInverseQ));
  const Float4 bandPassGain = gain * highPassGain;
  const Float4 lowPassGain = gain * bandPassGain;
  return {.bandToBand = 2.0F * highPassGain - 1.0F,
          .errorToBand = 2.0F * bandPassGain,
          .errorToLow = 2.0F * lowPassGain,
          .errorToOutput = combineLanes(highPassGain, lowPassGain),
          .bandToOutput = combineLanes(-(gain + kInverseQ) * highPassGain, bandPassGain)};
}

/// If `kIsRamping`, the coefficients move by `change` during the block.
template <bool kIsRamping>
void CutFilters::filterBlock(StereoBlock& block, const Coefficients& change) {
  Coefficients gains = coefficients_;
  Float4 band = band_;
  Float4 low = low_;
  Float4x4 outputs = outputs_;
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    Float4x4 frames =
        transposeMatrix({loadFloat4(&block.left[frameIndex]), loadFloat4(&block.right[frameIndex]),
                         outputs[0], outputs[1]});
    for (Float4& frame : frames) {
      const Float4 error = frame - low;
      frame = gains.errorToOutput * error + (gains.bandToOutput * band + kLowToOutput * low);
      low = gains.errorToLow * error + (gains.errorToBand * band + low);
      band = gains.errorToBand * error + gains.bandToBand * band;
      if constexpr (kIsRamping) {
        gains.addScaled(change, 1.0F / kBlockFrameCount);
      }
    }
    outputs = transposeMatrix(frames);
    storeFloat4(&block.left[frameIndex], outputs[2]);
    storeFloat4(&block.right[frameIndex], outputs[3]);
  }
  band_ = band;
  low_ = low;
  outputs_ = outputs;
}

}  // namespace braidlight
