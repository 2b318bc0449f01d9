#include <gtest/gtest.h>

#include <array>
#include <atomic>
#include <memory>
#include <thread>
#include <vector>

#include "plugin/__tests__/random_input.h"
#include "plugin/__tests__/test_addresses.h"
#include "plugin/__tests__/test_audio.h"
#include "plugin/instance_registry.h"
#include "plugin/triple_buffer.h"

namespace braidlight {
namespace {

constexpr int kFrameCount = 24000;
constexpr int kHostBlockFrameCount = 100;
/// The last factory preset uses grains and Ghost.
constexpr int kTexturePresetIndex = kFactoryPresets.size() - 1;

TestAudio renderUneditedInstance() {
  PluginInstance instance;
  instance.loadFactoryPreset(kTexturePresetIndex);
  EXPECT_TRUE(instance.allocate(kTestSampleRate));
  TestAudio audio = createNoise(kFrameCount);
  instance.render(audio.getBuffers());
  return audio;
}

/// Renders on the calling thread while another thread edits and reads the instance.
void renderEditedInstance(int seed) {
  PluginInstance instance;
  EXPECT_TRUE(instance.allocate(kTestSampleRate));
  std::atomic<bool> isRendering = true;
  std::atomic<int> commandCount = 0;
  std::thread editor([&] {
    RandomInput random(seed);
    for (; isRendering; ++commandCount) {
      random.sendCommand(instance);
      EXPECT_LE(instance.getSnapshot().wetLevel, 1.0F);
      std::this_thread::yield();
    }
  });
  RandomInput random(seed);
  for (int frameIndex = 0; frameIndex < kFrameCount || commandCount < 100;
       frameIndex += kHostBlockFrameCount) {
    random.sendRenderEvent(instance);
    instance.render(createNoise(kHostBlockFrameCount).getBuffers());
    std::this_thread::yield();
  }
  isRendering = false;
  editor.join();
}

TEST(Threads, EightEditedInstancesDoNotAffectAnother) {
  const TestAudio expectedAudio = renderUneditedInstance();
  std::array<std::thread, 8> threads;
  for (int index = 0; index < std::ssize(threads); ++index) {
    threads[index] = std::thread(renderEditedInstance, index);
  }

  const TestAudio audio = renderUneditedInstance();

  for (std::thread& thread : threads) {
    thread.join();
  }
  EXPECT_TRUE(audio == expectedAudio);
}

TEST(Threads, TheRenderThreadNeverCopiesPartOfATransaction) {
  constexpr int kFirstAddress = getIndex(ParameterAddress::kOrbit1Depth);
  constexpr int kSecondAddress = getIndex(ParameterAddress::kOrbit2Depth);
  constexpr int kTransactionCount = 50000;
  ParameterStore store;
  std::thread writer([&] {
    for (int count = 1; count <= kTransactionCount; ++count) {
      const ParameterStore::Transaction transaction(store);
      const double value = static_cast<double>(count) / kTransactionCount;
      store.setValue(kFirstAddress, value, WriteOrigin::kPlugin);
      store.setValue(kSecondAddress, value, WriteOrigin::kPlugin);
    }
  });

  ParameterValues values{};
  std::uint64_t writeCount = 0;
  while (values[kFirstAddress] == values[kSecondAddress] && values[kFirstAddress] < 1.0F) {
    store.copyIfChanged(values, writeCount);
  }

  writer.join();
  EXPECT_EQ(values[kFirstAddress], values[kSecondAddress]);
}

TEST(Threads, TheHostIsToldTheLastOfManyMidiValues) {
  constexpr int kLastCount = 50000;
  PluginInstance instance;
  instance.setMidiMappings({MidiMapping{.control = {false, kOmniChannel, 21}}});
  std::atomic<bool> isRendering = true;
  std::thread renderThread([&] {
    for (int count = 1; count <= kLastCount; ++count) {
      const auto controlValue = static_cast<std::uint8_t>(count < kLastCount ? count % 127 : 127);
      instance.receiveMidiBytes(std::array<std::uint8_t, 3>{0xB0, 21, controlValue});
    }
    isRendering = false;
  });
  float hostValue = 0.0F;
  const auto recordAndEcho = [&](const ParameterEvent& event) {
    hostValue = event.value;
    instance.setHostParameter(event.address, event.value);
  };

  while (isRendering) {
    instance.publishParameterEvents(recordAndEcho);
  }
  instance.publishParameterEvents(recordAndEcho);

  renderThread.join();
  EXPECT_EQ(hostValue, 1.0F);
}

TEST(Threads, AnInstanceIsDestroyedWhileAViewUsesItThroughTheRegistry) {
  constexpr int kInstanceCount = 500;
  InstanceRegistry registry;
  std::atomic<int> instanceId = 0;
  std::thread hostThread([&] {
    while (instanceId < kInstanceCount) {
      const auto instance = std::make_shared<PluginInstance>();
      instanceId = registry.registerInstance(instance);
      std::this_thread::yield();
    }
  });

  while (instanceId < kInstanceCount) {
    registry.setMidiMappings({});
    if (const auto instance = registry.findInstance(instanceId)) {
      instance->setParameter(kSizeAddress, 1.0);
    }
    std::this_thread::yield();
  }

  hostThread.join();
  EXPECT_EQ(registry.findInstance(instanceId), nullptr);
}

TEST(Threads, ATripleBufferDeliversWholeValuesUpToTheLast) {
  constexpr int kLastCount = 50000;
  TripleBuffer<std::array<int, 2>> buffer;
  std::thread writer([&] {
    for (int count = 1; count <= kLastCount; ++count) {
      buffer.writeValue({count, count});
    }
  });

  std::array<int, 2> counts{};
  while (counts[0] == counts[1] && counts[0] < kLastCount) {
    if (const auto* newCounts = buffer.readNewValue()) {
      counts = *newCounts;
    }
  }

  writer.join();
  EXPECT_EQ(counts, (std::array{kLastCount, kLastCount}));
}

}  // namespace
}  // namespace braidlight
