#pragma once

#include <cmath>
#include <cstdint>

#include "dsp/random_generator.h"

namespace braidlight {

/// A seeded random walk from 0, within -1 to 1, with a continuous slope. Render thread only.
class RandomWalk {
 public:
  explicit RandomWalk(std::uint64_t seed) : generator_(seed) { startStep(); }

  /// Returns the current value, then advances by `stepFraction` (0 to 1) of one step.
  float generateValue(double stepFraction) {
    const auto progress = static_cast<float>(progress_);
    const float smoothstep = progress * progress * (3.0F - 2.0F * progress);
    const float value = startValue_ + (endValue_ - startValue_) * smoothstep;
    progress_ += stepFraction;
    if (progress_ >= 1.0) {
      progress_ -= 1.0;
      startStep();
    }
    return value;
  }

 private:
  /// A smaller step looks and sounds like a stall. The largest step is 1, the most that fits in at
  /// least one direction from every value.
  static constexpr float kMinStepSize = 0.3F;

  void startStep() {
    const float draw = generator_.generateBipolar();
    const float step = std::copysign(kMinStepSize, draw) + (1.0F - kMinStepSize) * draw;
    startValue_ = endValue_;
    endValue_ += std::abs(endValue_ + step) <= 1.0F ? step : -step;
  }

  RandomGenerator generator_;
  float startValue_ = 0.0F;
  float endValue_ = 0.0F;
  double progress_ = 0.0;
};

}  // namespace braidlight
