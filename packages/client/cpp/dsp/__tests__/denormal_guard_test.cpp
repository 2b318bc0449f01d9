#include "dsp/denormal_guard.h"

#include <gtest/gtest.h>

#include <limits>

namespace braidlight::test {
namespace {

bool isUnderflowFlushed() {
  const volatile float smallestNormal = std::numeric_limits<float>::min();
  const volatile float half = smallestNormal * 0.5F;
  return half == 0.0F;
}

TEST(DenormalGuard, FlushesDenormalsInItsScope) {
  const DenormalGuard guard;

  EXPECT_TRUE(isUnderflowFlushed());
}

TEST(DenormalGuard, RestoresGradualUnderflow) {
  {
    const DenormalGuard guard;
  }

  EXPECT_FALSE(isUnderflowFlushed());
}

TEST(DenormalGuard, KeepsTheFlushModeOfItsCaller) {
  const DenormalGuard outerGuard;

  {
    const DenormalGuard innerGuard;
  }

  EXPECT_TRUE(isUnderflowFlushed());
}

}  // namespace
}  // namespace braidlight::test
