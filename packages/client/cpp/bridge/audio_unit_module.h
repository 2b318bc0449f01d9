#pragma once

#include <memory>
#include <optional>
#include <string>

#include "bridge/js_types.h"
#include "plugin/instance_registry.h"

namespace braidlight {

/// Implements src/specs/NativeAudioUnit.ts. A command for a destroyed `instanceId` does nothing,
/// and a query returns null. JavaScript thread only.
class AudioUnitModule : public facebook::react::NativeAudioUnitCxxSpec<AudioUnitModule> {
 public:
  using Runtime = facebook::jsi::Runtime;

  explicit AudioUnitModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker);

  std::optional<JsSnapshot> getSnapshot(Runtime& runtime, double instanceId);
  std::optional<JsLoadedPreset> getLoadedPreset(Runtime& runtime, double instanceId);
  void setParameter(Runtime& runtime, double instanceId, double address, double value);
  void beginGesture(Runtime& runtime, double instanceId, double address);
  void endGesture(Runtime& runtime, double instanceId, double address);
  void loadPreset(Runtime& runtime, double instanceId, const JsLoadedPreset& preset,
                  double visualModeIndex);
  void setLoadedPreset(Runtime& runtime, double instanceId,
                       const std::optional<JsLoadedPreset>& preset);
  void restoreValues(Runtime& runtime, double instanceId, const JsNumbers& values);
  void setVisualMode(Runtime& runtime, double instanceId, double visualModeIndex);
  void startMidiLearn(Runtime& runtime, double instanceId, double address);
  void stopMidiLearn(Runtime& runtime, double instanceId);
  void setMidiMappings(Runtime& runtime, const std::string& mappingsJson);

 private:
  [[nodiscard]] std::shared_ptr<PluginInstance> findInstance(double instanceId) const;

  InstanceRegistry& registry_ = InstanceRegistry::getShared();
};

}  // namespace braidlight
