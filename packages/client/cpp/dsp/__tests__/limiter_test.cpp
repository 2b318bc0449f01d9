#include "dsp/limiter.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/test_signals.h"

namespace braidlight::test {
namespace {

Signal applyLimiter(const Signal& input) {
  Limiter limiter(kSampleRate);
  return processSignal(input, [&](StereoBlock& block, double) {
    limiter.getInputBlock() = block;
    block = limiter.process();
  });
}

/// Returns a constant 0.5 with one sample of +20 dBFS on the right, on the first frame of a block.
Signal createSpike() {
  Signal input = createConstant(0.5, 1.0);
  input.right[640] = -10.0F;
  return input;
}

TEST(Limiter, OnlyDelaysASignalBelowFullScale) {
  const Signal input =
      createSignal(0.1, [](double timeSec) { return 0.9 * std::sin(1000.0 * timeSec); });

  const Signal output = applyLimiter(input);

  EXPECT_TRUE(std::equal(output.left.begin() + 64, output.left.end(), input.left.begin()));
}

TEST(Limiter, HoldsASuddenPeakJustBelowFullScale) {
  EXPECT_NEAR(measurePeak(applyLimiter(createSpike()).right), 0.99, 0.001);
}

TEST(Limiter, AppliesOneGainToBothChannels) {
  EXPECT_NEAR(applyLimiter(createSpike()).left[640 + 64], 0.05, 0.001);
}

TEST(Limiter, ReturnsToUnityGain) { EXPECT_EQ(applyLimiter(createSpike()).left.back(), 0.5F); }

TEST(Limiter, DoesNotDistortALoudBassTone) {
  const Signal output = applyLimiter(createSine(30.0, 1.0));

  const std::span<const float> settled = output.sliceLeft(0.5, 1.0);
  EXPECT_NEAR(measureToneLevelDb(settled, 30.0), measureLevelDb(settled), 1e-5);
}

}  // namespace
}  // namespace braidlight::test
