import { PARAMETERS_BY_KEY, type ParameterKey } from '@braidlight/logic';

import { createPluginInstance } from '../../../../dev/addon/createPluginInstance';
import type { PluginInstance } from '../../../../dev/addon/PluginInstance';
import { applySettings, type Settings } from '../../test/audio/render';
import {
  mapChannels,
  REFERENCE_SAMPLE_RATE,
  type StereoSignal
} from '../../test/audio/signals';

/** Every stage and both Orbits are active, and the output is all wet. */
export const FULL_CHAIN_SETTINGS: Settings = {
  mix: 1,
  grainAmount: 0.6,
  ghostAmount: 0.7,
  orbit1Enabled: true,
  orbit1RateHz: 3,
  orbit2Enabled: true,
  orbit2Mode: 'coupled',
  orbit2RateHz: 2,
  orbit2Target: 'size'
};

const openInstances: PluginInstance[] = [];

afterEach(() => {
  openInstances.splice(0).forEach((instance) => instance.destroy());
});

/** Returns an allocated instance with `settings` over the defaults. It is destroyed after the test. */
export function createInstance(
  settings: Settings = {},
  sampleRate = REFERENCE_SAMPLE_RATE
) {
  const instance = createPluginInstance();
  openInstances.push(instance);
  instance.restoreState({ formatVersion: 1 });
  applySettings(instance, settings);
  instance.allocate(sampleRate);
  return instance;
}

export function getAddress(key: ParameterKey) {
  return PARAMETERS_BY_KEY[key].address;
}

export function getBaseValue(instance: PluginInstance, key: ParameterKey) {
  return instance.getSnapshot()!.baseValues[getAddress(key)]!;
}

/** Processes `input` in one render call, and returns the output. */
export function renderSignal(instance: PluginInstance, input: StereoSignal) {
  const output = mapChannels(input, ({ length }) => new Float32Array(length));
  instance.render([input.left, input.right], [output.left, output.right]);
  return output;
}

/** Unlike `===`, this distinguishes 0 from -0. */
export function areBitIdentical(first: StereoSignal, second: StereoSignal) {
  const getBytes = ({ buffer, byteOffset, byteLength }: Float32Array) =>
    Buffer.from(buffer, byteOffset, byteLength);
  return (
    getBytes(first.left).equals(getBytes(second.left)) &&
    getBytes(first.right).equals(getBytes(second.right))
  );
}
