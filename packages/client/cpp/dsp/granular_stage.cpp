#include "dsp/granular_stage.h"

#include "dsp/crossfade.h"

namespace braidlight {
namespace {

/// The recording is 3 dB above the reverb while the source plays and equal to it in the tail;
/// -1.5 dB splits the difference.
constexpr float kGrainLevel = 0.84F;

}  // namespace

GranularStage::GranularStage(double sampleRate)
    : history_(static_cast<int>(kMaxDelaySec * sampleRate), kBlockFrameCount),
      cloud_(sampleRate),
      tiltFilter_(sampleRate),
      amount_(sampleRate) {}

void GranularStage::reset() {
  history_.reset();
  amount_.reset();
  isActive_ = false;
}

void GranularStage::process(const StereoBlock& source, StereoBlock& reverbToWet, float amount,
                            float touchX, float touchY) {
  history_.writeSum(source, reverbToWet);
  amount_.setTarget(amount);
  if (amount_.isSettledAt(0.0F)) {
    isActive_ = false;
    return;
  }
  if (!isActive_) {
    cloud_.reset();
    tiltFilter_.reset();
    isActive_ = true;
  }

  StereoBlock grains;
  cloud_.render(history_, touchX, grains);
  tiltFilter_.process(grains, 2.0F * touchY - 1.0F);

  const float startAmount = amount_.advanceBlock().start;
  const float endAmount = amount_.getValue();
  const Ramp reverbGain = Ramp::createBetween(computeEqualPowerGain(1.0F - startAmount),
                                              computeEqualPowerGain(1.0F - endAmount));
  const Ramp grainGain = Ramp::createBetween(kGrainLevel * computeEqualPowerGain(startAmount),
                                             kGrainLevel * computeEqualPowerGain(endAmount));
  for (int index = 0; index < kBlockFrameCount; ++index) {
    reverbToWet.left[index] = reverbGain.getValue(index) * reverbToWet.left[index] +
                              grainGain.getValue(index) * grains.left[index];
    reverbToWet.right[index] = reverbGain.getValue(index) * reverbToWet.right[index] +
                               grainGain.getValue(index) * grains.right[index];
  }
}

}  // namespace braidlight
