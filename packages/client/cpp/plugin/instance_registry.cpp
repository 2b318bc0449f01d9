#include "plugin/instance_registry.h"

namespace braidlight {

InstanceRegistry& InstanceRegistry::getShared() {
  static InstanceRegistry registry;
  return registry;
}

int InstanceRegistry::registerInstance(const std::shared_ptr<PluginInstance>& instance) {
  const std::scoped_lock lock(mutex_);
  std::erase_if(instances_, [](const auto& entry) { return entry.second.expired(); });
  instances_[++lastInstanceId_] = instance;
  return lastInstanceId_;
}

std::shared_ptr<PluginInstance> InstanceRegistry::findInstance(int instanceId) const {
  const std::scoped_lock lock(mutex_);
  const auto entry = instances_.find(instanceId);
  return entry == instances_.end() ? nullptr : entry->second.lock();
}

void InstanceRegistry::setMidiMappings(const MidiMappingTable& mappings) const {
  const std::scoped_lock lock(mutex_);
  for (const auto& [instanceId, weakInstance] : instances_) {
    if (const std::shared_ptr<PluginInstance> instance = weakInstance.lock()) {
      instance->setMidiMappings(mappings);
    }
  }
}

}  // namespace braidlight
