#include "dsp/ghost_layer.h"

#include <algorithm>
#include <cmath>

#include "dsp/resampling_tap.h"

namespace braidlight {

GhostLayer::GhostLayer(double sampleRate) : shifter_(sampleRate), amount_(sampleRate) {}

void GhostLayer::reset() {
  shifter_.reset();
  amount_.reset();
}

void GhostLayer::process(StereoBlock& source, float amount, float semitones) {
  shifter_.write(source);
  amount_.setTarget(amount);
  if (amount_.isSettledAt(0.0F)) {
    shifter_.stop();
    return;
  }

  const int interval = std::clamp(static_cast<int>(std::lround(semitones)),
                                  -ResamplingTap::kMaxSemitones, ResamplingTap::kMaxSemitones);
  StereoBlock shifted;
  shifter_.render(interval, shifted);

  const Ramp gain = amount_.advanceBlock();
  for (int index = 0; index < kBlockFrameCount; ++index) {
    source.left[index] += gain.getValue(index) * shifted.left[index];
    source.right[index] += gain.getValue(index) * shifted.right[index];
  }
}

}  // namespace braidlight
