#include "dsp/damping_filter.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/test_signals.h"

namespace braidlight::test {
namespace {

/// Returns the loss of a line of `lengthSec` at `frequencyHz`, per second of delay.
double measureLossDbPerSec(double frequencyHz, DampingFilter::Settings settings,
                           double lengthSec = 0.18) {
  settings.lengths.fill(static_cast<int>(lengthSec * kSampleRate));
  DampingFilter filter(kSampleRate);
  const Signal output =
      processSignal(createSine(frequencyHz, 1.1), [&](StereoBlock& block, double) {
        LineSpans spans{};
        spans.fill(block.left.data());
        LineBlocks lines{};
        filter.process(spans, settings, lines);
        block.left = lines.back();
      });
  // The Hadamard mix that follows the filter multiplies power by 8.
  return -(measureLevelDb(output.sliceLeft(0.1, 1.1)) + 10.0 * std::log10(8.0)) / lengthSec;
}

TEST(DampingFilter, Loses60DbPerDecayTimeAtEveryFrequencyAtDampingZero) {
  for (const double frequencyHz : {50, 1000, 15000}) {
    EXPECT_NEAR(measureLossDbPerSec(frequencyHz, {.decaySec = 2.0F}), 30.0, 0.01);
  }
}

TEST(DampingFilter, KeepsTheLossAt707HzAtFullDamping) {
  EXPECT_NEAR(measureLossDbPerSec(707.0, {.decaySec = 2.0F, .damping = 1.0F}), 30.0, 0.01);
}

TEST(DampingFilter, MatchesTheDecayTimesOfTheHallAtHalfDamping) {
  const std::vector<std::pair<double, double>> hallDecaysSec = {
      {250, 2.66}, {500, 2.45}, {1000, 2.21}, {2000, 1.88}, {4000, 1.38}, {8000, 0.86}};

  for (const auto& [frequencyHz, decaySec] : hallDecaysSec) {
    EXPECT_NEAR(60.0 / measureLossDbPerSec(frequencyHz, {.decaySec = 2.3F, .damping = 0.5F}),
                decaySec, 0.1 * decaySec);
  }
}

TEST(DampingFilter, AttenuatesBassAtItsSteepestSetting) {
  EXPECT_GT(measureLossDbPerSec(10.0, {.decaySec = 0.2F, .damping = 1.0F}, 0.6), 150.0);
}

TEST(DampingFilter, ReportsTheDecayTimeOfBass) {
  const double decaySec = 60.0 / measureLossDbPerSec(10.0, {.decaySec = 60.0F, .damping = 1.0F});

  EXPECT_NEAR(DampingFilter::computeBassDecaySec(60.0, 1.0), decaySec, 0.02 * decaySec);
}

TEST(DampingFilter, LosesNothingWhileFrozen) {
  EXPECT_NEAR(measureLossDbPerSec(8000.0, {.decaySec = 0.2F, .damping = 1.0F, .isFrozen = true}),
              0.0, 1e-4);
}

}  // namespace
}  // namespace braidlight::test
