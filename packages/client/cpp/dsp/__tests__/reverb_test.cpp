#include "dsp/reverb.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/reverb_signals.h"

namespace braidlight::test {
namespace {

Signal applyReverb(const Signal& input, EffectParameters parameters, double freezeSec = 100.0) {
  Reverb reverb(input.sampleRate, 0);
  return processSignal(input, [&](StereoBlock& block, double timeSec) {
    parameters.isFrozen = timeSec >= freezeSec;
    reverb.process(StereoBlock(block), parameters, block);
  });
}

TEST(Reverb, HasAnEvenEnvelopeFromTheFirstPassIntoTheFeedback) {
  const Signal response = applyReverb(createImpulse(1.0), {.decaySec = 60.0F});

  const double meanLevelDb = measureLevelDb(response.sliceLeft(0.08, 1.0));
  for (int startMs = 80; startMs < 960; startMs += 40) {
    EXPECT_NEAR(measureLevelDb(response.sliceLeft(startMs / 1000.0, (startMs + 40) / 1000.0)),
                meanLevelDb, 2.0)
        << "startMs " << startMs;
  }
}

TEST(Reverb, HasNoGapInItsEnvelopeAtTheLargestSize) {
  const Signal response = applyReverb(
      createImpulse(0.5), {.size = 1.0F, .baseSize = 1.0F, .decaySec = 60.0F, .damping = 0.0F});

  const double meanLevelDb = measureLevelDb(response.sliceLeft(0.15, 0.5));
  for (int startMs = 20; startMs < 490; startMs += 5) {
    EXPECT_GT(measureLevelDb(response.sliceLeft(startMs / 1000.0, (startMs + 10) / 1000.0)),
              meanLevelDb - 2.5)
        << "startMs " << startMs;
  }
}

TEST(Reverb, MovesItsReflectionsWithTheModulatedSize) {
  const Signal response = applyReverb(createImpulse(0.2), {.size = 1.0F, .damping = 0.0F});

  // Size 1 moves the reflection at 61 ms to 122 ms.
  EXPECT_GT(measurePeak(response.sliceLeft(0.121, 0.123)),
            3.0F * measurePeak(response.sliceLeft(0.13, 0.15)));
}

TEST(Reverb, RespondsLikeAnInstanceCreatedAtTheNewSizeAfterASizeChange) {
  const auto renderDelayedImpulse = [](float initialSize) {
    Reverb reverb(kSampleRate, 0);
    Signal input = createConstant(0.0, 2.0);
    input.left[48000] = 1.0F;
    return processSignal(input, [&](StereoBlock& block, double timeSec) {
      const float size = timeSec < 0.1 ? initialSize : 1.0F;
      reverb.process(StereoBlock(block), {.size = size, .baseSize = size}, block);
    });
  };

  EXPECT_EQ(renderDelayedImpulse(0.0F), renderDelayedImpulse(1.0F));
}

TEST(Reverb, HoldsItsLevelWhileFrozen) {
  const Signal output = applyReverb(createNoise(0.5, 5.5), {.damping = 0.0F}, 0.5);

  EXPECT_NEAR(measureLevelDb(output.sliceLeft(5.0, 6.0)),
              measureLevelDb(output.sliceLeft(1.0, 2.0)), 0.2);
}

TEST(Reverb, DecaysWhileSizeAlternatesBetweenItsExtremes) {
  Reverb reverb(kSampleRate, 0);

  const Signal output =
      processSignal(createNoise(1.0, 19.0), [&](StereoBlock& block, double timeSec) {
        const float size = std::fmod(timeSec, 0.5) < 0.25 ? 1.0F : 0.0F;
        reverb.process(StereoBlock(block),
                       {.size = size, .baseSize = size, .decaySec = 60.0F, .damping = 0.0F}, block);
      });

  // Decay 60 s is 1 dB per second.
  EXPECT_LT(measureLevelDb(output.sliceLeft(18.0, 20.0)),
            measureLevelDb(output.sliceLeft(8.0, 10.0)) - 10.0);
}

TEST(Reverb, DoesNotAccumulateAnOffsetAtTheLongestDecay) {
  const Signal output = applyReverb(createConstant(1.0, 10.0), {.decaySec = 60.0F});

  const std::span<const float> lastSeconds = output.sliceLeft(8.0, 10.0);
  EXPECT_NEAR(std::reduce(lastSeconds.begin(), lastSeconds.end(), 0.0) / 96000.0, 0.0, 0.5);
}

}  // namespace
}  // namespace braidlight::test
