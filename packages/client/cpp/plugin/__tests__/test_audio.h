#pragma once

#include <cstdint>
#include <vector>

#include "dsp/random_generator.h"
#include "plugin/render_buffers.h"

namespace braidlight {

inline constexpr double kTestSampleRate = 48000.0;

/// Stereo audio that an instance processes in place.
struct TestAudio {
  std::vector<float> left;
  std::vector<float> right;

  bool operator==(const TestAudio&) const = default;

  RenderBuffers getBuffers() {
    return {left.data(), right.data(), left.data(), right.data(), static_cast<int>(left.size())};
  }
};

inline TestAudio createNoise(int frameCount, float amplitude = 0.1F, std::uint64_t seed = 1) {
  RandomGenerator generator(seed);
  TestAudio audio{std::vector<float>(frameCount), std::vector<float>(frameCount)};
  for (int frameIndex = 0; frameIndex < frameCount; ++frameIndex) {
    audio.left[frameIndex] = amplitude * generator.generateBipolar();
    audio.right[frameIndex] = amplitude * generator.generateBipolar();
  }
  return audio;
}

}  // namespace braidlight
