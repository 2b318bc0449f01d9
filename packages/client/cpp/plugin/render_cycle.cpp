#include "plugin/render_cycle.h"

#include <cmath>

namespace braidlight {

int convertEventTimeToFrameOffset(std::int64_t eventSampleTime, double renderSampleTime,
                                  int frameCount) {
  for (const double originSampleTime :
       {std::floor(renderSampleTime), static_cast<double>(kImmediateSampleTime)}) {
    const double frameOffset = static_cast<double>(eventSampleTime) - originSampleTime;
    if (frameOffset >= 0.0 && frameOffset < frameCount) {
      return static_cast<int>(frameOffset);
    }
  }
  return 0;
}

RenderCycle::RenderCycle(PluginInstance& instance, const RenderBuffers& buffers, double sampleTime,
                         const Transport& transport)
    : instance_(instance), buffers_(buffers), sampleTime_(sampleTime) {
  instance_.setTransport(transport);
}

void RenderCycle::renderUntilEvent(std::int64_t eventSampleTime) {
  renderUntilFrame(
      convertEventTimeToFrameOffset(eventSampleTime, sampleTime_, buffers_.frameCount));
}

void RenderCycle::renderUntilFrame(int endFrame) {
  if (endFrame > renderedFrameCount_) {
    instance_.render(buffers_.getSlice(renderedFrameCount_, endFrame));
    renderedFrameCount_ = endFrame;
  }
}

}  // namespace braidlight
