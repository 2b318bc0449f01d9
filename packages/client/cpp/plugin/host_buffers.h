#pragma once

#include <array>
#include <vector>

#include "plugin/render_buffers.h"

namespace braidlight {

inline constexpr int kMaxChannelCount = 2;

struct ChannelLayout {
  int inputChannelCount = 0;
  int outputChannelCount = 0;

  bool operator==(const ChannelLayout&) const = default;
};

inline constexpr std::array<ChannelLayout, 3> kSupportedChannelLayouts{{{1, 1}, {1, 2}, {2, 2}}};

/// Any thread.
bool isSupportedChannelLayout(ChannelLayout layout);

/// One pointer per channel, null where the host gives no buffer.
using ChannelPointers = std::array<float*, kMaxChannelCount>;

/// The memory that an audio unit supplies to its host, and the choice between it and the host's.
class HostBuffers {
 public:
  /// `layout` must be supported. Not on the render thread.
  HostBuffers(ChannelLayout layout, int maxFrameCount);

  /// Any thread.
  [[nodiscard]] ChannelLayout getLayout() const { return layout_; }

  /// Any thread.
  [[nodiscard]] int getMaxFrameCount() const { return static_cast<int>(silence_.size()); }

  /// Returns the memory into which to pull the input. Render thread.
  ChannelPointers getInputStorage();

  /// Replaces each null input with silence, and each null output with owned memory. Pass null
  /// `inputs` after a failed or silent pull. `frameCount` is at most `getMaxFrameCount()`.
  /// Render thread.
  RenderBuffers selectBuffers(const ChannelPointers& inputs, const ChannelPointers& outputs,
                              int frameCount);

 private:
  ChannelLayout layout_;
  std::vector<float> silence_;
  std::array<std::vector<float>, kMaxChannelCount> inputStorage_;
  std::array<std::vector<float>, kMaxChannelCount> outputStorage_;
};

}  // namespace braidlight
