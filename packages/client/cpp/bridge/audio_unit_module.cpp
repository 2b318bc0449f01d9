#include "bridge/audio_unit_module.h"

#include <utility>

#include "bridge/midi_mappings_json.h"

namespace braidlight {

AudioUnitModule::AudioUnitModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker)
    : NativeAudioUnitCxxSpec(std::move(jsInvoker)) {}

std::optional<JsSnapshot> AudioUnitModule::getSnapshot(Runtime& /*runtime*/, double instanceId) {
  const auto instance = findInstance(instanceId);
  return instance ? std::optional(convertToJs(instance->getSnapshot())) : std::nullopt;
}

std::optional<JsLoadedPreset> AudioUnitModule::getLoadedPreset(Runtime& /*runtime*/,
                                                               double instanceId) {
  const auto instance = findInstance(instanceId);
  return instance ? convertToJs(instance->getLoadedPreset()) : std::nullopt;
}

void AudioUnitModule::setParameter(Runtime& /*runtime*/, double instanceId, double address,
                                   double value) {
  if (const auto instance = findInstance(instanceId)) {
    instance->setParameter(convertToIndex(address), value);
  }
}

void AudioUnitModule::beginGesture(Runtime& /*runtime*/, double instanceId, double address) {
  if (const auto instance = findInstance(instanceId)) {
    instance->beginGesture(convertToIndex(address));
  }
}

void AudioUnitModule::endGesture(Runtime& /*runtime*/, double instanceId, double address) {
  if (const auto instance = findInstance(instanceId)) {
    instance->endGesture(convertToIndex(address));
  }
}

void AudioUnitModule::loadPreset(Runtime& /*runtime*/, double instanceId,
                                 const JsLoadedPreset& preset, double visualModeIndex) {
  if (const auto instance = findInstance(instanceId)) {
    instance->loadPreset(convertFromJs(preset), convertToIndex(visualModeIndex));
  }
}

void AudioUnitModule::setLoadedPreset(Runtime& /*runtime*/, double instanceId,
                                      const std::optional<JsLoadedPreset>& preset) {
  if (const auto instance = findInstance(instanceId)) {
    instance->setLoadedPreset(preset ? std::optional(convertFromJs(*preset)) : std::nullopt);
  }
}

void AudioUnitModule::restoreValues(Runtime& /*runtime*/, double instanceId,
                                    const JsNumbers& values) {
  if (const auto instance = findInstance(instanceId)) {
    instance->restoreValues(createPresetValues(values));
  }
}

void AudioUnitModule::setVisualMode(Runtime& /*runtime*/, double instanceId,
                                    double visualModeIndex) {
  if (const auto instance = findInstance(instanceId)) {
    instance->setVisualMode(convertToIndex(visualModeIndex));
  }
}

void AudioUnitModule::startMidiLearn(Runtime& /*runtime*/, double instanceId, double address) {
  if (const auto instance = findInstance(instanceId)) {
    instance->startMidiLearn(convertToIndex(address));
  }
}

void AudioUnitModule::stopMidiLearn(Runtime& /*runtime*/, double instanceId) {
  if (const auto instance = findInstance(instanceId)) {
    instance->stopMidiLearn();
  }
}

void AudioUnitModule::setMidiMappings(Runtime& /*runtime*/, const std::string& mappingsJson) {
  registry_.setMidiMappings(parseMidiMappingsJson(mappingsJson));
}

std::shared_ptr<PluginInstance> AudioUnitModule::findInstance(double instanceId) const {
  return registry_.findInstance(convertToIndex(instanceId));
}

}  // namespace braidlight
