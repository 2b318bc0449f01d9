#include "plugin/midi_parser.h"

#include <array>
#include <limits>

namespace braidlight {
namespace {

constexpr unsigned kNoteOffStatus = 0x80;
constexpr unsigned kNoteOnStatus = 0x90;
constexpr unsigned kControlChangeStatus = 0xB0;
constexpr unsigned kFirstRealTimeStatus = 0xF8;
constexpr unsigned kChannelMask = 0x0F;
constexpr unsigned kDataByteMask = 0x7F;

constexpr unsigned kMidi1ChannelVoiceType = 0x2;
constexpr unsigned kMidi2ChannelVoiceType = 0x4;
/// Indexed by message type, from the Universal MIDI Packet format.
constexpr std::array<std::size_t, 16> kPacketWordCounts{1, 1, 1, 2, 2, 4, 1, 1,
                                                        2, 2, 2, 3, 3, 4, 4, 4};

std::optional<MidiMessage> createMessage(unsigned status, unsigned number,
                                         float controllerPosition) {
  MidiControl control{true, static_cast<std::uint8_t>((status & kChannelMask) + 1),
                      static_cast<std::uint8_t>(number)};
  switch (status & ~kChannelMask) {
    case kNoteOffStatus:
      return MidiMessage{control, 0.0F};
    case kNoteOnStatus:
      return MidiMessage{control, 1.0F};
    case kControlChangeStatus:
      control.isNote = false;
      return MidiMessage{control, controllerPosition};
    default:
      return std::nullopt;
  }
}

std::optional<MidiMessage> createMidi1Message(unsigned status, unsigned number, unsigned value) {
  auto message = createMessage(status, number, static_cast<float>(value) / kMaxMidiDataByte);
  // In MIDI 1.0, but not in MIDI 2.0, a note-on with velocity 0 is a note-off.
  if (message && value == 0) {
    message->position = 0.0F;
  }
  return message;
}

std::optional<MidiMessage> parsePacket(unsigned messageType,
                                       std::span<const std::uint32_t> packet) {
  const unsigned status = (packet[0] >> 16U) & 0xFFU;
  const unsigned number = (packet[0] >> 8U) & kDataByteMask;
  if (messageType == kMidi1ChannelVoiceType) {
    return createMidi1Message(status, number, packet[0] & kDataByteMask);
  }
  if (messageType == kMidi2ChannelVoiceType) {
    constexpr double kMaxValue = std::numeric_limits<std::uint32_t>::max();
    return createMessage(status, number, static_cast<float>(packet[1] / kMaxValue));
  }
  return std::nullopt;
}

}  // namespace

std::optional<MidiMessage> MidiByteParser::readMessage() {
  // Data bytes are read in pairs whatever the status, since every message of interest has two.
  std::optional<std::uint8_t> firstDataByte;
  while (!bytes_.empty()) {
    const std::uint8_t byte = bytes_.front();
    bytes_ = bytes_.subspan(1);
    if (byte >= kFirstRealTimeStatus) {
      continue;
    }
    if (byte > kMaxMidiDataByte) {
      status_ = byte;
      firstDataByte.reset();
    } else if (!firstDataByte) {
      firstDataByte = byte;
    } else if (const auto message = createMidi1Message(status_, *firstDataByte, byte)) {
      return message;
    } else {
      firstDataByte.reset();
    }
  }
  return std::nullopt;
}

std::optional<MidiMessage> MidiPacketParser::readMessage() {
  while (!words_.empty()) {
    const unsigned messageType = words_.front() >> 28U;
    const std::size_t wordCount = kPacketWordCounts[messageType];
    if (wordCount > words_.size()) {
      break;
    }
    const auto message = parsePacket(messageType, words_.first(wordCount));
    words_ = words_.subspan(wordCount);
    if (message) {
      return message;
    }
  }
  return std::nullopt;
}

}  // namespace braidlight
