#include "dsp/tone_filter.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/test_signals.h"

namespace braidlight::test {
namespace {

/// Damping steps from `firstDamping` to `secondDamping` at 0.1 s.
Signal applyTone(const Signal& input, float firstDamping, float secondDamping) {
  ToneFilter filter(input.sampleRate);
  StereoDelayLine output(kBlockFrameCount);
  return processSignal(input, [&](StereoBlock& block, double timeSec) {
    filter.process(block, timeSec < 0.1 ? firstDamping : secondDamping, {.start = 1.0F}, output);
    std::copy_n(output.read(kBlockFrameCount, kLeftChannel), kBlockFrameCount, block.left.begin());
    std::copy_n(output.read(kBlockFrameCount, kRightChannel), kBlockFrameCount,
                block.right.begin());
  });
}

TEST(ToneFilter, LosesUnder1DbAt6KHzAtDampingZero) {
  EXPECT_GT(measureLevelDb(applyTone(createSine(6000.0, 0.1), 0.0F, 0.0F).left), -1.0);
}

TEST(ToneFilter, MatchesA2400HzLowPassAtHalfDampingAtAnySampleRate) {
  for (const double sampleRate : {22050, 48000, 192000}) {
    const Signal output = applyTone(createSine(4000.0, 0.1, sampleRate), 0.5F, 0.5F);

    EXPECT_NEAR(measureLevelDb(output.left), -5.8, 0.1);
  }
}

TEST(ToneFilter, FollowsADampingStepWithoutAClick) {
  const Signal output = applyTone(createSine(220.0, 0.2), 1.0F, 0.0F);

  EXPECT_LT(measurePeakCurvature(output.sliceLeft(0.05, 0.2)), 0.002F);
}

TEST(ToneFilter, KeepsTheChannelsSeparateDuringADampingStep) {
  Signal input = createSine(220.0, 0.2);
  std::fill(input.right.begin(), input.right.end(), 0.0F);

  EXPECT_EQ(measurePeak(applyTone(input, 1.0F, 0.0F).right), 0.0F);
}

}  // namespace
}  // namespace braidlight::test
