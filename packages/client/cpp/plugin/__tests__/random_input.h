#pragma once

#include <array>
#include <cstdint>
#include <limits>

#include "dsp/random_generator.h"
#include "plugin/generated/factory_presets.h"
#include "plugin/plugin_instance.h"

namespace braidlight {

/// A seeded source of everything that a host and a view can send, invalid values included.
class RandomInput {
 public:
  explicit RandomInput(std::uint64_t seed) : generator_(seed) {}

  /// Returns an integer from 0 to `count` - 1.
  int generateIndex(int count) {
    return static_cast<int>(static_cast<double>(generator_.generateUnipolar()) * count);
  }

  template <typename Value, std::size_t kCount>
  Value chooseValue(const std::array<Value, kCount>& values) {
    return values[generateIndex(kCount)];
  }

  /// Makes one call that the render thread may make.
  void sendRenderEvent(PluginInstance& instance) {
    const int address = generateIndex(kParameterCount);
    const int percentile = generateIndex(100);
    if (percentile < 50) {
      instance.setHostParameter(address, generateValue(address));
    } else if (percentile < 70) {
      instance.receiveMidiBytes(generateMidiBytes());
    } else if (percentile < 85) {
      instance.receiveMidiPackets(std::array{generateMidiWord(), generateMidiWord()});
    } else if (percentile < 96) {
      instance.setTransport({generateNumber(20, 999), generateNumber(1, 13), generateNumber(1, 16),
                             generateNumber(-8, 1000), generateIndex(2) == 0,
                             generateNumber(-8, 1000)});
    } else if (percentile < 99) {
      instance.setBypassed(generateIndex(8) == 0);
    } else {
      instance.reset();
    }
  }

  /// Makes one call that only other threads may make.
  void sendCommand(PluginInstance& instance) {
    const int address = generateIndex(kParameterCount);
    const int percentile = generateIndex(100);
    if (percentile < 50) {
      instance.beginGesture(address);
      instance.setParameter(address, generateValue(address));
      instance.endGesture(address);
    } else if (percentile < 60) {
      instance.loadFactoryPreset(generateIndex(kFactoryPresets.size() + 2) - 1);
    } else if (percentile < 70) {
      instance.setMidiMappings(generateMappings());
    } else if (percentile < 75) {
      instance.restoreState(instance.getState());
    } else if (percentile < 77) {
      instance.startMidiLearn(address);
    } else if (percentile < 90) {
      instance.stopMidiLearn();
    } else {
      instance.publishParameterEvents([&](const ParameterEvent& event) {
        instance.setHostParameter(event.address, event.value);
      });
    }
  }

 private:
  /// Few enough that most messages reach a mapping.
  static constexpr int kControlNumberCount = 32;

  /// One result in four is a limit or an invalid number.
  double generateNumber(double min, double max) {
    using Limits = std::numeric_limits<double>;
    if (generateIndex(4) == 0) {
      return chooseValue(std::array{min, max, 0.0, Limits::lowest(), Limits::max(),
                                    Limits::denorm_min(), Limits::infinity(), Limits::quiet_NaN()});
    }
    return min + (max - min) * generator_.generateUnipolar();
  }

  double generateValue(int address) {
    return generateNumber(kParameters[address].min, kParameters[address].max);
  }

  std::uint8_t generateByte(int count = 256) {
    return static_cast<std::uint8_t>(generateIndex(count));
  }

  std::array<std::uint8_t, 4> generateMidiBytes() {
    const auto status = chooseValue<std::uint8_t, 4>({0x80, 0x90, 0xB0, generateByte()});
    return {status, generateByte(kControlNumberCount), generateByte(140), generateByte()};
  }

  std::uint32_t generateMidiWord() {
    std::uint32_t word = chooseValue<std::uint8_t, 3>({0x20, 0x40, generateByte()});
    const auto bytes = generateMidiBytes();
    for (const std::uint8_t byte : {bytes[0], bytes[1], bytes[2]}) {
      word = word << 8U | byte;
    }
    return word;
  }

  MidiMappingTable generateMappings() {
    MidiMappingTable mappings;
    for (const ParameterDefinition& parameter : kParameters) {
      const bool isNote = parameter.scale == ParameterScale::kBoolean && generateIndex(2) == 0;
      mappings[getIndex(parameter.address)] =
          MidiMapping{{isNote, generateByte(2), generateByte(kControlNumberCount)},
                      convertPositionToValue(parameter, generator_.generateUnipolar()),
                      convertPositionToValue(parameter, generator_.generateUnipolar()),
                      static_cast<MidiControlMode>(generateIndex(kMidiControlModeNames.size()))};
    }
    return mappings;
  }

  RandomGenerator generator_;
};

}  // namespace braidlight
