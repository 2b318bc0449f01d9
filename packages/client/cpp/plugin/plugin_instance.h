#pragma once

#include <cstdint>
#include <functional>
#include <memory>
#include <mutex>
#include <optional>
#include <span>

#include "plugin/echo_filter.h"
#include "plugin/loaded_preset.h"
#include "plugin/midi_router.h"
#include "plugin/musical_clock.h"
#include "plugin/parameter_event_queue.h"
#include "plugin/parameter_store.h"
#include "plugin/render_buffers.h"
#include "plugin/shared_render_state.h"
#include "plugin/snapshot.h"
#include "plugin/stored_record.h"

namespace braidlight {

class Renderer;

inline constexpr double kMinSampleRate = 8000.0;
inline constexpr double kMaxSampleRate = 384000.0;

/// One instance of the effect, complete without a view. It starts on the first factory preset.
/// Every method ignores an invalid address or index and a non-finite value.
class PluginInstance {
 public:
  PluginInstance();
  ~PluginInstance();

  // The view's side, documented in src/audio/AudioUnit.ts. Any thread but the render thread.

  [[nodiscard]] Snapshot getSnapshot() const;
  [[nodiscard]] std::optional<LoadedPreset> getLoadedPreset() const;
  void setParameter(int address, double value);
  void beginGesture(int address);
  void endGesture(int address);
  void loadPreset(const LoadedPreset& preset, int visualModeIndex);
  void setLoadedPreset(const std::optional<LoadedPreset>& preset);
  void restoreValues(const PresetValues& values);
  void setVisualMode(int visualModeIndex);
  void startMidiLearn(int address);
  void stopMidiLearn();

  // The host's side. Any thread but the render thread.

  /// Allocates empty audio buffers and keeps every setting. Returns false, and changes nothing, if
  /// `sampleRate` is outside `kMinSampleRate` to `kMaxSampleRate`. Never during a render call.
  [[nodiscard]] bool allocate(double sampleRate);
  /// Never during a render call.
  void deallocate();
  void loadFactoryPreset(int presetIndex);
  void setMidiMappings(const MidiMappingTable& mappings);
  [[nodiscard]] StoredRecord getState() const;
  /// Applies `record` in one step. Returns false, and changes nothing, if it is not a host state.
  bool restoreState(const StoredRecord& record);
  /// Ends the open gestures of a view that disappears, and its MIDI Learn.
  void endAllGestures();
  /// Calls `publishEvent`, in order, for each gesture boundary and each value that the host did not
  /// write. `setHostParameter` ignores the echoes that `publishEvent` causes. One thread at a time.
  void publishParameterEvents(const std::function<void(const ParameterEvent&)>& publishEvent);

  // The host's side. Any thread: these methods neither lock nor allocate.

  /// Returns the base value, or 0 for an invalid `address`.
  [[nodiscard]] float getParameter(std::uint64_t address) const;
  void setHostParameter(std::uint64_t address, double value);
  [[nodiscard]] bool isBypassed() const { return renderState_.isBypassed; }
  void setBypassed(bool isBypassed) { renderState_.isBypassed = isBypassed; }
  /// Empties the audio buffers and restarts the Orbits before the next frame is rendered.
  void reset() { renderState_.isResetRequested = true; }
  /// Returns the longest tail that the current values and their modulation can produce.
  [[nodiscard]] double getTailSec() const;

  // Render thread.

  /// Call at the start of each of the host's render calls.
  void setTransport(const Transport& transport);
  void receiveMidiBytes(std::span<const std::uint8_t> bytes);
  /// `words` holds whole Universal MIDI Packets.
  void receiveMidiPackets(std::span<const std::uint32_t> words);
  /// Writes silence while the instance is not allocated.
  void render(const RenderBuffers& buffers);

 private:
  [[nodiscard]] std::unique_lock<std::mutex> beginViewCommand();

  // The caller holds `mutex_`.
  void applyPreset(const LoadedPreset& preset, VisualMode visualMode);
  void applyPresetValues(const PresetValues& values);
  void replaceLoadedPreset(const std::optional<LoadedPreset>& preset);

  ParameterStore store_;
  MidiRouter midiRouter_{store_};
  SharedRenderState renderState_;
  std::unique_ptr<Renderer> renderer_;
  EchoFilter echoFilter_;

  /// Guards the members below, the store's transactions and `MidiRouter::setMappings`.
  mutable std::mutex mutex_;
  ParameterEventQueue eventQueue_{store_};
  std::optional<LoadedPreset> preset_;
  VisualMode visualMode_ = VisualMode::kExpressive;
  std::uint32_t presetRevision_ = 0;
  std::uint32_t appliedCommandCount_ = 0;
};

}  // namespace braidlight
