#include "dsp/cut_filters.h"

#include "dsp/crossfade.h"

namespace braidlight {
namespace {

/// The ends of the two parameters' ranges, and their defaults.
constexpr float kLowestAudibleHz = 20.0F;
constexpr float kHighestAudibleHz = 20000.0F;

constexpr Float4x4 kIdentityMatrix = {Float4{1, 0, 0, 0}, Float4{0, 1, 0, 0}, Float4{0, 0, 1, 0},
                                      Float4{0, 0, 0, 1}};

inline Float4 filterInSeries(const StateVariableFilter& lowCut, const StateVariableFilter& highCut,
                             Float4 input, Float4x4& states) {
  const Float4 highPass = lowCut.filterFrame(input, states[0], states[1]).highPass;
  return highCut.filterFrame(highPass, states[2], states[3]).lowPass;
}

inline Float4 multiplyByMatrix(Float4 values, const Float4x4& rows) {
  return (values[0] * rows[0] + values[1] * rows[1]) + (values[2] * rows[2] + values[3] * rows[3]);
}

}  // namespace

CutFilters::CutFilters(double sampleRate)
    : sampleRate_(static_cast<float>(sampleRate)),
      lowCutHz_(sampleRate),
      highCutHz_(sampleRate),
      filteredShare_(sampleRate) {}

void CutFilters::reset() {
  lowCutHz_.reset();
  highCutHz_.reset();
  filteredShare_.reset();
  hasDesign_ = false;
  leftStates_ = Float4{};
  rightStates_ = Float4{};
}

void CutFilters::process(StereoBlock& block, float lowCutHz, float highCutHz) {
  const bool isAudible = lowCutHz > kLowestAudibleHz || highCutHz < kHighestAudibleHz;
  filteredShare_.setTarget(isAudible ? 1.0F : 0.0F);
  if (filteredShare_.isRamping()) {
    const StereoBlock input = block;
    filterBlock(block, lowCutHz, highCutHz);
    const Ramp share = filteredShare_.advanceEasedBlock();
    crossfadeLinearly(input.left.data(), block.left.data(), share, block.left);
    crossfadeLinearly(input.right.data(), block.right.data(), share, block.right);
  } else if (isAudible) {
    filterBlock(block, lowCutHz, highCutHz);
  } else if (hasDesign_) {
    reset();
    filteredShare_.setValue(0.0F);
  }
}

void CutFilters::filterBlock(StereoBlock& block, float lowCutHz, float highCutHz) {
  lowCutHz_.setTarget(lowCutHz);
  highCutHz_.setTarget(highCutHz);
  if (!hasDesign_) {
    designFilters();
  }
  if (isMoving()) {
    filterMovingBlock(block);
  } else {
    filterSettledBlock(block);
  }
}

void CutFilters::designFilters() {
  lowCut_ = StateVariableFilter(
      StateVariableFilter::computeIntegratorGain(lowCutHz_.getValue(), sampleRate_));
  highCut_ = StateVariableFilter(
      StateVariableFilter::computeIntegratorGain(highCutHz_.getValue(), sampleRate_));
  if (!isMoving()) {
    inputResponse_ = measureResponse(Float4x4{}, kIdentityMatrix);
    stateResponse_ = measureResponse(kIdentityMatrix, Float4x4{});
  }
  hasDesign_ = true;
}

/// Runs four frames of four experiments, one per lane.
CutFilters::Response CutFilters::measureResponse(Float4x4 states, Float4x4 frames) const {
  for (Float4& frame : frames) {
    frame = filterInSeries(lowCut_, highCut_, frame, states);
  }
  return {.outputFrames = transposeMatrix(frames), .nextStates = transposeMatrix(states)};
}

void CutFilters::filterMovingBlock(StereoBlock& block) {
  const float lowCutStart = lowCut_.getIntegratorGain();
  const float highCutStart = highCut_.getIntegratorGain();
  lowCutHz_.advanceBlock();
  highCutHz_.advanceBlock();
  designFilters();
  const Ramp lowCutGain = Ramp::createBetween(lowCutStart, lowCut_.getIntegratorGain());
  const Ramp highCutGain = Ramp::createBetween(highCutStart, highCut_.getIntegratorGain());

  Float4x4 states = transposeMatrix({leftStates_, rightStates_});
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; ++frameIndex) {
    const Float4 output =
        filterInSeries(StateVariableFilter(lowCutGain.getValue(frameIndex)),
                       StateVariableFilter(highCutGain.getValue(frameIndex)),
                       Float4{block.left[frameIndex], block.right[frameIndex]}, states);
    block.left[frameIndex] = output[0];
    block.right[frameIndex] = output[1];
  }
  states = transposeMatrix(states);
  leftStates_ = states[0];
  rightStates_ = states[1];
}

inline void CutFilters::filterFourFrames(float* frames, Float4& states) const {
  const Float4 input = loadFloat4(frames);
  const Float4 output = multiplyByMatrix(input, inputResponse_.outputFrames) +
                        multiplyByMatrix(states, stateResponse_.outputFrames);
  states = multiplyByMatrix(input, inputResponse_.nextStates) +
           multiplyByMatrix(states, stateResponse_.nextStates);
  storeFloat4(frames, output);
}

void CutFilters::filterSettledBlock(StereoBlock& block) {
  Float4 leftStates = leftStates_;
  Float4 rightStates = rightStates_;
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    filterFourFrames(&block.left[frameIndex], leftStates);
    filterFourFrames(&block.right[frameIndex], rightStates);
  }
  leftStates_ = leftStates;
  rightStates_ = rightStates;
}

}  // namespace braidlight
