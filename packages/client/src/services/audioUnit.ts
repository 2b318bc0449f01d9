import type { AudioUnit } from '../audio/AudioUnit';
import NativeAudioUnit from '../specs/NativeAudioUnit';

/** Binds the process-wide TurboModule to one instance. */
export function createAudioUnit(instanceId: number): AudioUnit {
  return {
    getSnapshot: () => NativeAudioUnit.getSnapshot(instanceId),
    getLoadedPreset: () => NativeAudioUnit.getLoadedPreset(instanceId),
    setParameter: (address, value) =>
      NativeAudioUnit.setParameter(instanceId, address, value),
    beginGesture: (address) =>
      NativeAudioUnit.beginGesture(instanceId, address),
    endGesture: (address) => NativeAudioUnit.endGesture(instanceId, address),
    loadPreset: (preset, visualModeIndex) =>
      NativeAudioUnit.loadPreset(instanceId, preset, visualModeIndex),
    setLoadedPreset: (preset) =>
      NativeAudioUnit.setLoadedPreset(instanceId, preset),
    restoreValues: (values) =>
      NativeAudioUnit.restoreValues(instanceId, values),
    setVisualMode: (visualModeIndex) =>
      NativeAudioUnit.setVisualMode(instanceId, visualModeIndex),
    startMidiLearn: (address) =>
      NativeAudioUnit.startMidiLearn(instanceId, address),
    stopMidiLearn: () => NativeAudioUnit.stopMidiLearn(instanceId),
    setMidiMappings: (mappingsJson) =>
      NativeAudioUnit.setMidiMappings(mappingsJson)
  };
}
