#include "plugin/renderer.h"

#include <algorithm>
#include <cmath>

namespace braidlight {
namespace {

/// The time constant of the wet level's fall: several display frames, so that none misses a peak.
constexpr double kWetLevelReleaseSec = 0.15;
/// -100 dBFS. A lower level becomes 0, so that it never decays into denormals.
constexpr float kMinWetLevel = 1e-5F;

EffectParameters createEffectParameters(const ParameterValues& baseValues,
                                        const OrbitOutputs& orbitOutputs) {
  const SoundValues values = applyModulation(baseValues, orbitOutputs);
  return {
      .mix = values[getIndex(ParameterAddress::kMix)],
      .size = values[getIndex(ParameterAddress::kSize)],
      .baseSize = baseValues[getIndex(ParameterAddress::kSize)],
      .decaySec = values[getIndex(ParameterAddress::kDecaySec)],
      .damping = values[getIndex(ParameterAddress::kDamping)],
      .predelayMs = values[getIndex(ParameterAddress::kPredelayMs)],
      .grainAmount = values[getIndex(ParameterAddress::kGrainAmount)],
      .touchX = values[getIndex(ParameterAddress::kTouchX)],
      .touchY = values[getIndex(ParameterAddress::kTouchY)],
      .ghostAmount = values[getIndex(ParameterAddress::kGhostAmount)],
      .ghostSemitones = values[getIndex(ParameterAddress::kGhostSemitones)],
      .lowCutHz = values[getIndex(ParameterAddress::kLowCutHz)],
      .highCutHz = values[getIndex(ParameterAddress::kHighCutHz)],
      .isFrozen = isEnabled(baseValues, ParameterAddress::kFreezeEnabled),
  };
}

}  // namespace

Renderer::Renderer(double sampleRate, ParameterStore& store, SharedRenderState& sharedState)
    : store_(store),
      sharedState_(sharedState),
      clock_(sampleRate),
      orbitGenerator_(sampleRate),
      baseValues_(store.getValues()),
      effectParameters_(createEffectParameters(baseValues_, {})),
      wetLevelReleaseGain_(
          static_cast<float>(std::exp(-kBlockFrameCount / (kWetLevelReleaseSec * sampleRate)))),
      processor_(sampleRate) {}

double Renderer::computeTailSec(const ParameterValues& baseValues) {
  // Depth is never negative, so outputs of 1 give the largest value of each target.
  EffectParameters longest = createEffectParameters(baseValues, {1.0F, 1.0F});
  // A frozen tail never ends, but a host needs a finite time after which to end a bounce.
  if (longest.isFrozen) {
    longest.decaySec = kParameters[getIndex(ParameterAddress::kDecaySec)].max;
  }
  return EffectProcessor::computeTailSec(longest);
}

void Renderer::setTransport(const Transport& transport) {
  clock_.setTransport(transport);
  sharedState_.hasHostTempo.store(clock_.hasHostTempo(), std::memory_order_relaxed);
}

void Renderer::render(const RenderBuffers& buffers) {
  if (sharedState_.isResetRequested) {
    sharedState_.isResetRequested = false;
    reset();
  }
  for (int startFrame = 0; startFrame < buffers.frameCount;) {
    if (processor_.isAtBlockStart()) {
      startBlock();
    }
    const int endFrame =
        std::min(buffers.frameCount, startFrame + processor_.getFramesUntilBlockEnd());
    const RenderBuffers slice = buffers.getSlice(startFrame, endFrame);
    processor_.process(slice.inputLeft, slice.inputRight, slice.outputLeft, slice.outputRight,
                       slice.frameCount);
    clock_.advanceFrames(slice.frameCount);
    startFrame = endFrame;
  }
}

void Renderer::reset() {
  processor_.reset();
  orbitGenerator_.reset();
  wetLevel_ = 0.0F;
}

void Renderer::startBlock() {
  const bool hasNewValues = store_.copyIfChanged(baseValues_, storeWriteCount_);
  if (hasNewValues && store_.consumeClearTailRequest()) {
    processor_.clearTail();
  }
  if (hasNewValues || isEnabled(baseValues_, ParameterAddress::kOrbit1Enabled) ||
      isEnabled(baseValues_, ParameterAddress::kOrbit2Enabled)) {
    const OrbitOutputs orbitOutputs = orbitGenerator_.advanceBlock(baseValues_, clock_);
    effectParameters_ = createEffectParameters(baseValues_, orbitOutputs);
    for (int index = 0; index < kOrbitCount; ++index) {
      sharedState_.orbitOutputs[index].store(orbitOutputs[index], std::memory_order_relaxed);
    }
  }
  effectParameters_.isBypassed = sharedState_.isBypassed;
  processor_.setParameters(effectParameters_);
  updateWetLevel();
}

void Renderer::updateWetLevel() {
  const float level = std::max(processor_.getWetLevel(), wetLevel_ * wetLevelReleaseGain_);
  wetLevel_ = level < kMinWetLevel ? 0.0F : level;
  sharedState_.wetLevel.store(wetLevel_, std::memory_order_relaxed);
}

}  // namespace braidlight
