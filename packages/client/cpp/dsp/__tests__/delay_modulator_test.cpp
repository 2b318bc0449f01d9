#include "dsp/delay_modulator.h"

#include <gtest/gtest.h>

#include "dsp/__tests__/test_signals.h"

namespace braidlight::test {
namespace {

/// Passes `input` through one modulated line, which freezes at `freezeSec`.
Signal applyModulatedDelay(const Signal& input, double freezeSec = 100.0) {
  constexpr int kLengthSampleCount = 480;
  DelayModulator modulator(kSampleRate);
  DelayLineBank lines(kLengthSampleCount + modulator.getMaxOffsetSampleCount(),
                      DelayModulator::kReadSampleCount);
  return processSignal(input, [&](StereoBlock& block, double timeSec) {
    const MonoBlock lineInput = block.left;
    modulator.advanceBlock(timeSec >= freezeSec);
    modulator.read(lines, 2, kLengthSampleCount, block.left);
    std::copy(lineInput.begin(), lineInput.end(), lines.getWriteBlock(2));
    lines.commitBlock();
  });
}

TEST(DelayModulator, DetunesARisingSweepBy169HundredthsOfACent) {
  const Signal output = applyModulatedDelay(createSine(4000.0, 0.8));

  EXPECT_NEAR(measureToneLevelDb(output.sliceLeft(0.1, 0.8), 4000.0 * std::exp2(-1.69 / 1200.0)),
              0.0, 0.05);
}

TEST(DelayModulator, SweepsAWholeCycleWithoutAClick) {
  const Signal output = applyModulatedDelay(createSine(220.0, 4.0));

  // The sine's own curvature is 0.00117.
  EXPECT_LT(measurePeakCurvature(output.sliceLeft(0.1, 4.0)), 0.0013F);
}

TEST(DelayModulator, LosesNoTrebleWhileFrozen) {
  const Signal output = applyModulatedDelay(createSine(18000.0, 0.3), 0.04);

  EXPECT_NEAR(measureLevelDb(output.sliceLeft(0.1, 0.3)), 0.0, 1e-5);
}

}  // namespace
}  // namespace braidlight::test
