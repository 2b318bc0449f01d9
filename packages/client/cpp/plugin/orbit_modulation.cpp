#include "plugin/orbit_modulation.h"

#include <algorithm>

namespace braidlight {

OrbitSettings readOrbitSettings(const ParameterValues& baseValues, int orbitIndex) {
  constexpr int kAddressStride =
      getIndex(ParameterAddress::kOrbit2Enabled) - getIndex(ParameterAddress::kOrbit1Enabled);
  const auto readField = [&](ParameterAddress firstOrbitAddress) {
    return baseValues[getIndex(firstOrbitAddress) + orbitIndex * kAddressStride];
  };
  return {
      .isEnabled = readField(ParameterAddress::kOrbit1Enabled) != 0.0F,
      .mode = static_cast<OrbitMode>(readField(ParameterAddress::kOrbit1Mode)),
      .rateHz = readField(ParameterAddress::kOrbit1RateHz),
      .syncDivisionIndex = static_cast<int>(readField(ParameterAddress::kOrbit1SyncDivision)),
      .depth = readField(ParameterAddress::kOrbit1Depth),
      .targetAddress = static_cast<int>(readField(ParameterAddress::kOrbit1Target)),
  };
}

SoundValues applyModulation(const ParameterValues& baseValues, const OrbitOutputs& outputs) {
  SoundValues offsets{};
  for (int orbitIndex = 0; orbitIndex < kOrbitCount; ++orbitIndex) {
    const OrbitSettings settings = readOrbitSettings(baseValues, orbitIndex);
    if (settings.isEnabled && !isLocked(baseValues, settings.targetAddress)) {
      offsets[settings.targetAddress] += settings.depth * outputs[orbitIndex];
    }
  }
  SoundValues values{};
  std::copy_n(baseValues.begin(), values.size(), values.begin());
  for (int address = 0; address < kSoundParameterCount; ++address) {
    if (offsets[address] != 0.0F) {
      const float basePosition = convertValueToPosition(kParameters[address], values[address]);
      values[address] =
          convertPositionToValue(kParameters[address], basePosition + offsets[address]);
    }
  }
  return values;
}

}  // namespace braidlight
