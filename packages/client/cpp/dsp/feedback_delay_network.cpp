#include "dsp/feedback_delay_network.h"

#include <algorithm>

namespace braidlight {
namespace {

// A crossfade inside the loop loses a third of the energy that passes through it. Resizing one line
// at a time, at this pace, costs a ringing tail about 0.4 dB for each second that Size moves.
constexpr double kResizeCrossfadeSec = 0.01;
constexpr double kResizeIntervalSec = 0.03;

// Each channel taps every line once, about 27 ms apart, so the tail starts before the first
// feedback arrives. A weight squared is the share of lines that are longer than the tap's delay:
// the first pass then fades exactly as the feedback builds up, and the envelope has no step.
constexpr TapLayout kLeftOutputLayout = {{
    {3, 0.00F, 1.0F},
    {5, 28.22F, 1.0F},
    {1, 55.85F, 1.0F},
    {0, 79.60F, -1.0F},
    {6, 107.93F, -0.87F},
    {7, 136.58F, 0.79F},
    {2, 161.69F, -0.61F},
    {4, 189.36F, -0.50F},
}};
constexpr TapLayout kRightOutputLayout = {{
    {0, 0.00F, 1.0F},
    {6, 27.62F, 1.0F},
    {4, 53.72F, -1.0F},
    {7, 82.47F, -1.0F},
    {2, 108.53F, 0.87F},
    {3, 136.24F, -0.79F},
    {5, 161.37F, -0.61F},
    {1, 189.17F, 0.50F},
}};

int computeLongestLength(double sampleRate) {
  const LineLengths lengths = computeLineLengths(1.0F, sampleRate);
  return *std::max_element(lengths.begin(), lengths.end());
}

}  // namespace

FeedbackDelayNetwork::FeedbackDelayNetwork(double sampleRate)
    : sampleRate_(sampleRate),
      modulator_(sampleRate),
      dampingFilter_(sampleRate),
      leftTaps_(sampleRate, kLeftOutputLayout, 1.0F),
      rightTaps_(sampleRate, kRightOutputLayout, 1.0F),
      lines_(computeLongestLength(sampleRate) + modulator_.getMaxOffsetSampleCount(),
             DelayModulator::kReadSampleCount),
      resizeCrossfade_(sampleRate, kResizeCrossfadeSec) {}

void FeedbackDelayNetwork::reset() {
  modulator_.reset();
  dampingFilter_.reset();
  leftTaps_.reset();
  rightTaps_.reset();
  lines_.reset();
  resizeCrossfade_.stop();
  hasLengths_ = false;
  staleLineCount_ = 0;
  blocksUntilResize_ = 0;
  resizingLineIndex_ = 0;
}

void FeedbackDelayNetwork::process(const WeightedSpans& input, const EffectParameters& parameters,
                                   StereoBlock& output) {
  if (!parameters.isFrozen || !hasLengths_) {
    updateLengths(parameters.baseSize);
    leftTaps_.setRoom({parameters.size, parameters.decaySec});
    rightTaps_.setRoom({parameters.size, parameters.decaySec});
  }
  modulator_.advanceBlock(parameters.isFrozen);

  alignas(Float4) LineBlocks feedback;
  dampingFilter_.process(readLines(feedback),
                         {lengths_, parameters.decaySec, parameters.damping, parameters.isFrozen},
                         feedback);
  writeHadamardMix(input, feedback, lines_);

  addWeightedSum(leftTaps_.read(lines_), output.left);
  addWeightedSum(rightTaps_.read(lines_), output.right);
}

void FeedbackDelayNetwork::updateLengths(float size) {
  if (!hasLengths_) {
    lengths_ = computeLineLengths(size, sampleRate_);
  } else if (size != size_) {
    staleLineCount_ = kLineCount;
  }
  size_ = size;
  hasLengths_ = true;

  if (blocksUntilResize_ > 0) {
    --blocksUntilResize_;
  } else if (staleLineCount_ > 0) {
    --staleLineCount_;
    resizingLineIndex_ = (resizingLineIndex_ + 1) % kLineCount;
    previousLengthSampleCount_ = lengths_[resizingLineIndex_];
    lengths_[resizingLineIndex_] = computeLineLength(resizingLineIndex_, size, sampleRate_);
    resizeCrossfade_.start();
    blocksUntilResize_ = convertToBlockCount(kResizeIntervalSec, sampleRate_);
  }
}

/// Returns the line's next block: in `storage` if it is interpolated, otherwise in place.
const float* FeedbackDelayNetwork::readLine(int lineIndex, int lengthSampleCount,
                                            MonoBlock& storage) const {
  if (lineIndex >= DelayModulator::kModulatedLineCount) {
    return lines_.read(lengthSampleCount, lineIndex);
  }
  modulator_.read(lines_, lineIndex, lengthSampleCount, storage);
  return storage.data();
}

LineSpans FeedbackDelayNetwork::readLines(LineBlocks& storage) {
  LineSpans spans{};
  for (int lineIndex = 0; lineIndex < kLineCount; ++lineIndex) {
    spans[lineIndex] = readLine(lineIndex, lengths_[lineIndex], storage[lineIndex]);
  }
  if (resizeCrossfade_.isActive()) {
    MonoBlock previousStorage;
    const float* previous =
        readLine(resizingLineIndex_, previousLengthSampleCount_, previousStorage);
    resizeCrossfade_.process(previous, spans[resizingLineIndex_], storage[resizingLineIndex_]);
    spans[resizingLineIndex_] = storage[resizingLineIndex_].data();
  }
  return spans;
}

}  // namespace braidlight
