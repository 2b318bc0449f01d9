#include "dsp/diffuser.h"

#include <algorithm>

namespace braidlight {
namespace {

/// Diffuse sound starts this long after its source. It covers the wet path's latency at 22.05 kHz,
/// so the timing is the same at every sample rate from there up.
constexpr double kOnsetSec = 0.006;

// Each layout has one tap at a random point in each eighth of its span, with a random line and
// polarity. The longest span equals the spacing of the network's output taps, so their bursts join.
constexpr TapLayout kInputLayout = {{
    {kLeftChannel, 0.00F, 1.0F},
    {kRightChannel, 1.86F, 1.0F},
    {kRightChannel, 2.35F, 1.0F},
    {kLeftChannel, 4.61F, 1.0F},
    {kRightChannel, 5.28F, -1.0F},
    {kLeftChannel, 6.78F, -1.0F},
    {kLeftChannel, 8.60F, -1.0F},
    {kRightChannel, 9.51F, 1.0F},
}};
constexpr TapLayout kFirstLayout = {{
    {5, 0.00F, 1.0F},
    {6, 0.51F, 1.0F},
    {7, 0.74F, -1.0F},
    {4, 1.16F, -1.0F},
    {0, 1.44F, -1.0F},
    {1, 1.90F, 1.0F},
    {3, 2.21F, 1.0F},
    {2, 2.60F, 1.0F},
}};
constexpr TapLayout kSecondLayout = {{
    {4, 0.00F, -1.0F},
    {6, 0.51F, -1.0F},
    {0, 1.56F, 1.0F},
    {1, 2.41F, 1.0F},
    {5, 3.06F, -1.0F},
    {7, 3.99F, 1.0F},
    {2, 4.21F, 1.0F},
    {3, 5.26F, 1.0F},
}};
constexpr TapLayout kThirdLayout = {{
    {3, 0.00F, 1.0F},
    {7, 1.74F, -1.0F},
    {5, 6.93F, 1.0F},
    {6, 9.94F, 1.0F},
    {1, 13.59F, -1.0F},
    {0, 15.36F, -1.0F},
    {4, 20.38F, 1.0F},
    {2, 22.11F, 1.0F},
}};

}  // namespace

Diffuser::Stage::Stage(double sampleRate, const TapLayout& layout)
    : taps(sampleRate, layout, 1.0F), lines(taps.getMaxAgeSampleCount()) {}

Diffuser::Diffuser(double sampleRate, int latencyFrameCount)
    : inputTaps_(sampleRate, kInputLayout, 1.0F,
                 std::max(convertToSampleCount(kOnsetSec, sampleRate) - latencyFrameCount, 0)),
      stages_{Stage(sampleRate, kFirstLayout), Stage(sampleRate, kSecondLayout),
              Stage(sampleRate, kThirdLayout)} {}

void Diffuser::reset() {
  inputTaps_.reset();
  for (Stage& stage : stages_) {
    stage.taps.reset();
    stage.lines.reset();
  }
}

WeightedSpans Diffuser::process(const StereoDelayLine& history, const Room& room) {
  inputTaps_.setRoom(room);
  WeightedSpans signals = inputTaps_.read(history);
  for (Stage& stage : stages_) {
    writeHadamardMix(signals, stage.lines);
    stage.taps.setRoom(room);
    signals = stage.taps.read(stage.lines);
  }
  return signals;
}

}  // namespace braidlight
