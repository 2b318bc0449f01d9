#include "dsp/early_reflections.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/reverb_signals.h"

namespace braidlight::test {
namespace {

Signal reflectImpulse(double sampleRate, int latencyFrameCount, bool isLeftOnly = false) {
  EarlyReflections reflections(sampleRate, latencyFrameCount);
  StereoDelayLine history(reflections.getMaxAgeSampleCount());
  return processSignal(createImpulse(0.1, sampleRate), [&](StereoBlock& block, double) {
    if (isLeftOnly) {
      block.right = {};
    }
    writeBlock(block, history);
    reflections.process(history, {0.6F, 2.3F}, block);
  });
}

std::vector<double> findEchoTimesMs(const Signal& response) {
  std::vector<double> timesMs;
  for (std::size_t index = 0; index < response.left.size(); ++index) {
    if (response.left[index] != 0.0F) {
      timesMs.push_back(std::round(1000.0 * static_cast<double>(index) / response.sampleRate));
    }
  }
  return timesMs;
}

TEST(EarlyReflections, ArriveAtTheTimesOfTheHallAtAnySampleRate) {
  for (const double sampleRate : {22050, 48000, 192000}) {
    EXPECT_EQ(findEchoTimesMs(reflectImpulse(sampleRate, 0)),
              (std::vector<double>{16, 29, 35, 48, 50, 55, 61, 63}));
  }
}

TEST(EarlyReflections, ArriveEarlierByTheLatency) {
  EXPECT_EQ(findEchoTimesMs(reflectImpulse(48000, 96)).front(), 14);
}

TEST(EarlyReflections, Are4DbLouderOnTheSideOfTheSource) {
  const Signal response = reflectImpulse(48000, 0, true);

  EXPECT_NEAR(measureLevelDb(response.left) - measureLevelDb(response.right), 4.0, 0.1);
}

}  // namespace
}  // namespace braidlight::test
