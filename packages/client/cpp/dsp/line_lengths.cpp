#include "dsp/line_lengths.h"

#include "dsp/room.h"

namespace braidlight {
namespace {

/// Lengths at `kHallSize`, in a roughly geometric series. Their sum, 1.5 s, is the number of
/// resonances per hertz. The first three, which are modulated, are not neighbours in the series.
constexpr std::array<float, kLineCount> kLengthsMs = {118.3F, 160.9F, 214.1F, 291.7F,
                                                      101.3F, 138.7F, 187.3F, 252.1F};

bool isOddNumberPrime(int oddNumber) {
  for (int divisor = 3; divisor * divisor <= oddNumber; divisor += 2) {
    if (oddNumber % divisor == 0) {
      return false;
    }
  }
  return true;
}

}  // namespace

int computeLineLength(int lineIndex, float size, double sampleRate) {
  const float lengthSec =
      kLengthsMs[lineIndex] / 1000.0F * computeDelayScale(size, kTailOctaveCount);
  int sampleCount = convertToSampleCount(lengthSec, sampleRate) | 1;
  while (!isOddNumberPrime(sampleCount)) {
    sampleCount += 2;
  }
  return sampleCount;
}

LineLengths computeLineLengths(float size, double sampleRate) {
  LineLengths lengths{};
  for (int lineIndex = 0; lineIndex < kLineCount; ++lineIndex) {
    lengths[lineIndex] = computeLineLength(lineIndex, size, sampleRate);
  }
  return lengths;
}

float computeMeanLengthSec(float size) {
  float totalMs = 0.0F;
  for (const float lengthMs : kLengthsMs) {
    totalMs += lengthMs;
  }
  return totalMs / 1000.0F / kLineCount * computeDelayScale(size, kTailOctaveCount);
}

}  // namespace braidlight
