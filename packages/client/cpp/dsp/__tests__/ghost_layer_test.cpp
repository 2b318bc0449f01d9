#include "dsp/ghost_layer.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/test_signals.h"
#include "dsp/random_generator.h"

namespace braidlight::test {
namespace {

Signal addGhost(GhostLayer& ghost, const Signal& input, float amount, float semitones) {
  return processSignal(
      input, [&](StereoBlock& block, double) { ghost.process(block, amount, semitones); });
}

TEST(GhostLayerTest, LeavesSourceUnchangedAtAmountZero) {
  GhostLayer ghost(kSampleRate);
  const Signal input = createNoise(0.3);

  EXPECT_EQ(addGhost(ghost, input, 0.0F, 12.0F), input);
}

TEST(GhostLayerTest, ScalesCopyByAmount) {
  GhostLayer ghost(kSampleRate);

  const Signal output = addGhost(ghost, createSine(220.0, 0.7), 0.5F, -12.0F);

  EXPECT_NEAR(measureToneLevelDb(output.sliceLeft(0.2, 0.7), 110.0), -6.02, 0.1);
}

TEST(GhostLayerTest, ReachesFullLevel20MillisecondsAfterBypass) {
  GhostLayer ghost(kSampleRate);

  const Signal output =
      processSignal(createSine(200.0, 0.6), [&](StereoBlock& block, double timeSec) {
        ghost.process(block, timeSec < 0.5 ? 0.0F : 1.0F, 12.0F);
      });

  EXPECT_NEAR(measureToneLevelDb(output.sliceLeft(0.52, 0.54), 400.0), 0.0, 0.1);
}

TEST(GhostLayerTest, ChangesAmountAndIntervalWithoutClicks) {
  GhostLayer ghost(kSampleRate);
  RandomGenerator random(1);
  float amount = 0.0F;
  float semitones = 0.0F;

  const Signal output = processSignal(createSine(220.0, 4.0), [&](StereoBlock& block, double) {
    if (random.generateUnipolar() < 0.02F) {
      amount = random.generateUnipolar() < 0.2F ? 0.0F : 1.0F;
      semitones = 12.4F * random.generateBipolar();
    }
    ghost.process(block, amount, semitones);
  });

  EXPECT_LT(measurePeakCurvature(output.sliceLeft(0.2, 4.0)), 0.02F);
}

TEST(GhostLayerTest, IsSilentAfterMaxDelay) {
  for (const double sampleRate : {8000.0, 48000.0, 384000.0}) {
    for (const float semitones : {-12.0F, -1.0F, 1.0F, 12.0F}) {
      GhostLayer ghost(sampleRate);

      const Signal output = addGhost(ghost, createNoise(0.3, 0.6, sampleRate), 1.0F, semitones);

      EXPECT_EQ(measurePeak(output.sliceLeft(0.3 + GhostLayer::kMaxDelaySec, 0.9)), 0.0F);
    }
  }
}

TEST(GhostLayerTest, RepeatsOutputAfterReset) {
  GhostLayer ghost(kSampleRate);
  const Signal input = createNoise(0.5);
  const Signal expected = addGhost(ghost, input, 1.0F, 7.0F);
  addGhost(ghost, input, 0.5F, -5.0F);

  ghost.reset();

  EXPECT_EQ(addGhost(ghost, input, 1.0F, 7.0F), expected);
}

}  // namespace
}  // namespace braidlight::test
