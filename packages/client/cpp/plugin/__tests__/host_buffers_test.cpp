#include "plugin/host_buffers.h"

#include <gtest/gtest.h>

#include <algorithm>

namespace braidlight {
namespace {

TEST(ChannelLayout, SupportsMonoAndStereoWithNoDownmix) {
  std::vector<ChannelLayout> layouts;
  for (int inputCount = 0; inputCount <= 6; ++inputCount) {
    for (int outputCount = 0; outputCount <= 6; ++outputCount) {
      if (isSupportedChannelLayout({inputCount, outputCount})) {
        layouts.push_back({inputCount, outputCount});
      }
    }
  }

  EXPECT_EQ(layouts, (std::vector<ChannelLayout>{{1, 1}, {1, 2}, {2, 2}}));
}

struct HostBuffersTest : testing::Test {
  static constexpr int kFrameCount = 8;

  std::array<float, kFrameCount> left{};
  std::array<float, kFrameCount> right{};
  ChannelPointers hostPointers{left.data(), right.data()};
  HostBuffers stereoBuffers{{2, 2}, kFrameCount};
  HostBuffers monoBuffers{{1, 1}, kFrameCount};
};

TEST_F(HostBuffersTest, ReadsTheInputsOfTheHost) {
  const RenderBuffers buffers = stereoBuffers.selectBuffers(hostPointers, {}, kFrameCount);

  EXPECT_EQ(buffers.inputLeft, left.data());
  EXPECT_EQ(buffers.inputRight, right.data());
}

TEST_F(HostBuffersTest, WritesToTheOutputsOfTheHost) {
  const RenderBuffers buffers = stereoBuffers.selectBuffers({}, hostPointers, kFrameCount);

  EXPECT_EQ((ChannelPointers{buffers.outputLeft, buffers.outputRight}), hostPointers);
}

TEST_F(HostBuffersTest, SuppliesASeparateBufferForEachNullOutput) {
  const RenderBuffers buffers = stereoBuffers.selectBuffers(hostPointers, {}, kFrameCount);

  std::fill_n(buffers.outputLeft, kFrameCount, 1.0F);
  std::fill_n(buffers.outputRight, kFrameCount, 2.0F);

  EXPECT_EQ(std::count(buffers.outputLeft, buffers.outputLeft + kFrameCount, 1.0F), kFrameCount);
}

TEST_F(HostBuffersTest, ReadsSilenceAfterAFailedPullThatLeftSamplesBehind) {
  std::fill_n(stereoBuffers.getInputStorage()[0], kFrameCount, 1.0F);

  const RenderBuffers buffers = stereoBuffers.selectBuffers({}, hostPointers, kFrameCount);

  EXPECT_EQ(std::count(buffers.inputLeft, buffers.inputLeft + kFrameCount, 0.0F), kFrameCount);
}

TEST_F(HostBuffersTest, ReadsAMonoInputOnBothChannels) {
  EXPECT_EQ(monoBuffers.selectBuffers({left.data()}, {}, kFrameCount).inputRight, left.data());
}

TEST_F(HostBuffersTest, HasNoRightChannelForAMonoOutput) {
  EXPECT_EQ(monoBuffers.selectBuffers({}, {}, kFrameCount).outputRight, nullptr);
}

}  // namespace
}  // namespace braidlight
