#pragma once

#include <array>

#include "dsp/delay_line.h"
#include "dsp/line_mixing.h"
#include "dsp/room.h"
#include "dsp/smoothed_value.h"

namespace braidlight {

struct TapDefinition {
  int channelIndex;
  /// The delay at `kHallSize`.
  float delayMs;
  /// Polarity and amplitude relative to the other taps, before the decay law.
  float weight;
};

using TapDefinitions = std::array<TapDefinition, kLineCount>;

struct TapLayout {
  /// The range of every delay from Size 0 to 1.
  float octaveCount;
  TapDefinitions taps;
};

/// Eight feed-forward taps on a delay line. Size scales their delays. Decay sets their relative
/// gains, while their total power stays constant.
///
/// The taps follow a change one at a time. A crossfade between unrelated signals dips by 3 dB, and
/// several banks are in series, so moving all taps at once would be heard as flutter.
///
/// Construct it off the render thread; every other method is for the render thread.
class TapBank {
 public:
  /// The squares of the gains sum to `totalGain` squared. `offsetSampleCount` is added to every
  /// delay, and may be negative.
  TapBank(double sampleRate, const TapLayout& layout, float totalGain, int offsetSampleCount = 0);

  /// Returns the oldest age that `read` requests from its delay line, at Size 1.
  [[nodiscard]] int getMaxAgeSampleCount() const;

  /// Makes the next `setRoom` apply at once.
  void reset();

  void setRoom(const Room& room) {
    if (!hasRoom_) {
      taps_ = computeTaps(room);
    } else if (room != room_) {
      staleTapCount_ = kLineCount;
    }
    room_ = room;
    hasRoom_ = true;
  }

  /// Returns the taps of the block last written to `lines`. They are valid until the next call.
  template <int kChannelCount>
  WeightedSpans read(const DelayLine<kChannelCount>& lines) {
    if (staleTapCount_ > 0 && !crossfade_.isRamping()) {
      moveNextTap();
    }
    WeightedSpans output;
    output.gains = taps_.gains;
    for (int tapIndex = 0; tapIndex < kLineCount; ++tapIndex) {
      output.spans[tapIndex] =
          lines.read(taps_.ages[tapIndex], layout_.taps[tapIndex].channelIndex);
    }
    if (crossfade_.isRamping()) {
      crossfadeMovingTap(lines.read(previousAge_, layout_.taps[movingTapIndex_].channelIndex),
                         output);
    }
    return output;
  }

 private:
  struct Taps {
    std::array<int, kLineCount> ages;
    std::array<float, kLineCount> gains;
  };

  [[nodiscard]] Taps computeTaps(const Room& room) const;
  void moveNextTap();
  void crossfadeMovingTap(const float* previousSpan, WeightedSpans& output);

  double sampleRate_;
  TapLayout layout_;
  float totalGain_;
  int offsetSampleCount_;

  bool hasRoom_ = false;
  Room room_;
  Taps taps_{};
  int staleTapCount_ = 0;

  SmoothedValue crossfade_;
  int movingTapIndex_ = kLineCount - 1;
  int previousAge_ = 0;
  float previousGain_ = 0.0F;
  MonoBlock movingTapBlock_{};
};

}  // namespace braidlight
