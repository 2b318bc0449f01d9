import { PARAMETERS_BY_KEY, type ParameterKey } from '@braidlight/logic';
import { useContext, useSyncExternalStore } from 'react';

import {
  useAudioUnitConnection,
  ViewVisibilityContext
} from './AudioUnitContext';
import { getBaseValue, type AudioUnitState } from './AudioUnitStore';

/**
 * Renders again when the selected value changes. `selectValue` must return a primitive or
 * `loadedPreset`, because every other object in the state is new on each frame.
 */
export function useAudioUnitState<Value>(
  selectValue: (state: AudioUnitState) => Value
): Value {
  const { store } = useAudioUnitConnection();
  return useSyncExternalStore(store.subscribe, () =>
    selectValue(store.getState())
  );
}

/** For booleans and enumerations. A continuous parameter would cause a render on each frame. */
export function useParameterValue(key: ParameterKey): number {
  return useAudioUnitState((state) =>
    getBaseValue(state, PARAMETERS_BY_KEY[key])
  );
}

export function useIsParameterOn(key: ParameterKey): boolean {
  return useParameterValue(key) === 1;
}

export function useIsViewVisible(): boolean {
  return useContext(ViewVisibilityContext);
}
