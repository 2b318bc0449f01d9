#pragma once

#include <cstdint>
#include <optional>
#include <span>

#include "plugin/midi_message.h"

// Both parsers skip every message but control change, note-on and note-off, and drop a truncated
// message. They neither lock nor allocate: any thread.

namespace braidlight {

/// Parses a MIDI 1.0 byte stream, with running status and interleaved real-time bytes.
class MidiByteParser {
 public:
  explicit MidiByteParser(std::span<const std::uint8_t> bytes) : bytes_(bytes) {}

  /// Returns nothing at the end of the stream.
  std::optional<MidiMessage> readMessage();

 private:
  std::span<const std::uint8_t> bytes_;
  std::uint8_t status_ = 0;
};

/// Parses Universal MIDI Packets of the MIDI 1.0 and MIDI 2.0 protocols, from every group.
class MidiPacketParser {
 public:
  explicit MidiPacketParser(std::span<const std::uint32_t> words) : words_(words) {}

  /// Returns nothing at the end of the stream.
  std::optional<MidiMessage> readMessage();

 private:
  std::span<const std::uint32_t> words_;
};

}  // namespace braidlight
