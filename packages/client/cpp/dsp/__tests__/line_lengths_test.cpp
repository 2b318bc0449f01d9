#include "dsp/line_lengths.h"

#include <gtest/gtest.h>

#include <numeric>

namespace braidlight::test {
namespace {

bool areMutuallyPrime(const LineLengths& lengths) {
  for (int index = 0; index < kLineCount; ++index) {
    for (int otherIndex = 0; otherIndex < index; ++otherIndex) {
      if (std::gcd(lengths[index], lengths[otherIndex]) != 1) {
        return false;
      }
    }
  }
  return true;
}

TEST(LineLengths, AreMutuallyPrimeAtEverySizeAndSampleRate) {
  for (const double sampleRate : {8000, 22050, 44100, 48000, 192000}) {
    for (int percent = 0; percent <= 100; ++percent) {
      const float size = static_cast<float>(percent) / 100.0F;

      ASSERT_TRUE(areMutuallyPrime(computeLineLengths(size, sampleRate)))
          << "size " << size << ", sampleRate " << sampleRate;
    }
  }
}

TEST(LineLengths, GrowBy74PercentFromSize0ToSize1) {
  for (int lineIndex = 0; lineIndex < kLineCount; ++lineIndex) {
    const double shortestLength = computeLineLength(lineIndex, 0.0F, 48000);

    EXPECT_NEAR(computeLineLength(lineIndex, 1.0F, 48000) / shortestLength, 1.74, 0.02);
  }
}

}  // namespace
}  // namespace braidlight::test
