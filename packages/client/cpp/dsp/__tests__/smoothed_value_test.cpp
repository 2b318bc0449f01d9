#include "dsp/smoothed_value.h"

#include <gtest/gtest.h>

namespace braidlight::test {
namespace {

int countRampBlocks(SmoothedValue& value) {
  int blockCount = 0;
  for (; value.isRamping(); ++blockCount) {
    value.advanceBlock();
  }
  return blockCount;
}

TEST(SmoothedValue, AppliesTheFirstTargetAtOnce) {
  SmoothedValue value(48000);

  value.setTarget(0.7F);

  EXPECT_TRUE(value.isSettledAt(0.7F));
}

TEST(SmoothedValue, AppliesTheFirstTargetAfterAResetAtOnce) {
  SmoothedValue value(48000);
  value.startFadeIn();

  value.reset();
  value.setTarget(0.7F);

  EXPECT_TRUE(value.isSettledAt(0.7F));
}

TEST(SmoothedValue, RampsFor20MsAtAnySampleRate) {
  for (const double sampleRate : {48000.0, 96000.0, 192000.0}) {
    SmoothedValue value(sampleRate);
    value.startFadeIn();

    EXPECT_DOUBLE_EQ(countRampBlocks(value) * 64 / sampleRate, 0.02);
  }
}

TEST(SmoothedValue, EndsExactlyOnTheTarget) {
  SmoothedValue value(48000);
  value.setValue(0.7F);

  value.setTarget(0.0F);
  countRampBlocks(value);

  EXPECT_EQ(value.getValue(), 0.0F);
}

TEST(SmoothedValue, StartsANewRampFromTheCurrentValue) {
  SmoothedValue value(48000);
  value.startFadeIn();
  value.advanceBlock();

  value.setTarget(-1.0F);

  EXPECT_FLOAT_EQ(value.advanceBlock().start, 1.0F / 15.0F);
}

}  // namespace
}  // namespace braidlight::test
