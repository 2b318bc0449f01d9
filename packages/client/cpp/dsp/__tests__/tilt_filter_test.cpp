#include "dsp/tilt_filter.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/test_signals.h"

namespace braidlight::test {
namespace {

double measureGainDb(double frequencyHz, float tilt, double sampleRate = kSampleRate) {
  TiltFilter filter(sampleRate);
  const Signal output =
      processSignal(createSine(frequencyHz, 0.3, sampleRate),
                    [&](StereoBlock& block, double) { filter.process(block, tilt); });
  return measureLevelDb(output.sliceLeft(0.1, 0.3));
}

TEST(TiltFilterTest, IsFlatAtTiltZero) {
  for (const double frequencyHz : {50.0, 630.0, 15000.0}) {
    EXPECT_NEAR(measureGainDb(frequencyHz, 0.0F), 0.0, 0.01) << frequencyHz;
  }
}

TEST(TiltFilterTest, RaisesTrebleAtPositiveTilt) {
  EXPECT_GT(measureGainDb(4000.0, 1.0F) - measureGainDb(250.0, 1.0F), 7.5);
}

TEST(TiltFilterTest, LowersTrebleAtNegativeTilt) {
  EXPECT_LT(measureGainDb(4000.0, -1.0F) - measureGainDb(250.0, -1.0F), -7.5);
}

TEST(TiltFilterTest, HasUnitGainAtPivotAtEverySampleRate) {
  for (const double sampleRate : {22050.0, 48000.0, 192000.0}) {
    EXPECT_NEAR(measureGainDb(630.0, 1.0F, sampleRate), 0.0, 0.05) << sampleRate;
  }
}

}  // namespace
}  // namespace braidlight::test
