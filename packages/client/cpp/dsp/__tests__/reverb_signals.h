#pragma once

#include <algorithm>

#include "dsp/__tests__/test_signals.h"
#include "dsp/delay_line.h"

namespace braidlight::test {

/// Returns a 1 in the first frame of both channels, then silence.
inline Signal createImpulse(double durationSec, double sampleRate = kSampleRate) {
  return createSignal(
      durationSec, [](double timeSec) { return timeSec == 0.0 ? 1.0 : 0.0; }, sampleRate);
}

inline void writeBlock(const StereoBlock& block, StereoDelayLine& line) {
  std::copy(block.left.begin(), block.left.end(), line.getWriteBlock(kLeftChannel));
  std::copy(block.right.begin(), block.right.end(), line.getWriteBlock(kRightChannel));
  line.commitBlock();
}

}  // namespace braidlight::test
