#pragma once

#include <array>

#include "dsp/line_lengths.h"
#include "dsp/line_mixing.h"
#include "dsp/one_pole.h"
#include "dsp/simd.h"

namespace braidlight {

/// The loss of each feedback line: the decay law's gain at 707 Hz, with a shelf and a low-pass that
/// make bass ring longer and treble shorter, as in the measured hall. Render thread only.
class DampingFilter {
 public:
  struct Settings {
    LineLengths lengths{};
    float decaySec = 0.0F;
    float damping = 0.0F;
    /// Removes all loss.
    bool isFrozen = false;

    bool operator==(const Settings&) const = default;
  };

  explicit DampingFilter(double sampleRate);

  /// Returns the decay time of the lowest frequencies, which is the longest. Any thread.
  static double computeBassDecaySec(double decaySec, double damping);

  void reset();

  /// Filters one block. `output` includes `kHadamardGain` for the mix that follows.
  void process(const LineSpans& input, const Settings& settings, LineBlocks& output);

 private:
  struct Coefficients {
    Float4 inputGain;
    Float4 bassGain;
    Float4 pole;
  };

  /// Four lines, one per vector lane.
  struct LineGroup {
    Coefficients coefficients;
    Float4 bass;
    Float4 output;
  };

  static constexpr int kGroupCount = kLineCount / kLaneCount;

  void designTargets();
  void startRamp();
  void finishRamp();
  template <bool kIsRamping>
  void filterBlock(const LineSpans& input, LineBlocks& output);

  float sampleRate_;
  OnePoleDesigner designer_;
  float shelfPole_;
  /// 4 sin^2(w / 2) at 707 Hz.
  float midFrequencyTerm_;
  int rampBlockCount_;

  bool hasSettings_ = false;
  Settings settings_;
  int remainingBlockCount_ = 0;
  std::array<LineGroup, kGroupCount> groups_{};
  std::array<Coefficients, kGroupCount> targets_{};
  std::array<Coefficients, kGroupCount> stepsPerFrame_{};
};

}  // namespace braidlight
