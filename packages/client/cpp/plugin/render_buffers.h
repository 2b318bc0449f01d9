#pragma once

namespace braidlight {

/// The channel pointers of one render call. An output may alias an input. Mono input passes one
/// pointer twice; a null `outputRight` selects mono output.
struct RenderBuffers {
  const float* inputLeft = nullptr;
  const float* inputRight = nullptr;
  float* outputLeft = nullptr;
  float* outputRight = nullptr;
  int frameCount = 0;

  /// Returns the frames from `startFrame` up to, but not including, `endFrame`. Any thread.
  [[nodiscard]] RenderBuffers getSlice(int startFrame, int endFrame) const {
    return {inputLeft + startFrame, inputRight + startFrame, outputLeft + startFrame,
            outputRight == nullptr ? nullptr : outputRight + startFrame, endFrame - startFrame};
  }
};

}  // namespace braidlight
