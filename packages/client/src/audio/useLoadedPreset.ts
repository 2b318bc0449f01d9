import {
  convertValuesToPresetContent,
  type Preset,
  type PresetContent
} from '@braidlight/logic';
import { useCallback } from 'react';

import { usePresetLibrary } from '../data/PresetLibraryProvider';
import { useSettings } from '../data/SettingsProvider';
import type { LoadedPreset } from './AudioUnit';
import { useAudioUnitConnection } from './AudioUnitContext';
import { convertToLoadedPreset } from './loadedPreset';
import { useAudioUnitState } from './useAudioUnitState';
import { getInstanceVisualMode } from './useVisualMode';

interface LoadedPresetControl {
  /** Null for an untitled sound. */
  loadedPreset: LoadedPreset | null;
  isModified: boolean;
  loadPreset: (preset: Preset) => void;
  /** These two step through the list, user presets first, and wrap. */
  loadPreviousPreset: () => void;
  loadNextPreset: () => void;
  /** Returns what a save stores: base values, never modulated ones. */
  getCurrentContent: () => PresetContent;
  /** Makes a preset that was just written the loaded one, and changes no value. */
  markPresetSaved: (preset: Preset) => void;
}

export function useLoadedPreset(): LoadedPresetControl {
  const { store, editor } = useAudioUnitConnection();
  const { userPresets, factoryPresets } = usePresetLibrary();
  const { updateSettings } = useSettings();

  const loadPreset = useCallback(
    (preset: Preset) => {
      editor.loadPreset(preset);
      updateSettings({ lastPresetId: preset.id });
    },
    [editor, updateSettings]
  );

  function loadAdjacentPreset(step: 1 | -1): void {
    const presets = [...userPresets, ...factoryPresets];
    const loadedId = store.refreshState().loadedPreset?.id;
    const loadedIndex = presets.findIndex(({ id }) => id === loadedId);
    // From an untitled sound (index -1), next is the first preset and previous is the last.
    const index = Math.max(loadedIndex + step, -1) % presets.length;
    const preset = presets.at(index);
    if (preset) {
      loadPreset(preset);
    }
  }

  const getCurrentContent = useCallback(() => {
    const state = store.refreshState();
    return convertValuesToPresetContent(
      state.baseValues,
      getInstanceVisualMode(state)
    );
  }, [store]);

  const markPresetSaved = useCallback(
    (preset: Preset) => {
      store.sendCommand((audioUnit) =>
        audioUnit.setLoadedPreset(convertToLoadedPreset(preset))
      );
      store.refreshState();
      updateSettings({ lastPresetId: preset.id });
    },
    [store, updateSettings]
  );

  return {
    loadedPreset: useAudioUnitState((state) => state.loadedPreset),
    isModified: useAudioUnitState((state) => state.isModified),
    loadPreset,
    loadPreviousPreset: () => loadAdjacentPreset(-1),
    loadNextPreset: () => loadAdjacentPreset(1),
    getCurrentContent,
    markPresetSaved
  };
}
