#include "dsp/granular_stage.h"

#include <gtest/gtest.h>

#include <algorithm>
#include <vector>

#include "dsp/__tests__/test_signals.h"
#include "dsp/random_generator.h"

namespace braidlight::test {
namespace {

struct Controls {
  float amount = 1.0F;
  float touchX = 0.5F;
  float touchY = 0.5F;
};

/// Processes `reverb` with a silent source, as in a ringing or frozen tail.
Signal processTail(GranularStage& stage, const Signal& reverb, Controls controls) {
  return processSignal(reverb, [&](StereoBlock& block, double) {
    stage.process({}, block, controls.amount, controls.touchX, controls.touchY);
  });
}

Signal processTail(const Signal& reverb, Controls controls) {
  GranularStage stage(reverb.sampleRate);
  return processTail(stage, reverb, controls);
}

/// Returns the range of the levels of the 10 ms windows from 1 to 2 s.
double measureLevelRangeDb(const Signal& signal) {
  std::vector<double> levelsDb;
  for (int index = 100; index < 200; ++index) {
    levelsDb.push_back(measureLevelDb(signal.sliceLeft(index / 100.0, (index + 1) / 100.0)));
  }
  const auto [minimum, maximum] = std::minmax_element(levelsDb.begin(), levelsDb.end());
  return *maximum - *minimum;
}

TEST(GranularStageTest, LeavesReverbUnchangedAtAmountZero) {
  const Signal reverb = createNoise(0.2);

  EXPECT_EQ(processTail(reverb, {.amount = 0.0F}), reverb);
}

TEST(GranularStageTest, PlaysSourceLikeReverb) {
  GranularStage stage(kSampleRate);
  const Signal input = createNoise(0.3);

  const Signal output = processSignal(input, [&](StereoBlock& block, double) {
    StereoBlock wet{};
    stage.process(block, wet, 1.0F, 0.5F, 0.5F);
    block = wet;
  });

  EXPECT_EQ(output, processTail(input, {}));
}

TEST(GranularStageTest, KeepsLevelOfTailAtEveryAmountAndDuration) {
  const Signal reverb = createNoise(2.0);
  for (const float amount : {0.5F, 1.0F}) {
    for (const float touchX : {0.0F, 0.5F, 1.0F}) {
      const Signal output = processTail(reverb, {.amount = amount, .touchX = touchX});

      EXPECT_NEAR(measureLevelDb(output.sliceLeft(1.0, 2.0)), -1.5, 2.0)
          << amount << ", " << touchX;
    }
  }
}

TEST(GranularStageTest, PlaysFiveMillisecondGrainsAtEverySampleRate) {
  const auto isActive = [](float sample) { return sample > 1e-6F; };
  for (const double sampleRate : {22050.0, 48000.0, 192000.0}) {
    const Signal output = processTail(createConstant(1.0, 0.3, sampleRate), {.touchX = 0.0F});

    const auto samples = output.sliceLeft(0.2, 0.3);
    const auto gap = std::find_if_not(samples.begin(), samples.end(), isActive);
    const auto grainStart = std::find_if(gap, samples.end(), isActive);
    const auto grainEnd = std::find_if_not(grainStart, samples.end(), isActive);
    EXPECT_NEAR(static_cast<double>(grainEnd - grainStart) / sampleRate, 0.005, 0.0001);
  }
}

TEST(GranularStageTest, ModulatesLevelDeeplyWithShortGrains) {
  EXPECT_GT(measureLevelRangeDb(processTail(createNoise(2.0), {.touchX = 0.3F})), 20.0);
}

TEST(GranularStageTest, KeepsLevelSteadyWithLongGrains) {
  EXPECT_LT(measureLevelRangeDb(processTail(createNoise(2.0), {.touchX = 1.0F})), 3.0);
}

TEST(GranularStageTest, DecorrelatesChannelsOfMonoInput) {
  const Signal output = processTail(createNoise(2.0), {});

  EXPECT_LT(
      computeDotProduct(output.left, output.right) / computeDotProduct(output.left, output.left),
      0.55);
}

TEST(GranularStageTest, EndsLongGrainsWithin50MillisecondsOfShortDuration) {
  GranularStage stage(kSampleRate);
  processTail(stage, createConstant(1.0, 1.5), {.touchX = 1.0F});

  const Signal output = processTail(stage, createConstant(1.0, 0.05), {.touchX = 0.0F});

  EXPECT_LT(*std::min_element(output.left.begin(), output.left.end()), 1e-6F);
}

TEST(GranularStageTest, StartsLongGrainsWithoutGap) {
  for (const Controls previous : {Controls{.amount = 0.0F}, Controls{.touchX = 0.0F}}) {
    GranularStage stage(kSampleRate);
    processTail(stage, createNoise(1.5), previous);

    const Signal output = processTail(stage, createNoise(0.1), {.touchX = 1.0F});

    EXPECT_GT(measureLevelDb(output.sliceLeft(0.02, 0.07)), -6.0);
  }
}

TEST(GranularStageTest, ChangesControlsWithoutClicks) {
  GranularStage stage(kSampleRate);
  RandomGenerator random(1);
  const auto generateExtreme = [&] { return random.generateUnipolar() < 0.5F ? 0.0F : 1.0F; };
  Controls controls;

  const Signal output = processSignal(createSine(220.0, 6.0), [&](StereoBlock& block, double) {
    if (random.generateUnipolar() < 0.02F) {
      controls = {generateExtreme(), generateExtreme(), generateExtreme()};
    }
    stage.process({}, block, controls.amount, controls.touchX, controls.touchY);
  });

  EXPECT_LT(measurePeakCurvature(output.sliceLeft(1.5, 6.0)), 0.03F);
}

TEST(GranularStageTest, IsSilentAfterMaxDelay) {
  for (const double sampleRate : {22050.0, 48000.0}) {
    const Signal output = processTail(createNoise(2.0, 2.0, sampleRate), {.touchX = 1.0F});

    EXPECT_EQ(measurePeak(output.sliceLeft(2.0 + GranularStage::kMaxDelaySec, 4.0)), 0.0F);
  }
}

TEST(GranularStageTest, PlaysNoStaleAudioAfterBypass) {
  GranularStage stage(kSampleRate);
  processTail(stage, createNoise(1.5), {.touchX = 1.0F, .touchY = 0.0F});
  processTail(stage, createConstant(0.0, 1.5), {.amount = 0.0F});

  const Signal output =
      processTail(stage, createConstant(0.0, 1.0), {.touchX = 1.0F, .touchY = 0.0F});

  EXPECT_EQ(measurePeak(output.left), 0.0F);
}

TEST(GranularStageTest, RepeatsOutputAfterReset) {
  GranularStage stage(kSampleRate);
  const Signal reverb = createNoise(1.5);
  processTail(stage, reverb, {.amount = 0.5F, .touchX = 0.2F, .touchY = 0.0F});

  stage.reset();

  EXPECT_EQ(processTail(stage, reverb, {.touchX = 1.0F}), processTail(reverb, {.touchX = 1.0F}));
}

}  // namespace
}  // namespace braidlight::test
