#include "dsp/early_reflections.h"

#include <algorithm>

namespace braidlight {
namespace {

// Envelope peaks at the rear microphone pair in St Paul's Hall (docs/engine.md). A weight is the
// measured amplitude with the hall's 2.3 s decay divided out. Mixed polarities keep the taps from
// summing to a bass boost.
constexpr TapLayout kLeftLayout = {{
    {kLeftChannel, 12.40F, 0.106F},
    {kLeftChannel, 29.14F, 0.199F},
    {kLeftChannel, 34.78F, -0.219F},
    {kLeftChannel, 47.87F, 0.125F},
    {kLeftChannel, 50.27F, -0.212F},
    {kLeftChannel, 54.72F, 0.137F},
    {kLeftChannel, 60.91F, 0.221F},
    {kLeftChannel, 62.88F, -0.131F},
}};
constexpr TapLayout kRightLayout = {{
    {kRightChannel, 16.24F, 0.166F},
    {kRightChannel, 29.48F, 0.154F},
    {kRightChannel, 34.85F, 0.110F},
    {kRightChannel, 47.78F, -0.169F},
    {kRightChannel, 50.75F, -0.163F},
    {kRightChannel, 54.94F, -0.142F},
    {kRightChannel, 58.78F, 0.117F},
    {kRightChannel, 62.81F, -0.135F},
}};

/// Puts the reflections 7 to 15 dB above the diffuse sound around them, as in the hall.
constexpr float kReflectionGain = 0.36F;

}  // namespace

EarlyReflections::EarlyReflections(double sampleRate, int latencyFrameCount)
    : leftTaps_(sampleRate, kLeftLayout, kReflectionGain, -latencyFrameCount),
      rightTaps_(sampleRate, kRightLayout, kReflectionGain, -latencyFrameCount) {}

int EarlyReflections::getMaxAgeSampleCount() const {
  return std::max(leftTaps_.getMaxAgeSampleCount(), rightTaps_.getMaxAgeSampleCount());
}

void EarlyReflections::reset() {
  leftTaps_.reset();
  rightTaps_.reset();
}

void EarlyReflections::process(const StereoDelayLine& history, const Room& room,
                               StereoBlock& output) {
  leftTaps_.setRoom(room);
  rightTaps_.setRoom(room);
  addWeightedSum(leftTaps_.read(history), output.left);
  addWeightedSum(rightTaps_.read(history), output.right);
}

}  // namespace braidlight
