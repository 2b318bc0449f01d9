import { PARAMETERS_BY_KEY, type ParameterKey } from '@braidlight/logic';

import { createPluginInstance } from '../../../../dev/addon/createPluginInstance';
import type { PluginInstance } from '../../../../dev/addon/PluginInstance';
import { mapChannels, sliceSignal, type StereoSignal } from './signals';

/** Values are spelled as in a preset file: `0.5`, `true`, `'sync'`. */
export type Settings = Partial<Record<ParameterKey, number | boolean | string>>;

export interface RenderOptions {
  /** What `settings` are applied over: a new instance, or the index of a factory preset. */
  initialState?: 'defaults' | 'newInstance' | number;
  /** Later changes, in time order. */
  events?: readonly { timeSec: number; settings: Settings }[];
}

/** The settings that the sound targets refer to. Every other parameter is at its default. */
export const REFERENCE_SETTINGS: Settings = {
  mix: 1,
  size: 0.6,
  damping: 0,
  predelayMs: 0
};

/** Writes `settings` as host automation. */
export function applySettings(
  instance: PluginInstance,
  settings: Settings
): void {
  for (const [key, value] of Object.entries(settings)) {
    const { address, choices } = PARAMETERS_BY_KEY[key as ParameterKey];
    if (typeof value === 'string' && !choices.includes(value)) {
      throw new RangeError(`${key} has no choice "${value}"`);
    }
    instance.setHostParameter(
      address,
      typeof value === 'string' ? choices.indexOf(value) : Number(value)
    );
  }
}

/** Processes `input` with an instance of its own, and returns an output of the same length. */
export function renderEffect(
  input: StereoSignal,
  settings: Settings,
  { initialState = 'defaults', events = [] }: RenderOptions = {}
): StereoSignal {
  const instance = createPluginInstance();
  if (initialState === 'defaults') {
    instance.restoreState({ formatVersion: 1 });
  } else if (initialState !== 'newInstance') {
    instance.loadFactoryPreset(initialState);
  }
  instance.allocate(input.sampleRate);

  const output = mapChannels(input, (samples) => samples.slice());
  [{ timeSec: 0, settings }, ...events].forEach((event, index) => {
    const { left, right } = sliceSignal(
      output,
      event.timeSec,
      events[index]?.timeSec
    );
    applySettings(instance, event.settings);
    instance.render([left, right], [left, right]);
  });
  instance.destroy();
  return output;
}
