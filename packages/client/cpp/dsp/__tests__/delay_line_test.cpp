#include "dsp/delay_line.h"

#include <gtest/gtest.h>

#include <numeric>
#include <vector>

namespace braidlight::test {
namespace {

/// Writes the sequence 1, 2, 3... to the left channel.
void writeSequence(StereoDelayLine& line, int blockCount) {
  for (int blockIndex = 0; blockIndex < blockCount; ++blockIndex) {
    float* block = line.getWriteBlock(kLeftChannel);
    std::iota(block, block + 64, static_cast<float>(64 * blockIndex + 1));
    line.commitBlock();
  }
}

std::vector<float> readSpan(const StereoDelayLine& line, int age, int channelIndex = kLeftChannel) {
  const float* span = line.read(age, channelIndex);
  return {span, span + 100};
}

/// Returns the 100 values of the sequence from `firstValue`, with zeros before its start.
std::vector<float> createExpectedSpan(int firstValue) {
  std::vector<float> span(100);
  for (float& sample : span) {
    sample = static_cast<float>(std::max(firstValue++, 0));
  }
  return span;
}

TEST(DelayLine, ReadsContiguousSpansAcrossTheWrap) {
  StereoDelayLine line(300, 100);
  writeSequence(line, 15);

  for (int age = 100; age <= 300; ++age) {
    ASSERT_EQ(readSpan(line, age), createExpectedSpan(961 - age)) << "age " << age;
  }
}

TEST(DelayLine, ReadsZerosFromBeforeAReset) {
  StereoDelayLine line(1000, 100);
  writeSequence(line, 40);

  line.reset();
  writeSequence(line, 2);

  for (int age = 100; age <= 1000; ++age) {
    ASSERT_EQ(readSpan(line, age), createExpectedSpan(129 - age)) << "age " << age;
  }
}

TEST(DelayLine, KeepsChannelsSeparate) {
  StereoDelayLine line(300, 100);

  writeSequence(line, 15);

  EXPECT_EQ(readSpan(line, 200, kRightChannel), std::vector<float>(100, 0.0F));
}

}  // namespace
}  // namespace braidlight::test
