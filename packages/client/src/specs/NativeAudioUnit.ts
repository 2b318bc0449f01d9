import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen reads only this file, so it restates the types of audio/AudioUnit.ts, which documents them.

export type LoadedPreset = {
  id: string;
  name: string;
  values: ReadonlyArray<number>;
};

export type MidiControl = {
  isNote: boolean;
  channel: number;
  number: number;
};

export type Snapshot = {
  appliedCommandCount: number;
  baseValues: ReadonlyArray<number>;
  modulatedValues: ReadonlyArray<number>;
  orbitOutputs: ReadonlyArray<number>;
  wetLevel: number;
  hasHostTempo: boolean;
  isModified: boolean;
  presetRevision: number;
  visualModeIndex: number;
  lastMidiControl?: MidiControl;
  learnedMidiControl?: MidiControl;
};

/** A command for a destroyed `instanceId` does nothing, and a query returns null. */
export interface Spec extends TurboModule {
  getSnapshot(instanceId: number): Snapshot | null;
  getLoadedPreset(instanceId: number): LoadedPreset | null;
  setParameter(instanceId: number, address: number, value: number): void;
  beginGesture(instanceId: number, address: number): void;
  endGesture(instanceId: number, address: number): void;
  loadPreset(
    instanceId: number,
    preset: LoadedPreset,
    visualModeIndex: number
  ): void;
  setLoadedPreset(instanceId: number, preset: LoadedPreset | null): void;
  restoreValues(instanceId: number, values: ReadonlyArray<number>): void;
  setVisualMode(instanceId: number, visualModeIndex: number): void;
  startMidiLearn(instanceId: number, address: number): void;
  stopMidiLearn(instanceId: number): void;
  setMidiMappings(mappingsJson: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioUnit');
