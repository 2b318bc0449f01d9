// The host's side of PluginInstance, including the render thread's methods.

#include <algorithm>

#include "plugin/generated/factory_presets.h"
#include "plugin/host_state.h"
#include "plugin/midi_parser.h"
#include "plugin/plugin_instance.h"
#include "plugin/renderer.h"

namespace braidlight {

PluginInstance::PluginInstance() {
  loadFactoryPreset(0);
  // The host reads the initial values itself.
  eventQueue_.drainEvents();
}

PluginInstance::~PluginInstance() = default;

bool PluginInstance::allocate(double sampleRate) {
  const bool isSupported = sampleRate >= kMinSampleRate && sampleRate <= kMaxSampleRate;
  if (isSupported) {
    deallocate();
    const std::scoped_lock lock(mutex_);
    renderer_ = std::make_unique<Renderer>(sampleRate, store_, renderState_);
  }
  return isSupported;
}

void PluginInstance::deallocate() {
  renderer_ = nullptr;
  renderState_.wetLevel = 0.0F;
}

void PluginInstance::loadFactoryPreset(int presetIndex) {
  if (presetIndex < 0 || presetIndex >= std::ssize(kFactoryPresets)) {
    return;
  }
  const FactoryPreset& preset = kFactoryPresets[presetIndex];
  const std::scoped_lock lock(mutex_);
  applyPreset({preset.id, preset.name, preset.values}, preset.visualMode);
}

void PluginInstance::setMidiMappings(const MidiMappingTable& mappings) {
  const std::scoped_lock lock(mutex_);
  midiRouter_.setMappings(mappings);
}

StoredRecord PluginInstance::getState() const {
  const std::scoped_lock lock(mutex_);
  return serializeHostState({store_.getValues(), preset_, visualMode_});
}

bool PluginInstance::restoreState(const StoredRecord& record) {
  const std::optional<HostState> state = parseHostState(record);
  if (!state) {
    return false;
  }
  const std::scoped_lock lock(mutex_);
  replaceLoadedPreset(state->preset);
  visualMode_ = state->visualMode;
  echoFilter_.reset();
  const ParameterStore::Transaction transaction(store_);
  for (int address = 0; address < kParameterCount; ++address) {
    store_.setValue(address, state->values[address], WriteOrigin::kHost);
  }
  return true;
}

void PluginInstance::endAllGestures() {
  const std::scoped_lock lock(mutex_);
  eventQueue_.endAllGestures();
  midiRouter_.stopLearn();
}

void PluginInstance::publishParameterEvents(
    const std::function<void(const ParameterEvent&)>& publishEvent) {
  std::unique_lock lock(mutex_);
  const std::vector<ParameterEvent> events = eventQueue_.drainEvents();
  // The host may call back into this instance from `publishEvent`.
  lock.unlock();
  for (const ParameterEvent& event : events) {
    echoFilter_.expectEcho(event.address, event.value);
    publishEvent(event);
  }
}

float PluginInstance::getParameter(std::uint64_t address) const {
  return address < kParameters.size() ? store_.getValue(static_cast<int>(address)) : 0.0F;
}

void PluginInstance::setHostParameter(std::uint64_t address, double value) {
  // Storing an echo could undo a write made since its event was queued.
  if (address < kParameters.size() && !echoFilter_.consumeEcho(static_cast<int>(address), value)) {
    store_.setValue(static_cast<int>(address), value, WriteOrigin::kHost);
  }
}

double PluginInstance::getTailSec() const { return Renderer::computeTailSec(store_.getValues()); }

void PluginInstance::setTransport(const Transport& transport) {
  if (renderer_) {
    renderer_->setTransport(transport);
  }
}

void PluginInstance::receiveMidiBytes(std::span<const std::uint8_t> bytes) {
  MidiByteParser parser(bytes);
  while (const std::optional<MidiMessage> message = parser.readMessage()) {
    midiRouter_.routeMessage(*message);
  }
}

void PluginInstance::receiveMidiPackets(std::span<const std::uint32_t> words) {
  MidiPacketParser parser(words);
  while (const std::optional<MidiMessage> message = parser.readMessage()) {
    midiRouter_.routeMessage(*message);
  }
}

void PluginInstance::render(const RenderBuffers& buffers) {
  if (renderer_) {
    renderer_->render(buffers);
    return;
  }
  for (float* output : {buffers.outputLeft, buffers.outputRight}) {
    if (output != nullptr) {
      std::fill_n(output, buffers.frameCount, 0.0F);
    }
  }
}

}  // namespace braidlight
