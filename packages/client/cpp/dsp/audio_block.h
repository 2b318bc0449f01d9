#pragma once

#include <array>

namespace braidlight {

/// The wet path always processes this many frames at a time, whatever the host's block size.
inline constexpr int kBlockFrameCount = 64;

using MonoBlock = std::array<float, kBlockFrameCount>;

struct alignas(16) StereoBlock {
  MonoBlock left;
  MonoBlock right;
};

inline constexpr StereoBlock kSilentBlock{};

}  // namespace braidlight
