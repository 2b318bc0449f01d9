#include "dsp/feedback_delay_network.h"

#include <algorithm>

#include "dsp/crossfade.h"

namespace braidlight {
namespace {

// A crossfade inside the loop loses a third of the energy that passes through it. Resizing one line
// at a time, at this pace, costs a ringing tail about 0.4 dB for each second that Size moves.
constexpr double kResizeCrossfadeSec = 0.01;
constexpr double kResizeIntervalSec = 0.03;

/// Every line is tapped once, in pairs 62 ms apart, so the tail starts before the first
/// feedback arrives. A weight squared is the mean share of lines that are longer than the pair's
/// interval: the first pass then fades as the feedback builds up, and the envelope stays even.
constexpr TapDefinitions kOutputTaps = {{
    {0, 0.00F, 1.0F},
    {7, 2.19F, 1.0F},
    {2, 65.01F, -1.0F},
    {6, 62.00F, -1.0F},
    {1, 124.00F, 0.89F},
    {5, 126.96F, -0.89F},
    {4, 187.88F, -0.67F},
    {3, 186.00F, 0.67F},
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
      outputTaps_(sampleRate, {kTailOctaveCount, kOutputTaps}, 1.0F),
      lines_(computeLongestLength(sampleRate) + modulator_.getMaxOffsetSampleCount(),
             DelayModulator::kReadSampleCount),
      resizeCrossfade_(sampleRate, kResizeCrossfadeSec) {}

void FeedbackDelayNetwork::reset() {
  modulator_.reset();
  dampingFilter_.reset();
  outputTaps_.reset();
  lines_.reset();
  resizeCrossfade_.reset();
  random_.reset();
  isLineInverted_ = {};
  hasLengths_ = false;
  pendingResizeCount_ = 0;
  blocksUntilResize_ = 0;
  resizingLineIndex_ = 0;
}

void FeedbackDelayNetwork::process(const WeightedSpans& input, const EffectParameters& parameters,
                                   StereoBlock& output) {
  if (!parameters.isFrozen || !hasLengths_) {
    updateLengths(parameters.baseSize);
    outputTaps_.setRoom({parameters.size, parameters.decaySec});
  }
  modulator_.advanceBlock(parameters.isFrozen);

  alignas(Float4) LineBlocks feedback;
  dampingFilter_.process(readLines(feedback),
                         {lengths_, parameters.decaySec, parameters.damping, parameters.isFrozen},
                         feedback);
  writeHadamardMix(input, feedback, lines_);

  mixToStereo(output, outputTaps_.read(lines_), 1.0F, output);
}

/// A line that grows replays audio. If Size repeats a movement, the copies can add in phase and
/// make the loop diverge. So each line takes a random polarity with its new length, which
/// decorrelates the copy, and a second round restores the polarities once Size is still.
void FeedbackDelayNetwork::updateLengths(float size) {
  if (!hasLengths_) {
    lengths_ = computeLineLengths(size, sampleRate_);
  } else if (size != size_) {
    pendingResizeCount_ = 2 * kLineCount;
  }
  size_ = size;
  hasLengths_ = true;

  if (blocksUntilResize_ > 0) {
    --blocksUntilResize_;
  } else if (pendingResizeCount_ > 0) {
    --pendingResizeCount_;
    resizingLineIndex_ = (resizingLineIndex_ + 1) % kLineCount;
    previousLengthSampleCount_ = lengths_[resizingLineIndex_];
    lengths_[resizingLineIndex_] = computeLineLength(resizingLineIndex_, size, sampleRate_);
    wasLineInverted_ = isLineInverted_[resizingLineIndex_];
    isLineInverted_[resizingLineIndex_] =
        pendingResizeCount_ >= kLineCount && random_.generateBipolar() < 0.0F;
    resizeCrossfade_.startFadeIn();
    blocksUntilResize_ = convertToBlockCount(kResizeIntervalSec, sampleRate_);
  }
}

/// Returns the line's next block: in `storage` if it is interpolated or inverted, otherwise in
/// place.
inline const float* FeedbackDelayNetwork::readLine(int lineIndex, int lengthSampleCount,
                                                   bool isInverted, MonoBlock& storage) const {
  const float* span = storage.data();
  if (lineIndex < DelayModulator::kModulatedLineCount) {
    modulator_.read(lines_, lineIndex, lengthSampleCount, storage);
  } else {
    span = lines_.read(lengthSampleCount, lineIndex);
  }
  if (!isInverted) {
    return span;
  }
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; frameIndex += kLaneCount) {
    storeFloat4(&storage[frameIndex], -loadFloat4(span + frameIndex));
  }
  return storage.data();
}

LineSpans FeedbackDelayNetwork::readLines(LineBlocks& storage) {
  LineSpans spans{};
  for (int lineIndex = 0; lineIndex < kLineCount; ++lineIndex) {
    spans[lineIndex] =
        readLine(lineIndex, lengths_[lineIndex], isLineInverted_[lineIndex], storage[lineIndex]);
    // Two blocks ahead covers the next read, whatever its alignment and sweep.
    lines_.prefetch(lengths_[lineIndex] - 2 * kBlockFrameCount, lineIndex);
  }
  if (resizeCrossfade_.isRamping()) {
    MonoBlock previousStorage;
    const float* previous =
        readLine(resizingLineIndex_, previousLengthSampleCount_, wasLineInverted_, previousStorage);
    crossfadeLinearly(previous, spans[resizingLineIndex_], resizeCrossfade_.advanceBlock(),
                      storage[resizingLineIndex_]);
    spans[resizingLineIndex_] = storage[resizingLineIndex_].data();
  }
  return spans;
}

}  // namespace braidlight
