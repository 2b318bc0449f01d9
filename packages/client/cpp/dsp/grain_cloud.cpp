#include "dsp/grain_cloud.h"

#include <algorithm>
#include <cmath>
#include <cstdint>
#include <numbers>

#include "dsp/simd.h"

namespace braidlight {
namespace {

constexpr std::uint64_t kRandomSeed = 0x6772'6169'6E73;
constexpr float kMinDurationSec = 0.005F;
constexpr float kMaxDurationSec = 0.5F;
/// Overlap is linear in duration. That gives 100 separate grains per second at 5 ms, a flutter of
/// 27 per second at 50 ms, and a continuous cloud at 500 ms.
constexpr float kMinOverlap = 0.5F;
constexpr float kMaxOverlap = 10.0F;
/// Gain stops rising below this overlap: 5 ms grains lose 1.5 dB, and reach the limiter less often.
constexpr float kMinCompensatedOverlap = 0.7F;
/// Onset intervals vary by 40 %, which keeps the grain rate from being heard as a pitch.
constexpr float kOnsetJitter = 0.4F;
/// Jitter alone rarely leaves the active count this far below the overlap.
constexpr float kMaxGrainDeficit = 2.0F;
/// Grains start up to 80 ms plus half their duration in the past: enough to decorrelate them,
/// and short enough to keep the rhythm of the input.
constexpr float kBaseStartDelaySec = 0.08F;
constexpr float kStartDelayPerDuration = 0.5F;
/// A minority of reversed grains softens attacks without hiding them.
constexpr float kReversalProbability = 0.3F;
/// Grains alternate sides, at least 40 % off center: a mono input gets a correlation of 0.44.
constexpr float kMaxPanAngle = 0.15F * std::numbers::pi_v<float>;
/// The window is (1 - phase^2)^2 for phase -1 to 1: close to a Hann window, with no table.
constexpr float kWindowPhaseSpan = 2.0F;
constexpr float kWindowMeanSquare = 128.0F / 315.0F;

/// Returns four frames of a one-block span, in playback order.
Float4 loadFrames(const float* span, int frameIndex, bool isReversed) {
  if (!isReversed) {
    return loadFloat4(span + frameIndex);
  }
  const Float4 frames = loadFloat4(span + (kBlockFrameCount - kLaneCount - frameIndex));
  return __builtin_shufflevector(frames, frames, 3, 2, 1, 0);
}

/// Returns the integral of `phasePerFrame` over the first `frameCount` frames of the block.
float integrateRamp(Ramp phasePerFrame, int frameCount) {
  return 0.5F * (phasePerFrame.start + phasePerFrame.getValue(frameCount)) *
         static_cast<float>(frameCount);
}

}  // namespace

GrainCloud::GrainCloud(double sampleRate)
    : sampleRate_(static_cast<float>(sampleRate)),
      fadeInPerBlock_(1.0F / static_cast<float>(convertToBlockCount(kSmoothingSec, sampleRate))),
      size_(sampleRate),
      random_(kRandomSeed) {}

void GrainCloud::reset() {
  size_.reset();
  random_.reset();
  settings_ = {};
  grainCount_ = 0;
  intervalsUntilOnset_ = 0.0F;
  isNextGrainLeft_ = true;
}

void GrainCloud::render(const StereoHistory& history, float size, StereoBlock& output) {
  size_.setTarget(size);
  if (settings_.phasePerFrame == 0.0F) {
    settings_ = computeSettings(size);
  }
  const float startPhasePerFrame = settings_.phasePerFrame;
  if (size_.isRamping()) {
    size_.advanceBlock();
    settings_ = computeSettings(size_.getValue());
  }
  const Ramp phasePerFrame = Ramp::createBetween(startPhasePerFrame, settings_.phasePerFrame);
  const float blockPhase = integrateRamp(phasePerFrame, kBlockFrameCount);
  MonoBlock phaseOffsets;
  for (int index = 0; index < kBlockFrameCount; ++index) {
    phaseOffsets[index] = integrateRamp(phasePerFrame, index);
  }

  scheduleGrains(blockPhase);
  output = {};
  for (int grainIndex = grainCount_ - 1; grainIndex >= 0; --grainIndex) {
    Grain& grain = grains_[grainIndex];
    const float targetGain = std::min(grain.maxGain, settings_.grainGain);
    const float endGain = std::min(grain.gain + fadeInPerBlock_ * targetGain, targetGain);
    addGrain(grain, history.read(grain.ageFrameCount), phaseOffsets, endGain, output);
    grain.gain = endGain;
    grain.phase += blockPhase;
    grain.ageFrameCount += grain.isReversed ? 2 * kBlockFrameCount : 0;
    if (grain.phase >= 1.0F) {
      grain = grains_[--grainCount_];
    }
  }
}

void GrainCloud::addGrain(Grain grain, StereoSpan span, const MonoBlock& phaseOffsets,
                          float endGain, StereoBlock& output) {
  const Ramp gain = Ramp::createBetween(grain.gain, endGain);
  Float4 gains = gain.getValues(0);
  for (int index = 0; index < kBlockFrameCount; index += kLaneCount) {
    const Float4 phases = grain.phase + loadFloat4(&phaseOffsets[index]);
    const Float4 parabola = getMaximum(1.0F - phases * phases, Float4{});
    const Float4 envelope = parabola * parabola * gains;
    gains += kLaneCount * gain.stepPerFrame;
    const Float4 left = grain.leftGain * loadFrames(span.left, index, grain.isReversed);
    const Float4 right = grain.rightGain * loadFrames(span.right, index, grain.isReversed);
    storeFloat4(&output.left[index], loadFloat4(&output.left[index]) + envelope * left);
    storeFloat4(&output.right[index], loadFloat4(&output.right[index]) + envelope * right);
  }
}

GrainCloud::Settings GrainCloud::computeSettings(float size) const {
  const float durationSec = kMinDurationSec * std::pow(kMaxDurationSec / kMinDurationSec, size);
  const float overlap = kMinOverlap + (kMaxOverlap - kMinOverlap) *
                                          (durationSec - kMinDurationSec) /
                                          (kMaxDurationSec - kMinDurationSec);
  return {
      .phasePerFrame = kWindowPhaseSpan / (durationSec * sampleRate_),
      .overlap = overlap,
      // Grains are uncorrelated, so their powers add.
      .grainGain = 1.0F / std::sqrt(std::max(overlap, kMinCompensatedOverlap) * kWindowMeanSquare),
      .maxStartDelayFrameCount =
          (kBaseStartDelaySec + kStartDelayPerDuration * durationSec) * sampleRate_,
  };
}

void GrainCloud::scheduleGrains(float blockPhase) {
  const float phasePerInterval = kWindowPhaseSpan / settings_.overlap;
  const float blockIntervals = blockPhase / phasePerInterval;
  while (intervalsUntilOnset_ < blockIntervals) {
    // A phase below -1 puts the onset inside the block.
    startGrain(-1.0F - intervalsUntilOnset_ * phasePerInterval, settings_.grainGain);
    intervalsUntilOnset_ += 1.0F + kOnsetJitter * random_.generateBipolar();
  }
  intervalsUntilOnset_ -= blockIntervals;

  // After a reset or a jump to a long duration, new grains would take half their duration to reach
  // full level. Grains that fade in partway through their window fill that gap.
  while (static_cast<float>(grainCount_) < settings_.overlap - kMaxGrainDeficit) {
    startGrain(random_.generateBipolar(), 0.0F);
  }
}

void GrainCloud::startGrain(float phase, float gain) {
  if (grainCount_ == kMaxGrainCount) {
    return;
  }
  const float startDelay = settings_.maxStartDelayFrameCount * random_.generateUnipolar();
  const float panAngle = kMaxPanAngle * random_.generateUnipolar();
  const float nearGain = std::numbers::sqrt2_v<float> * std::cos(panAngle);
  const float farGain = std::numbers::sqrt2_v<float> * std::sin(panAngle);
  grains_[grainCount_++] = {
      .phase = phase,
      .ageFrameCount = kBlockFrameCount + static_cast<int>(startDelay),
      .isReversed = random_.generateUnipolar() < kReversalProbability,
      .leftGain = isNextGrainLeft_ ? nearGain : farGain,
      .rightGain = isNextGrainLeft_ ? farGain : nearGain,
      .gain = gain,
      .maxGain = settings_.grainGain,
  };
  isNextGrainLeft_ = !isNextGrainLeft_;
}

}  // namespace braidlight
