#include "dsp/tap_bank.h"

#include <gtest/gtest.h>

#include <algorithm>

#include "dsp/__tests__/test_signals.h"

namespace braidlight::test {
namespace {

constexpr TapDefinitions kTaps = {{{0, 10, 1},
                                   {0, 20, 1},
                                   {0, 30, 1},
                                   {0, 40, 1},
                                   {0, 50, 1},
                                   {0, 60, 1},
                                   {0, 70, 1},
                                   {0, 110, 1}}};

/// Reads a line in which each sample holds its own frame index.
class TapBankTest : public testing::Test {
 protected:
  WeightedSpans readTaps(const Room& room, int blockCount = 200) {
    WeightedSpans output{};
    for (int blockIndex = 0; blockIndex < blockCount; ++blockIndex) {
      blockStartFrame_ += kBlockFrameCount;
      std::iota(line_.getWriteBlock(0), line_.getWriteBlock(0) + kBlockFrameCount,
                blockStartFrame_);
      line_.commitBlock();
      taps_.setRoom(room);
      output = taps_.read(line_);
    }
    return output;
  }

  std::vector<float> measureDelaysMs(const Room& room, int blockCount = 200) {
    std::vector<float> delaysMs;
    for (const float* span : readTaps(room, blockCount).spans) {
      delaysMs.push_back(std::round((blockStartFrame_ + 63.0F - span[63]) / 48.0F));
    }
    return delaysMs;
  }

 private:
  TapBank taps_{kSampleRate, {2.5F, kTaps}, 0.5F};
  DelayLine<1> line_{taps_.getMaxAgeSampleCount()};
  float blockStartFrame_ = 0.0F;
};

TEST_F(TapBankTest, ScalesEveryDelayToANewSize) {
  readTaps({0.6F, 2.0F});

  EXPECT_EQ(measureDelaysMs({1.0F, 2.0F}),
            (std::vector<float>{20, 40, 60, 80, 100, 120, 140, 220}));
}

TEST_F(TapBankTest, MovesOneTapEvery20Ms) {
  readTaps({0.6F, 2.0F});

  const std::vector<float> delaysMs = measureDelaysMs({1.0F, 2.0F}, 30);

  EXPECT_EQ(std::pair(delaysMs[0], delaysMs[2]), std::pair(20.0F, 30.0F));
}

TEST_F(TapBankTest, Attenuates60DbPerDecayTime) {
  const WeightedSpans taps = readTaps({0.6F, 0.2F});

  EXPECT_NEAR(20.0 * std::log10(taps.gains[7] / taps.gains[0]), -30.0, 0.01);
}

TEST_F(TapBankTest, KeepsItsTotalPowerAtAnyDecay) {
  for (const float decaySec : {0.2F, 60.0F}) {
    const WeightedSpans taps = readTaps({0.6F, decaySec});

    EXPECT_NEAR(computeDotProduct(taps.gains, taps.gains), 0.25, 1e-5);
  }
}

}  // namespace
}  // namespace braidlight::test
