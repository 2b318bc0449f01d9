#pragma once

#include <map>
#include <memory>
#include <mutex>

#include "plugin/plugin_instance.h"

namespace braidlight {

/// Lets the views of a process reach their instances by id. It owns no instance, and never reuses
/// an id. Any thread but the render thread.
class InstanceRegistry {
 public:
  /// Returns the registry of this process.
  static InstanceRegistry& getShared();

  /// Returns the new id, which is at least 1.
  int registerInstance(const std::shared_ptr<PluginInstance>& instance);

  /// Returns null if `instanceId` is unknown or its instance was destroyed.
  [[nodiscard]] std::shared_ptr<PluginInstance> findInstance(int instanceId) const;

  /// Replaces the mappings of every existing instance.
  void setMidiMappings(const MidiMappingTable& mappings) const;

 private:
  mutable std::mutex mutex_;
  std::map<int, std::weak_ptr<PluginInstance>> instances_;
  int lastInstanceId_ = 0;
};

}  // namespace braidlight
