#include "dsp/diffuser.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/reverb_signals.h"

namespace braidlight::test {
namespace {

/// Returns the eight output signals, interleaved by block, for an impulse on the left.
std::vector<float> diffuseImpulse() {
  Diffuser diffuser(kSampleRate, 0);
  StereoDelayLine history(diffuser.getMaxAgeSampleCount());
  std::vector<float> samples;
  processSignal(createImpulse(0.2), [&](StereoBlock& block, double) {
    block.right = {};
    writeBlock(block, history);
    const WeightedSpans output = diffuser.process(history, {0.6F, 60.0F});
    for (int lineIndex = 0; lineIndex < kLineCount; ++lineIndex) {
      for (const float sample : std::span(output.spans[lineIndex], kBlockFrameCount)) {
        samples.push_back(output.gains[lineIndex] * sample);
      }
    }
  });
  return samples;
}

TEST(Diffuser, KeepsTheMeanEnergyOfTheTwoChannels) {
  const std::vector<float> samples = diffuseImpulse();

  EXPECT_NEAR(computeDotProduct(samples, samples), 0.5, 0.005);
}

TEST(Diffuser, LeavesNoEchoAboveATenthOfTheImpulse) {
  EXPECT_LT(measurePeak(diffuseImpulse()), 0.1F);
}

}  // namespace
}  // namespace braidlight::test
