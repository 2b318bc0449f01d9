#include "dsp/wet_path.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/reverb_signals.h"

namespace braidlight::test {
namespace {

Signal applyWetPath(WetPath& wetPath, const Signal& input,
                    const EffectParameters& parameters = {}) {
  return processSignal(
      input, [&](StereoBlock& block, double) { block = wetPath.process(block, parameters); });
}

TEST(WetPath, RespondsLikeANewInstanceAfterGoingIdle) {
  WetPath wetPath(kSampleRate, 0);
  const Signal firstResponse = applyWetPath(wetPath, createImpulse(4.0), {.decaySec = 0.2F});

  EXPECT_EQ(applyWetPath(wetPath, createImpulse(4.0), {.decaySec = 0.2F}), firstResponse);
}

TEST(WetPath, IgnoresASampleAbove30Dbfs) {
  WetPath wetPath(kSampleRate, 0);
  Signal input = createConstant(0.0, 0.2);
  input.left[10] = 33.0F;

  EXPECT_EQ(measurePeak(applyWetPath(wetPath, input).left), 0.0F);
}

TEST(WetPath, TreatsDenormalsAsZero) {
  const auto renderImpulseAfter = [](float firstSample) {
    WetPath wetPath(kSampleRate, 0);
    Signal input = createConstant(0.0, 0.1);
    input.left[0] = firstSample;
    input.left[63] = 1.0F;
    return applyWetPath(wetPath, input);
  };

  EXPECT_EQ(renderImpulseAfter(1e-38F), renderImpulseAfter(0.0F));
}

TEST(WetPath, KeepsAnInputOffsetOutOfTheGrains) {
  WetPath wetPath(kSampleRate, 0);

  const Signal output =
      applyWetPath(wetPath, createConstant(0.1, 1.5), {.decaySec = 0.2F, .grainAmount = 1.0F});

  EXPECT_LT(measurePeak(output.sliceLeft(1.0, 1.5)), 1e-4F);
}

TEST(WetPath, IsSilent20MsAfterClearTail) {
  WetPath wetPath(kSampleRate, 0);
  applyWetPath(wetPath, createNoise(0.5));

  wetPath.clearTail();

  EXPECT_EQ(measurePeak(applyWetPath(wetPath, createConstant(0.0, 1.0)).sliceLeft(0.02, 1.0)),
            0.0F);
}

TEST(WetPath, IgnoresClearTailWhileIdle) {
  WetPath newPath(kSampleRate, 0);
  WetPath clearedPath(kSampleRate, 0);

  clearedPath.clearTail();

  EXPECT_EQ(applyWetPath(clearedPath, createImpulse(0.2)),
            applyWetPath(newPath, createImpulse(0.2)));
}

TEST(WetPath, ClearsTheTailOfAHeldNoteWithoutAClick) {
  WetPath wetPath(kSampleRate, 0);
  const Signal note = createSine(220.0, 0.5);
  applyWetPath(wetPath, note);

  wetPath.clearTail();

  EXPECT_LT(measurePeakCurvature(applyWetPath(wetPath, note).left), 0.005F);
}

}  // namespace
}  // namespace braidlight::test
