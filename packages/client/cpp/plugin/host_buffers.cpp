#include "plugin/host_buffers.h"

#include <algorithm>

namespace braidlight {

bool isSupportedChannelLayout(ChannelLayout layout) {
  return std::find(kSupportedChannelLayouts.begin(), kSupportedChannelLayouts.end(), layout) !=
         kSupportedChannelLayouts.end();
}

HostBuffers::HostBuffers(ChannelLayout layout, int maxFrameCount)
    : layout_(layout),
      silence_(maxFrameCount),
      inputStorage_{silence_, silence_},
      outputStorage_{silence_, silence_} {}

ChannelPointers HostBuffers::getInputStorage() {
  return {inputStorage_[0].data(), inputStorage_[1].data()};
}

RenderBuffers HostBuffers::selectBuffers(const ChannelPointers& inputs,
                                         const ChannelPointers& outputs, int frameCount) {
  const auto selectInput = [&](int channel) {
    return inputs[channel] == nullptr ? silence_.data() : inputs[channel];
  };
  const auto selectOutput = [&](int channel) {
    return outputs[channel] == nullptr ? outputStorage_[channel].data() : outputs[channel];
  };
  return {
      .inputLeft = selectInput(0),
      .inputRight = selectInput(layout_.inputChannelCount - 1),
      .outputLeft = selectOutput(0),
      .outputRight = layout_.outputChannelCount == 1 ? nullptr : selectOutput(1),
      .frameCount = frameCount,
  };
}

}  // namespace braidlight
