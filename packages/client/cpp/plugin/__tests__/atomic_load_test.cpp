#include <gtest/gtest.h>

#include <array>
#include <atomic>
#include <functional>
#include <thread>

#include "plugin/__tests__/test_addresses.h"
#include "plugin/__tests__/test_audio.h"
#include "plugin/plugin_instance.h"

namespace braidlight {
namespace {

/// Loads two sounds in turn while rendering. Both are at Mix 0: one has an enabled Orbit on Size,
/// the other a disabled Orbit on Mix. Only a partly applied load can modulate Mix.
struct AtomicLoadThreadsTest : testing::Test {
  static PresetValues createValues(bool isOrbitEnabled) {
    PresetValues values = createPresetValues({});
    values[kMixAddress] = 0.0F;
    values[getIndex(ParameterAddress::kOrbit1Enabled)] = isOrbitEnabled ? 1.0F : 0.0F;
    values[getIndex(ParameterAddress::kOrbit1Mode)] = static_cast<float>(OrbitMode::kSync);
    values[getIndex(ParameterAddress::kOrbit1Target)] =
        static_cast<float>(isOrbitEnabled ? kSizeAddress : kMixAddress);
    return values;
  }

  static StoredRecord createState(const PresetValues& values) {
    PluginInstance savedInstance;
    savedInstance.restoreValues(values);
    return savedInstance.getState();
  }

  /// Returns how many blocks differ from their input while another thread calls `loadSound`.
  int countWetBlocks(const std::function<void(int soundIndex)>& loadSound) {
    loadSound(0);
    EXPECT_TRUE(instance.allocate(kTestSampleRate));
    std::atomic<bool> isRendering = true;
    std::thread loader([&] {
      for (int soundIndex = 0; isRendering; soundIndex = 1 - soundIndex) {
        loadSound(soundIndex);
      }
    });
    const TestAudio input = createNoise(64);
    int wetBlockCount = 0;
    for (int blockIndex = 0; blockIndex < 5000; ++blockIndex) {
      // Beat 1 is the peak of a one-bar cycle.
      instance.setTransport({.tempoBpm = 120.0, .beatPosition = 1.0, .isPlaying = true});
      TestAudio output = input;
      instance.render(output.getBuffers());
      wetBlockCount += output == input ? 0 : 1;
    }
    isRendering = false;
    loader.join();
    return wetBlockCount;
  }

  PluginInstance instance;
  std::array<PresetValues, 2> sounds{createValues(false), createValues(true)};
};

TEST_F(AtomicLoadThreadsTest, APresetLoadsInOneStep) {
  const auto loadSound = [&](int index) { instance.loadPreset({"id", "name", sounds[index]}, 0); };

  EXPECT_EQ(countWetBlocks(loadSound), 0);
}

TEST_F(AtomicLoadThreadsTest, AStateRestoresInOneStep) {
  const std::array states{createState(sounds[0]), createState(sounds[1])};

  EXPECT_EQ(countWetBlocks([&](int index) { instance.restoreState(states[index]); }), 0);
}

}  // namespace
}  // namespace braidlight
