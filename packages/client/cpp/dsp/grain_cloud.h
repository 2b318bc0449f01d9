#pragma once

#include <array>

#include "dsp/audio_block.h"
#include "dsp/random_generator.h"
#include "dsp/smoothed_value.h"
#include "dsp/stereo_history.h"

namespace braidlight {

/// Schedules and mixes windowed fragments of a history, at the history's own power. Short grains
/// are separate events; long ones overlap. Every active grain follows the current duration, so a
/// new size is heard at once. Construct it on any thread; then render thread only.
class GrainCloud {
 public:
  /// An upper bound on the age that a grain reads: the longest start delay, plus twice the longest
  /// duration for a reversed grain.
  static constexpr double kMaxDelaySec = 1.4;

  explicit GrainCloud(double sampleRate);

  /// Removes every grain, restarts the random sequence, and makes the next `size` apply at once.
  void reset();

  /// Renders one block. `size`, 0 to 1, sets the grain duration from 5 to 500 ms. Call it once
  /// after each write to `history`.
  void render(const StereoHistory& history, float size, StereoBlock& output);

 private:
  struct Grain {
    /// The position in the window at the start of the block. The window spans -1 to 1.
    float phase;
    int ageFrameCount;
    bool isReversed;
    float leftGain;
    float rightGain;
    /// The gain at the start of the block, before panning.
    float gain;
    /// The gain at the onset. `gain` never exceeds it, so shortening a dense cloud makes no burst.
    float maxGain;
  };

  /// The values that follow from the grain duration.
  struct Settings {
    float phasePerFrame;
    /// The mean number of active grains.
    float overlap;
    float grainGain;
    float maxStartDelayFrameCount;
  };

  /// The largest overlap at the shortest onset interval is 17 grains.
  static constexpr int kMaxGrainCount = 20;

  static void addGrain(Grain grain, StereoSpan span, const MonoBlock& phaseOffsets, float endGain,
                       StereoBlock& output);
  [[nodiscard]] Settings computeSettings(float size) const;
  void scheduleGrains(float blockPhase);
  void startGrain(float phase, float gain);

  float sampleRate_;
  float fadeInPerBlock_;
  SmoothedValue size_;
  RandomGenerator random_;
  Settings settings_{};
  std::array<Grain, kMaxGrainCount> grains_{};
  int grainCount_ = 0;
  /// The time to the next onset, in mean onset intervals.
  float intervalsUntilOnset_ = 0.0F;
  bool isNextGrainLeft_ = true;
};

}  // namespace braidlight
