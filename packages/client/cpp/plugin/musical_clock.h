#pragma once

#include <cstdint>
#include <optional>

namespace braidlight {

/// The host's musical context at the first frame of a render call. The default value stands for a
/// host that gives none. Fields need no validation.
struct Transport {
  double tempoBpm = 0.0;
  double timeSignatureNumerator = 4.0;
  double timeSignatureDenominator = 4.0;
  /// In quarter notes.
  double beatPosition = 0.0;
  bool isPlaying = false;
  /// The beat position at which the current bar started.
  double downbeatPosition = 0.0;
};

/// Extends the host's transport to every frame, with 120 BPM and 4/4 in place of missing or
/// invalid values. A beat is a quarter note. Render thread only.
class MusicalClock {
 public:
  explicit MusicalClock(double sampleRate) : frameDurationSec_(1.0 / sampleRate) {}

  void setTransport(const Transport& transport) {
    transport_ = transport;
    elapsedFrameCount_ = 0;
  }

  void advanceFrames(int frameCount) { elapsedFrameCount_ += frameCount; }

  [[nodiscard]] bool hasHostTempo() const {
    return transport_.tempoBpm > 0.0 && transport_.tempoBpm <= kMaxTempoBpm;
  }

  [[nodiscard]] double getBeatsPerSec() const;
  [[nodiscard]] double getBeatsPerBar() const;

  /// Returns the host's beat position, shifted so that each bar starts at a multiple of
  /// `getBeatsPerBar()`. Returns nothing unless the host's transport is playing.
  [[nodiscard]] std::optional<double> getBeatPosition() const;

 private:
  /// Far above any musical tempo. It excludes infinity and uninitialized values.
  static constexpr double kMaxTempoBpm = 10000.0;

  [[nodiscard]] double computeBarOffsetBeats() const;

  double frameDurationSec_;
  Transport transport_;
  std::int64_t elapsedFrameCount_ = 0;
};

}  // namespace braidlight
