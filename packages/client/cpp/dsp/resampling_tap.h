#pragma once

#include <array>

#include "dsp/audio_block.h"
#include "dsp/stereo_history.h"

namespace braidlight {

/// A read position that moves through a history at the speed of one musical interval. It
/// interpolates with a windowed sinc, which is also the anti-aliasing filter of upward intervals.
class ResamplingTap {
 public:
  static constexpr int kMaxSemitones = 12;
  static constexpr int kMaxSpeed = 2;
  /// 24 coefficients reach -60 dB within a transition band of 0.17 cycles per frame.
  static constexpr int kKernelLength = 24;
  /// The longest span that one block reads.
  static constexpr int kMaxReadFrameCount = kMaxSpeed * kBlockFrameCount + kKernelLength;

  /// The first instance in a process computes the shared kernels. Not on the render thread.
  ResamplingTap();

  /// Sets the interval, within `kMaxSemitones` of 0. Render thread.
  void setSemitones(int semitones);

  /// Sets the age of the frame that the next `render` starts on. Render thread.
  void setAge(double ageFrameCount) { ageFrameCount_ = ageFrameCount; }

  /// Render thread.
  [[nodiscard]] int getSemitones() const { return semitones_; }

  /// Returns the frames read per frame rendered. Render thread.
  [[nodiscard]] double getSpeed() const { return speed_; }

  /// Render thread.
  [[nodiscard]] double getAge() const { return ageFrameCount_; }

  /// Reads one block. Call it once after each write to `history`. Render thread.
  void render(const StereoHistory& history, StereoBlock& output);

 private:
  /// Rounding the position to 1/256 of a frame adds noise 76 dB below a 1 kHz tone at 48 kHz.
  static constexpr int kPhaseBitCount = 8;
  static constexpr int kPhaseCount = 1 << kPhaseBitCount;
  /// Upward intervals share a cutoff per half octave; downward intervals need no lower cutoff.
  static constexpr int kSemitonesPerTable = 6;

  using Kernel = std::array<float, kKernelLength>;
  using KernelTable = std::array<Kernel, kPhaseCount>;

  struct KernelBank {
    KernelBank();
    alignas(16) std::array<KernelTable, kMaxSemitones / kSemitonesPerTable + 1> tables{};
  };

  static const KernelBank& getKernelBank();
  void interpolateBlock(const StereoHistory& history, StereoBlock& output) const;

  const KernelBank* kernelBank_;
  int semitones_ = 0;
  double speed_ = 1.0;
  double ageFrameCount_ = kBlockFrameCount;
};

}  // namespace braidlight
