import type { MidiMapping } from '@braidlight/logic';

import { createFakeServices } from './fakeServices';
import { advanceFrames } from './frames';
import {
  createUntitledInstance,
  openSheet,
  renderPlugin
} from './renderPlugin';
import { writeMidiMappings } from '../src/data/midiMappingStorage';

export const MIX_MAPPING: MidiMapping = {
  id: '0b6f3c52-6f0e-4c57-9d55-3a1f6c1d2e01',
  paramKey: 'mix',
  channel: 1,
  cc: 21,
  min: 0,
  max: 1,
  controlMode: 'absolute'
};
export const DAMPING_MAPPING: MidiMapping = {
  ...MIX_MAPPING,
  id: '0b6f3c52-6f0e-4c57-9d55-3a1f6c1d2e02',
  paramKey: 'damping',
  channel: 2
};

export async function renderMidiSheet(storedMappings: MidiMapping[] = []) {
  const services = createFakeServices();
  const instance = createUntitledInstance();
  const storage = services.keyValueStorage;
  writeMidiMappings(storage, storedMappings);
  const { setVisibility } = await renderPlugin({ instance, services });
  await openSheet('MIDI');

  async function sendMidi(bytes: number[]) {
    instance.receiveMidiBytes(bytes);
    await advanceFrames();
  }

  return {
    instance,
    storage,
    setVisibility,
    sendControlChange: (cc: number, value: number, channel = 1) =>
      sendMidi([0xb0 + channel - 1, cc, value]),
    tapPad: (note: number) => sendMidi([0x90, note, 100, 0x80, note, 0])
  };
}
