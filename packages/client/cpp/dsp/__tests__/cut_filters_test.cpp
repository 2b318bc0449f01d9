#include "dsp/cut_filters.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/test_signals.h"

namespace braidlight::test {
namespace {

struct Cutoffs {
  float lowCutHz = 20.0F;
  float highCutHz = 20000.0F;
};

/// The cutoffs step from `first` to `second` at 0.1 s.
Signal applyCuts(const Signal& input, Cutoffs first, Cutoffs second) {
  CutFilters filters(input.sampleRate);
  return processSignal(input, [&](StereoBlock& block, double timeSec) {
    const Cutoffs cutoffs = timeSec < 0.1 ? first : second;
    filters.process(block, cutoffs.lowCutHz, cutoffs.highCutHz);
  });
}

double measureGainDb(double frequencyHz, Cutoffs cutoffs, double sampleRate = kSampleRate) {
  return measureLevelDb(
      applyCuts(createSine(frequencyHz, 0.4, sampleRate), cutoffs, cutoffs).sliceLeft(0.2, 0.4));
}

TEST(CutFilters, PassInputUnchangedWhenFullyOpen) {
  const Signal input = createNoise(0.1);

  EXPECT_EQ(applyCuts(input, {}, {}), input);
}

TEST(CutFilters, Lose3DbAtTheLowCutAtAnySampleRate) {
  for (const double sampleRate : {22050, 48000, 192000}) {
    EXPECT_NEAR(measureGainDb(25.0, {.lowCutHz = 25.0F}, sampleRate), -3.01, 0.05);
  }
}

TEST(CutFilters, Lose3DbAtTheHighCutAtAnySampleRate) {
  for (const double sampleRate : {22050, 48000, 192000}) {
    EXPECT_NEAR(measureGainDb(5000.0, {.highCutHz = 5000.0F}, sampleRate), -3.01, 0.05);
  }
}

TEST(CutFilters, Lose24DbTwoOctavesBelowTheLowCut) {
  EXPECT_NEAR(measureGainDb(250.0, {.lowCutHz = 1000.0F}), -24.0, 0.5);
}

TEST(CutFilters, Lose24DbTwoOctavesAboveTheHighCut) {
  EXPECT_NEAR(measureGainDb(4000.0, {.highCutHz = 1000.0F}), -24.0, 0.5);
}

TEST(CutFilters, SettleOnANewCutoff) {
  const Signal output =
      applyCuts(createSine(500.0, 0.3), {.lowCutHz = 30.0F}, {.lowCutHz = 500.0F});

  EXPECT_NEAR(measureLevelDb(output.sliceLeft(0.13, 0.3)), -3.01, 0.05);
}

TEST(CutFilters, SwitchOnMoveAndSwitchOffWithoutAClick) {
  const Cutoffs open;
  const Cutoffs wide = {30.0F, 19000.0F};
  const Cutoffs narrow = {1000.0F, 1000.0F};

  for (const auto& [first, second] : {std::pair(open, narrow), {wide, narrow}, {narrow, open}}) {
    const Signal output = applyCuts(createSine(220.0, 0.2), first, second);

    EXPECT_LT(measurePeakCurvature(output.sliceLeft(0.08, 0.2)), 0.01F);
  }
}

}  // namespace
}  // namespace braidlight::test
