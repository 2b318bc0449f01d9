#include "dsp/effect_processor.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/reverb_signals.h"

namespace braidlight::test {
namespace {

Signal applyEffect(EffectProcessor& processor, const Signal& input,
                   const EffectParameters& parameters) {
  return processSignal(input, [&](StereoBlock& block, double) {
    processor.setParameters(parameters);
    processor.process(block.left.data(), block.right.data(), block.left.data(), block.right.data(),
                      kBlockFrameCount);
  });
}

/// Plays noise, bypasses the effect for 0.1 s, and returns the level of the tail that follows.
float measurePeakAfterBypass(bool isFrozen) {
  EffectProcessor processor(kSampleRate);
  const Signal silence = createConstant(0.0, 0.1);
  applyEffect(processor, createNoise(0.5), {});
  applyEffect(processor, silence, {.isFrozen = isFrozen, .isBypassed = true});
  return measurePeak(applyEffect(processor, silence, {.isFrozen = isFrozen}).left);
}

TEST(EffectProcessor, PassesTheDrySignalAtMinus3DbWithNoDelayAtHalfMix) {
  EffectProcessor processor(kSampleRate);

  EXPECT_NEAR(applyEffect(processor, createImpulse(0.01), {.mix = 0.5F}).left[0], 0.7071, 1e-4);
}

TEST(EffectProcessor, StartsTheReverb6MsAfterThePreDelayAtAnySampleRate) {
  for (const double sampleRate : {22050, 48000, 192000}) {
    EffectProcessor processor(sampleRate);

    const std::vector<float> response =
        applyEffect(processor, createImpulse(0.2, sampleRate), {.mix = 1.0F, .predelayMs = 100.0F})
            .left;

    const auto onset =
        std::find_if(response.begin(), response.end(), [](float sample) { return sample != 0.0F; });
    EXPECT_NEAR(static_cast<double>(onset - response.begin()) / sampleRate, 0.106, 1e-4);
  }
}

TEST(EffectProcessor, DropsTheTailWhenBypassed) { EXPECT_EQ(measurePeakAfterBypass(false), 0.0F); }

TEST(EffectProcessor, KeepsAFrozenTailWhenBypassed) {
  EXPECT_GT(measurePeakAfterBypass(true), 0.1F);
}

}  // namespace
}  // namespace braidlight::test
