#pragma once

#include <cstdint>

#include "plugin/plugin_instance.h"

namespace braidlight {

/// The value of `AUEventSampleTimeImmediate`, to which a host may add a frame offset.
inline constexpr std::int64_t kImmediateSampleTime = -(std::int64_t{1} << 32);

/// Returns an event's frame in a render call of `frameCount` frames from `renderSampleTime`. A time
/// that is inside the call neither as an absolute nor as an immediate time gives 0. Any thread.
int convertEventTimeToFrameOffset(std::int64_t eventSampleTime, double renderSampleTime,
                                  int frameCount);

/// One render call of the host, split at its events: call `renderUntilEvent` before passing each
/// event to the instance, then `renderRemainingFrames`. Render thread only.
class RenderCycle {
 public:
  RenderCycle(PluginInstance& instance, const RenderBuffers& buffers, double sampleTime,
              const Transport& transport);

  /// Renders nothing for an event that is earlier than the previous one.
  void renderUntilEvent(std::int64_t eventSampleTime);

  void renderRemainingFrames() { renderUntilFrame(buffers_.frameCount); }

 private:
  void renderUntilFrame(int endFrame);

  PluginInstance& instance_;
  RenderBuffers buffers_;
  double sampleTime_;
  int renderedFrameCount_ = 0;
};

}  // namespace braidlight
