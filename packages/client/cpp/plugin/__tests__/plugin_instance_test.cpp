// What the addon cannot observe. cpp/__tests__ covers the rest of PluginInstance.

#include "plugin/plugin_instance.h"

#include <gtest/gtest.h>

#include <cfenv>
#include <limits>

#include "plugin/__tests__/test_addresses.h"
#include "plugin/__tests__/test_audio.h"

namespace braidlight {
namespace {

struct PluginInstanceTest : testing::Test {
  void renderNoise() {
    ASSERT_TRUE(instance.allocate(kTestSampleRate));
    instance.render(createNoise(9600).getBuffers());
  }

  PluginInstance instance;
};

TEST_F(PluginInstanceTest, ASynchronousEchoDoesNotUndoANewerWrite) {
  instance.setParameter(kSizeAddress, 0.25);

  instance.publishParameterEvents([&](const ParameterEvent& event) {
    instance.setParameter(kSizeAddress, 0.75);
    instance.setHostParameter(event.address, event.value);
  });

  EXPECT_EQ(instance.getParameter(kSizeAddress), 0.75F);
}

TEST_F(PluginInstanceTest, IgnoresAHostAddressWhoseLowBitsAreValid) {
  instance.setHostParameter((std::uint64_t{1} << 32U) + kSizeAddress, 1.0);

  EXPECT_NE(instance.getParameter(kSizeAddress), 1.0F);
}

TEST_F(PluginInstanceTest, ReadsZeroAtAnInvalidAddress) {
  EXPECT_EQ(instance.getParameter(kParameterCount), 0.0F);
}

TEST_F(PluginInstanceTest, FindsTheIndexOfALoadedFactoryPreset) {
  instance.loadFactoryPreset(11);

  EXPECT_EQ(findFactoryPresetIndex(instance.getLoadedPreset().value_or(LoadedPreset{})), 11);
}

TEST_F(PluginInstanceTest, FindsNoFactoryIndexForAUserPreset) {
  EXPECT_EQ(findFactoryPresetIndex({"user-id", "Woven Hall"}), std::nullopt);
}

TEST_F(PluginInstanceTest, WritesSilenceAfterDeallocation) {
  renderNoise();
  instance.deallocate();
  TestAudio audio = createNoise(16);

  instance.render(audio.getBuffers());

  EXPECT_TRUE(audio == createNoise(16, 0.0F));
}

TEST_F(PluginInstanceTest, ReportsNoWetLevelAfterDeallocation) {
  renderNoise();

  instance.deallocate();

  EXPECT_EQ(instance.getSnapshot().wetLevel, 0.0F);
}

TEST_F(PluginInstanceTest, LeavesDenormalsEnabledForTheCaller) {
  renderNoise();

  const volatile float smallestNormal = std::numeric_limits<float>::min();
  const volatile float denormal = smallestNormal / 2.0F;
  EXPECT_EQ(denormal * 2.0F, std::numeric_limits<float>::min());
}

TEST_F(PluginInstanceTest, KeepsTheRoundingModeOfTheCaller) {
  std::fesetround(FE_UPWARD);

  renderNoise();

  const volatile float tinyTerm = 1e-20F;
  const volatile float sum = 1.0F + tinyTerm;
  std::fesetround(FE_TONEAREST);
  EXPECT_GT(sum, 1.0F);
}

}  // namespace
}  // namespace braidlight
