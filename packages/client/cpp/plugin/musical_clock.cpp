#include "plugin/musical_clock.h"

#include <cmath>

namespace braidlight {
namespace {

constexpr double kFallbackTempoBpm = 120.0;
constexpr double kSecondsPerMinute = 60.0;
constexpr double kBeatsPerWholeNote = 4.0;
/// Far above any time signature or song position. They exclude infinity and uninitialized values.
constexpr double kMaxTimeSignatureTerm = 1024.0;
constexpr double kMaxBeatPosition = 1e12;
/// Above the error of a downbeat position that the host has rounded to a frame.
constexpr double kDownbeatToleranceBars = 1e-3;

bool isValidTimeSignatureTerm(double term) { return term >= 1.0 && term <= kMaxTimeSignatureTerm; }

}  // namespace

double MusicalClock::getBeatsPerSec() const {
  return (hasHostTempo() ? transport_.tempoBpm : kFallbackTempoBpm) / kSecondsPerMinute;
}

double MusicalClock::getBeatsPerBar() const {
  const double numerator = transport_.timeSignatureNumerator;
  const double denominator = transport_.timeSignatureDenominator;
  const bool isValid = isValidTimeSignatureTerm(numerator) && isValidTimeSignatureTerm(denominator);
  return isValid ? kBeatsPerWholeNote * numerator / denominator : kBeatsPerWholeNote;
}

std::optional<double> MusicalClock::getBeatPosition() const {
  if (transport_.isPlaying && hasHostTempo() &&
      std::abs(transport_.beatPosition) <= kMaxBeatPosition) {
    const double elapsedSec = static_cast<double>(elapsedFrameCount_) * frameDurationSec_;
    return transport_.beatPosition - computeBarOffsetBeats() + elapsedSec * getBeatsPerSec();
  }
  return std::nullopt;
}

/// The offset is 0 until the song has had a partial bar or a change of time signature.
double MusicalClock::computeBarOffsetBeats() const {
  const double beatsPerBar = getBeatsPerBar();
  const double downbeatPosition = transport_.downbeatPosition;
  // At a bar line, a host may still report the previous downbeat. A more distant one is invalid.
  const bool isValid = std::abs(transport_.beatPosition - downbeatPosition) < 2.0 * beatsPerBar;
  if (!isValid) {
    return 0.0;
  }
  const double barIndex = std::floor(downbeatPosition / beatsPerBar + kDownbeatToleranceBars);
  return downbeatPosition - barIndex * beatsPerBar;
}

}  // namespace braidlight
