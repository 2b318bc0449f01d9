#include "dsp/dc_blocker.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/test_signals.h"

namespace braidlight::test {
namespace {

Signal removeOffset(const Signal& input) {
  DcBlocker blocker(input.sampleRate);
  return processSignal(input, [&](StereoBlock& block, double) {
    blocker.process({block.left.data(), block.right.data()}, block);
  });
}

TEST(DcBlocker, AttenuatesAnOffsetBy60DbAtAnySampleRate) {
  for (const double sampleRate : {22050, 48000, 192000}) {
    const Signal input = createConstant(1.0, 0.7, sampleRate);

    EXPECT_LT(measurePeak(removeOffset(input).sliceLeft(0.6, 0.69)), 0.001F);
  }
}

TEST(DcBlocker, KeepsTheLevelAt20Hz) {
  EXPECT_NEAR(measureLevelDb(removeOffset(createSine(20.0, 1.0)).sliceLeft(0.5, 1.0)), 0.0, 0.2);
}

TEST(DcBlocker, KeepsTheBlockRateAliasOf1KHzBelowMinus85Db) {
  const Signal output = removeOffset(createSine(1000.0, 1.0));

  // There are 750 blocks per second.
  EXPECT_LT(measureToneLevelDb(output.sliceLeft(0.5, 1.0), 250.0), -85.0);
}

}  // namespace
}  // namespace braidlight::test
