#include "plugin/render_cycle.h"

#include <gtest/gtest.h>

#include <limits>

#include "plugin/__tests__/test_addresses.h"
#include "plugin/__tests__/test_audio.h"

namespace braidlight {
namespace {

TEST(EventTime, AnAbsoluteTimeIsRelativeToTheRenderCall) {
  EXPECT_EQ(convertEventTimeToFrameOffset(1100, 1000.0, 128), 100);
}

TEST(EventTime, AnImmediateTimeKeepsItsOffset) {
  const auto eventSampleTime = static_cast<std::int64_t>(0xFFFFFFFF00000020);

  EXPECT_EQ(convertEventTimeToFrameOffset(eventSampleTime, 1000.0, 128), 32);
}

TEST(EventTime, ALateEventIsAtTheFirstFrame) {
  EXPECT_EQ(convertEventTimeToFrameOffset(999, 1000.0, 128), 0);
}

TEST(EventTime, AnEventPastTheLastFrameIsAtTheFirstFrame) {
  EXPECT_EQ(convertEventTimeToFrameOffset(1128, 1000.0, 128), 0);
}

TEST(EventTime, TheRenderTimeMayBeNegative) {
  EXPECT_EQ(convertEventTimeToFrameOffset(-500, -512.0, 128), 12);
}

TEST(EventTime, ANonFiniteRenderTimeGivesTheFirstFrame) {
  EXPECT_EQ(convertEventTimeToFrameOffset(5, std::numeric_limits<double>::quiet_NaN(), 128), 0);
}

struct RenderCycleTest : testing::Test {
  static constexpr int kFrameCount = 1024;

  void SetUp() override {
    ASSERT_TRUE(instance.allocate(kTestSampleRate));
    ASSERT_TRUE(referenceInstance.allocate(kTestSampleRate));
  }

  PluginInstance instance;
  PluginInstance referenceInstance;
  TestAudio audio = createNoise(kFrameCount);
  TestAudio expectedAudio = audio;
};

TEST_F(RenderCycleTest, AppliesAnEventAtItsFrame) {
  referenceInstance.render(expectedAudio.getBuffers().getSlice(0, 300));
  referenceInstance.setHostParameter(kMixAddress, 1.0);
  referenceInstance.render(expectedAudio.getBuffers().getSlice(300, kFrameCount));

  RenderCycle cycle(instance, audio.getBuffers(), 5000.0, {});
  cycle.renderUntilEvent(5300);
  instance.setHostParameter(kMixAddress, 1.0);
  cycle.renderRemainingFrames();

  EXPECT_TRUE(audio == expectedAudio);
}

TEST_F(RenderCycleTest, RendersEachFrameOnceWhenEventsAreOutOfOrder) {
  referenceInstance.render(expectedAudio.getBuffers());

  RenderCycle cycle(instance, audio.getBuffers(), 0.0, {});
  cycle.renderUntilEvent(700);
  cycle.renderUntilEvent(200);
  cycle.renderRemainingFrames();

  EXPECT_TRUE(audio == expectedAudio);
}

TEST_F(RenderCycleTest, PassesTheTransportToTheInstance) {
  const RenderCycle cycle(instance, audio.getBuffers(), 0.0, {.tempoBpm = 90.0});

  EXPECT_TRUE(instance.getSnapshot().hasHostTempo);
}

}  // namespace
}  // namespace braidlight
