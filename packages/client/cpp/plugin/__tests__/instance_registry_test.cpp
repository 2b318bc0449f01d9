#include "plugin/instance_registry.h"

#include <gtest/gtest.h>

#include "plugin/__tests__/test_addresses.h"

namespace braidlight {
namespace {

struct InstanceRegistryTest : testing::Test {
  InstanceRegistry registry;
  std::shared_ptr<PluginInstance> instance = std::make_shared<PluginInstance>();
  int instanceId = registry.registerInstance(instance);
};

TEST_F(InstanceRegistryTest, FindsARegisteredInstance) {
  EXPECT_EQ(registry.findInstance(instanceId), instance);
}

TEST_F(InstanceRegistryTest, FindsNothingForAnUnknownId) {
  EXPECT_EQ(registry.findInstance(-1), nullptr);
}

TEST_F(InstanceRegistryTest, FindsNothingForADestroyedInstance) {
  instance = nullptr;

  EXPECT_EQ(registry.findInstance(instanceId), nullptr);
}

TEST_F(InstanceRegistryTest, DoesNotReuseTheIdOfADestroyedInstance) {
  instance = std::make_shared<PluginInstance>();

  EXPECT_NE(registry.registerInstance(instance), instanceId);
}

TEST_F(InstanceRegistryTest, SetsMappingsPastADestroyedInstance) {
  const auto laterInstance = std::make_shared<PluginInstance>();
  registry.registerInstance(laterInstance);
  instance = nullptr;

  registry.setMidiMappings({MidiMapping{.control = {false, kOmniChannel, 21}}});

  laterInstance->receiveMidiBytes(std::array<std::uint8_t, 3>{0xB0, 21, 127});
  EXPECT_EQ(laterInstance->getParameter(kMixAddress), 1.0F);
}

}  // namespace
}  // namespace braidlight
