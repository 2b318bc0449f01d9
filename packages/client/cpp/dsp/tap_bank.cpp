#include "dsp/tap_bank.h"

#include <algorithm>
#include <cmath>

#include "dsp/crossfade.h"

namespace braidlight {

TapBank::TapBank(double sampleRate, const TapLayout& layout, float totalGain, int offsetSampleCount)
    : sampleRate_(sampleRate),
      layout_(layout),
      totalGain_(totalGain),
      offsetSampleCount_(offsetSampleCount),
      crossfade_(sampleRate) {}

int TapBank::getMaxAgeSampleCount() const {
  const Taps taps = computeTaps({.size = 1.0F, .decaySec = 1.0F});
  return *std::max_element(taps.ages.begin(), taps.ages.end());
}

void TapBank::reset() {
  hasRoom_ = false;
  staleTapCount_ = 0;
  movingTapIndex_ = kLineCount - 1;
  crossfade_.reset();
}

TapBank::Taps TapBank::computeTaps(const Room& room) const {
  const float delayScale = computeDelayScale(room.size, layout_.octaveCount);
  Taps taps{};
  float power = 0.0F;
  for (int tapIndex = 0; tapIndex < kLineCount; ++tapIndex) {
    const float delaySec = layout_.taps[tapIndex].delayMs / 1000.0F * delayScale;
    const int delaySampleCount = convertToSampleCount(delaySec, sampleRate_) + offsetSampleCount_;
    const float gain = layout_.taps[tapIndex].weight * computeDecayGain(delaySec, room.decaySec);
    taps.ages[tapIndex] = std::max(delaySampleCount, 0) + kBlockFrameCount;
    taps.gains[tapIndex] = gain;
    power += gain * gain;
  }
  const float normalizationGain = totalGain_ / std::sqrt(power);
  for (float& gain : taps.gains) {
    gain *= normalizationGain;
  }
  return taps;
}

void TapBank::moveNextTap() {
  const Taps target = computeTaps(room_);
  movingTapIndex_ = (movingTapIndex_ + 1) % kLineCount;
  previousAge_ = taps_.ages[movingTapIndex_];
  previousGain_ = taps_.gains[movingTapIndex_];
  taps_.ages[movingTapIndex_] = target.ages[movingTapIndex_];
  taps_.gains[movingTapIndex_] = target.gains[movingTapIndex_];
  --staleTapCount_;
  crossfade_.startFadeIn();
}

void TapBank::crossfadeMovingTap(const float* previousSpan, WeightedSpans& output) {
  MonoBlock previous;
  MonoBlock next;
  for (int frameIndex = 0; frameIndex < kBlockFrameCount; ++frameIndex) {
    previous[frameIndex] = previousGain_ * previousSpan[frameIndex];
    next[frameIndex] = output.gains[movingTapIndex_] * output.spans[movingTapIndex_][frameIndex];
  }
  crossfadeLinearly(previous.data(), next.data(), crossfade_.advanceBlock(), movingTapBlock_);
  output.spans[movingTapIndex_] = movingTapBlock_.data();
  output.gains[movingTapIndex_] = 1.0F;
}

}  // namespace braidlight
