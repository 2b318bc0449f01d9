#pragma once

#include <cstdint>

namespace braidlight {

inline constexpr int kMidiChannelCount = 16;
inline constexpr int kMaxMidiDataByte = 127;

/// Identifies a controller or a note.
struct MidiControl {
  bool isNote = false;
  /// 1 to 16.
  std::uint8_t channel = 0;
  /// The controller number or the note number, 0 to 127.
  std::uint8_t number = 0;

  bool operator==(const MidiControl&) const = default;
};

/// A control change, a note-on or a note-off, in any protocol.
struct MidiMessage {
  MidiControl control;
  /// The controller's position from 0 to 1; 1 for a note-on and 0 for a note-off.
  float position = 0.0F;
};

}  // namespace braidlight
