import {
  convertValueToPosition,
  PARAM_KEYS,
  PARAMETERS,
  PARAMETERS_BY_KEY,
  type ParameterKey,
  type ParamKey
} from '@braidlight/logic';
import { makeMutable, type SharedValue } from 'react-native-reanimated';

import {
  getBaseValue,
  type AudioUnitState,
  type AudioUnitStore
} from './AudioUnitStore';

/** Everything that can change on each frame. A position is a knob position, from 0 to 1. */
export interface LiveValues {
  basePositions: Record<ParameterKey, SharedValue<number>>;
  modulatedPositions: Record<ParamKey, SharedValue<number>>;
  /** Each Orbit's wave, from -1 to 1, before depth. */
  orbitOutputs: readonly [SharedValue<number>, SharedValue<number>];
  /** From 0 to 1. */
  wetLevel: SharedValue<number>;
}

/**
 * Returns a shared value that follows `selectValue`, except during a gesture, when the UI thread
 * writes it. Only changes are written, since each write crosses threads and can redraw a canvas.
 */
function createLiveValue(
  store: AudioUnitStore,
  selectValue: (state: AudioUnitState) => number,
  isGestureActive?: () => boolean
): SharedValue<number> {
  // Reading a shared value blocks on the UI thread, so the comparison uses this copy.
  let writtenValue: number | null = selectValue(store.getState());
  const sharedValue = makeMutable(writtenValue);
  store.subscribe(() => {
    const value = isGestureActive?.() ? null : selectValue(store.getState());
    if (value !== null && value !== writtenValue) {
      sharedValue.set(value);
    }
    writtenValue = value;
  });
  return sharedValue;
}

/** The shared values follow `store` for as long as it exists. */
export function createLiveValues(store: AudioUnitStore): LiveValues {
  const basePositions = PARAMETERS.map((parameter) => [
    parameter.key,
    createLiveValue(
      store,
      (state) =>
        convertValueToPosition(parameter, getBaseValue(state, parameter)),
      () => store.isGestureActive(parameter.address)
    )
  ]);
  const modulatedPositions = PARAM_KEYS.map((key) => [
    key,
    createLiveValue(store, ({ modulatedValues }) => {
      const parameter = PARAMETERS_BY_KEY[key];
      const value = modulatedValues[parameter.address];
      return convertValueToPosition(parameter, value ?? parameter.defaultValue);
    })
  ]);
  return {
    basePositions: Object.fromEntries(
      basePositions
    ) as LiveValues['basePositions'],
    modulatedPositions: Object.fromEntries(
      modulatedPositions
    ) as LiveValues['modulatedPositions'],
    orbitOutputs: [
      createLiveValue(store, ({ orbitOutputs }) => orbitOutputs[0] ?? 0),
      createLiveValue(store, ({ orbitOutputs }) => orbitOutputs[1] ?? 0)
    ],
    wetLevel: createLiveValue(store, ({ wetLevel }) => wetLevel)
  };
}
