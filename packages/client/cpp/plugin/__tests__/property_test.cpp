#include <gtest/gtest.h>

#include <algorithm>
#include <cmath>
#include <cstdlib>
#include <string>

#include "plugin/__tests__/random_input.h"
#include "plugin/__tests__/test_audio.h"

namespace braidlight {
namespace {

constexpr double kSessionDurationSec = 5.0;
constexpr std::array kSampleRates{8000.0, 22050.0, 44100.0, 48000.0, 96000.0, 192000.0, 384000.0};
constexpr std::array kAmplitudes{
    0.0F, 0.0F, 1e-40F, 0.1F, 0.1F, 1.0F, 30.0F, 1e30F, std::numeric_limits<float>::infinity()};

double getTotalDurationSec() {
  const char* text = std::getenv("BRAIDLIGHT_PROPERTY_TEST_SEC");
  return text == nullptr ? 60.0 : std::stod(text);
}

/// The dry gain is at most 1 and the wet signal is at most full scale.
testing::AssertionResult isBounded(const std::vector<float>& input,
                                   const std::vector<float>& output) {
  for (std::size_t index = 0; index < input.size(); ++index) {
    const float dryMagnitude = std::isfinite(input[index]) ? std::abs(input[index]) : 0.0F;
    if (!(std::abs(output[index]) <= 1.0001F * dryMagnitude + 1.0F)) {
      return testing::AssertionFailure() << "input " << input[index] << " gave " << output[index];
    }
  }
  return testing::AssertionSuccess();
}

bool isInRange(const Snapshot& snapshot) {
  for (int address = 0; address < kSoundParameterCount; ++address) {
    const float value = snapshot.modulatedValues[address];
    if (!(value >= kParameters[address].min && value <= kParameters[address].max)) {
      return false;
    }
  }
  return std::abs(snapshot.orbitOutputs[0]) <= 1.0F && std::abs(snapshot.orbitOutputs[1]) <= 1.0F &&
         snapshot.wetLevel <= 1.0F;
}

/// Renders at one sample rate, with one density of events and one range of block sizes.
void runSession(PluginInstance& instance, RandomInput& random) {
  const double sampleRate = random.chooseValue(kSampleRates);
  const int maxFrameCount = random.chooseValue(std::array{70, 512, 4096});
  const int blocksPerEvent = random.chooseValue(std::array{1, 4, 32});
  float amplitude = 1.0F;
  ASSERT_TRUE(instance.allocate(sampleRate));

  for (int frameIndex = 0; frameIndex < kSessionDurationSec * sampleRate;) {
    if (random.generateIndex(blocksPerEvent) == 0) {
      random.sendRenderEvent(instance);
      random.sendCommand(instance);
      ASSERT_TRUE(isInRange(instance.getSnapshot()));
    }
    if (random.generateIndex(16) == 0) {
      amplitude = random.chooseValue(kAmplitudes);
    }
    const int frameCount = random.generateIndex(maxFrameCount + 1);
    const TestAudio input = createNoise(frameCount, amplitude, frameIndex);
    TestAudio output = input;
    instance.render(output.getBuffers());
    ASSERT_TRUE(isBounded(input.left, output.left));
    ASSERT_TRUE(isBounded(input.right, output.right));
    frameIndex += frameCount;
  }
}

TEST(Property, RandomInputGivesFiniteOutputWithNoOverload) {
  PluginInstance instance;
  RandomInput random(1);
  for (int index = 0; index * kSessionDurationSec < getTotalDurationSec(); ++index) {
    ASSERT_NO_FATAL_FAILURE(runSession(instance, random)) << "at session index " << index;
  }
}

}  // namespace
}  // namespace braidlight
