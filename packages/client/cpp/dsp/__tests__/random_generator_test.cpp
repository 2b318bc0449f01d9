#include "dsp/random_generator.h"

#include <gtest/gtest.h>

#include <algorithm>
#include <vector>

namespace braidlight::test {
namespace {

std::vector<float> generateValues(RandomGenerator& random) {
  std::vector<float> values(10000);
  std::generate(values.begin(), values.end(), [&] { return random.generateBipolar(); });
  return values;
}

TEST(RandomGenerator, RepeatsItsSequenceAfterAReset) {
  RandomGenerator random(7);
  const std::vector<float> firstValues = generateValues(random);

  random.reset();

  EXPECT_EQ(generateValues(random), firstValues);
}

TEST(RandomGenerator, IsUniformFromMinusOneToOne) {
  RandomGenerator random(7);

  std::vector<float> values = generateValues(random);

  std::sort(values.begin(), values.end());
  for (const int index : {0, 2500, 5000, 7500, 9999}) {
    EXPECT_NEAR(values[index], index / 5000.0 - 1.0, 0.03);
  }
}

}  // namespace
}  // namespace braidlight::test
