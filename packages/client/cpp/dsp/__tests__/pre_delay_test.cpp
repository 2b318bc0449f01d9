#include "dsp/pre_delay.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/test_signals.h"

namespace braidlight::test {
namespace {

/// Pre-delay steps from `firstMs` to `secondMs` at 0.5 s.
Signal applyPreDelay(const Signal& input, float firstMs, float secondMs) {
  PreDelay preDelay(kSampleRate);
  return processSignal(input, [&](StereoBlock& block, double timeSec) {
    const StereoSpan delayed = preDelay.process(block, timeSec < 0.5 ? firstMs : secondMs);
    std::copy_n(delayed.left, kBlockFrameCount, block.left.begin());
    std::copy_n(delayed.right, kBlockFrameCount, block.right.begin());
  });
}

TEST(PreDelay, PassesInputUnchangedAtZero) {
  const Signal input = createNoise(0.1);

  EXPECT_EQ(applyPreDelay(input, 0.0F, 0.0F), input);
}

TEST(PreDelay, Delays12000FramesAt250Ms) {
  const Signal input = createNoise(0.3);

  EXPECT_EQ(applyPreDelay(input, 250.0F, 250.0F).right[12000], input.right[0]);
}

TEST(PreDelay, ReachesANewTimeIn20Ms) {
  const Signal input = createNoise(0.6);

  EXPECT_EQ(applyPreDelay(input, 0.0F, 100.0F).left[24960], input.left[24960 - 4800]);
}

TEST(PreDelay, ChangesTimeWithoutAClick) {
  const Signal output = applyPreDelay(createSine(220.0, 0.6), 0.0F, 101.0F);

  EXPECT_LT(measurePeakCurvature(output.left), 0.01F);
}

}  // namespace
}  // namespace braidlight::test
