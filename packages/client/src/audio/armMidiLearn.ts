import {
  PARAMETERS_BY_KEY,
  type MidiControl,
  type ParameterKey
} from '@braidlight/logic';

import type { AudioUnitStore } from './AudioUnitStore';

/** Calls `onControl` at most once. The instance stays armed until the returned function is called. */
export function armMidiLearn(
  store: AudioUnitStore,
  paramKey: ParameterKey,
  onControl: (control: MidiControl) => void
): () => void {
  const commandCount = store.sendCommand((audioUnit) =>
    audioUnit.startMidiLearn(PARAMETERS_BY_KEY[paramKey].address)
  );
  const unsubscribe = store.subscribe(() => {
    const { appliedCommandCount, learnedMidiControl } = store.getState();
    // An older snapshot can still hold the control of the previous Learn.
    if (learnedMidiControl && appliedCommandCount >= commandCount) {
      unsubscribe();
      onControl(learnedMidiControl);
    }
  });
  return () => {
    unsubscribe();
    store.sendCommand((audioUnit) => audioUnit.stopMidiLearn());
  };
}
