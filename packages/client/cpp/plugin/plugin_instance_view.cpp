// The view's side of PluginInstance, and the preset rules that the host's side shares.

#include "plugin/host_state.h"
#include "plugin/plugin_instance.h"

namespace braidlight {

Snapshot PluginInstance::getSnapshot() const {
  const std::scoped_lock lock(mutex_);
  const ParameterValues baseValues = store_.getValues();
  // Modulation is applied to the current values, so an edit shows even if the host is not
  // rendering.
  OrbitOutputs orbitOutputs{};
  for (int index = 0; index < kOrbitCount; ++index) {
    if (readOrbitSettings(baseValues, index).isEnabled) {
      orbitOutputs[index] = renderState_.orbitOutputs[index];
    }
  }
  return {
      .appliedCommandCount = appliedCommandCount_,
      .baseValues = baseValues,
      .modulatedValues = applyModulation(baseValues, orbitOutputs),
      .orbitOutputs = orbitOutputs,
      .wetLevel = renderState_.wetLevel,
      .hasHostTempo = renderState_.hasHostTempo,
      .isModified = preset_ && isPresetModified(*preset_, baseValues),
      .presetRevision = presetRevision_,
      .visualMode = visualMode_,
      .lastMidiControl = midiRouter_.getLastControl(),
      .learnedMidiControl = midiRouter_.getLearnedControl(),
  };
}

std::optional<LoadedPreset> PluginInstance::getLoadedPreset() const {
  const std::scoped_lock lock(mutex_);
  return preset_;
}

void PluginInstance::setParameter(int address, double value) {
  const auto lock = beginViewCommand();
  if (isValidAddress(address)) {
    store_.setValue(address, value, WriteOrigin::kPlugin);
  }
}

void PluginInstance::beginGesture(int address) {
  const auto lock = beginViewCommand();
  if (isValidAddress(address)) {
    eventQueue_.beginGesture(address);
  }
}

void PluginInstance::endGesture(int address) {
  const auto lock = beginViewCommand();
  if (isValidAddress(address)) {
    eventQueue_.endGesture(address);
  }
}

void PluginInstance::loadPreset(const LoadedPreset& preset, int visualModeIndex) {
  const auto lock = beginViewCommand();
  applyPreset(preset, convertToVisualMode(visualModeIndex).value_or(visualMode_));
}

void PluginInstance::setLoadedPreset(const std::optional<LoadedPreset>& preset) {
  const auto lock = beginViewCommand();
  replaceLoadedPreset(preset);
}

void PluginInstance::restoreValues(const PresetValues& values) {
  const auto lock = beginViewCommand();
  applyPresetValues(values);
}

void PluginInstance::setVisualMode(int visualModeIndex) {
  const auto lock = beginViewCommand();
  visualMode_ = convertToVisualMode(visualModeIndex).value_or(visualMode_);
}

void PluginInstance::startMidiLearn(int address) {
  const auto lock = beginViewCommand();
  if (isValidAddress(address)) {
    midiRouter_.startLearn(kParameters[address]);
  }
}

void PluginInstance::stopMidiLearn() {
  const auto lock = beginViewCommand();
  midiRouter_.stopLearn();
}

std::unique_lock<std::mutex> PluginInstance::beginViewCommand() {
  std::unique_lock lock(mutex_);
  ++appliedCommandCount_;
  return lock;
}

void PluginInstance::applyPreset(const LoadedPreset& preset, VisualMode visualMode) {
  applyPresetValues(preset.values);
  replaceLoadedPreset(preset);
  visualMode_ = visualMode;
}

void PluginInstance::applyPresetValues(const PresetValues& values) {
  const ParameterValues previousValues = store_.getValues();
  const ParameterStore::Transaction transaction(store_);
  for (int address = 0; address < kPresetValueCount; ++address) {
    if (!isLocked(previousValues, address)) {
      store_.setValue(address, values[address], WriteOrigin::kPlugin);
    }
  }
}

void PluginInstance::replaceLoadedPreset(const std::optional<LoadedPreset>& preset) {
  if (preset != preset_) {
    preset_ = preset;
    ++presetRevision_;
  }
}

}  // namespace braidlight
