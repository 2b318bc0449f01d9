import {
  serializeMidiMappings,
  type MidiMapping,
  type ParameterKey
} from '@braidlight/logic';

import type { PluginInstance } from '../../../../../dev/addon/PluginInstance';
import type { Settings } from '../../../test/audio/render';
import { createInstance, getBaseValue } from '../testInstance';

const COMMON_FIELDS = {
  id: '0b9f6c1e-52d3-4a77-9c41-7e0d8a3b5f26',
  channel: 1,
  min: 0,
  max: 1,
  controlMode: 'absolute'
} as const;

export const SIZE_MAPPING: MidiMapping = {
  ...COMMON_FIELDS,
  paramKey: 'size',
  cc: 21
};
export const FREEZE_PAD_MAPPING: MidiMapping = {
  ...COMMON_FIELDS,
  paramKey: 'freezeEnabled',
  noteNumber: 36
};

export const PAD_PRESS = [0x90, 36, 100];
export const PAD_RELEASE = [0x80, 36, 64];

/** Size starts at 0.5. */
export function createMappedInstance(
  mapping: MidiMapping,
  settings: Settings = {}
) {
  const instance = createInstance({ size: 0.5, ...settings });
  instance.setMidiMappings(serializeMidiMappings([mapping]));
  return instance;
}

/** Sends each value as CC 21 on channel 1, and returns the parameter's value after each. */
export function sendControlValues(
  instance: PluginInstance,
  controlValues: number[],
  key: ParameterKey = 'size'
) {
  return controlValues.map((controlValue) => {
    instance.receiveMidiBytes([0xb0, 21, controlValue]);
    return Number(getBaseValue(instance, key).toFixed(3));
  });
}
