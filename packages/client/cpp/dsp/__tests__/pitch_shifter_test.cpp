#include "dsp/pitch_shifter.h"

#include <gtest/gtest.h>

#include <cmath>

#include "dsp/__tests__/test_signals.h"

namespace braidlight::test {
namespace {

Signal shiftPitch(const Signal& input, int semitones) {
  PitchShifter shifter(input.sampleRate);
  return processSignal(input, [&](StereoBlock& block, double) {
    shifter.write(block);
    shifter.render(semitones, block);
  });
}

// A tone measures its full level only if its phase is continuous across every splice.
TEST(PitchShifterTest, KeepsPhaseContinuousAtEveryInterval) {
  const Signal input = createSine(233.0, 1.5);
  for (int semitones = -12; semitones <= 12; ++semitones) {
    const Signal output = shiftPitch(input, semitones);

    const double expectedHz = 233.0 * std::exp2(semitones / 12.0);
    EXPECT_NEAR(measureToneLevelDb(output.sliceLeft(0.2, 1.5), expectedHz), 0.0, 0.1) << semitones;
  }
}

TEST(PitchShifterTest, KeepsPhaseContinuousAtEverySampleRate) {
  for (const double sampleRate : {22050.0, 44100.0, 64000.0, 96000.0, 192000.0}) {
    const Signal output = shiftPitch(createSine(110.0, 0.7, sampleRate), 12);

    EXPECT_NEAR(measureToneLevelDb(output.sliceLeft(0.2, 0.7), 220.0, sampleRate), 0.0, 0.1)
        << sampleRate;
  }
}

TEST(PitchShifterTest, AlignsSplicesOfAntiPhaseInput) {
  Signal input = createSine(233.0, 1.2);
  for (float& sample : input.right) {
    sample = -sample;
  }

  const Signal output = shiftPitch(input, 12);

  EXPECT_NEAR(measureToneLevelDb(output.sliceLeft(0.2, 1.2), 466.0), 0.0, 0.1);
}

TEST(PitchShifterTest, AttenuatesInputThatWouldAliasBelow20Kilohertz) {
  for (const double frequencyHz : {14000.0, 14500.0, 17000.0, 20000.0, 23000.0}) {
    const Signal output = shiftPitch(createSine(frequencyHz, 0.5), 12);

    EXPECT_LT(measureLevelDb(output.sliceLeft(0.2, 0.5)), -60.0) << frequencyHz;
  }
}

TEST(PitchShifterTest, CopiesInputWithNoDelayAtIntervalZero) {
  const Signal input = createNoise(0.1);

  EXPECT_EQ(shiftPitch(input, 0), input);
}

}  // namespace
}  // namespace braidlight::test
