import { useEffect } from 'react';

import { usePresetLibrary } from '../data/PresetLibraryProvider';
import { useAudioUnitConnection } from './AudioUnitContext';
import { convertToLoadedPreset, isSamePreset } from './loadedPreset';
import { useAudioUnitState } from './useAudioUnitState';

/**
 * Keeps the instance's loaded preset equal to its stored file, which any surface can rename,
 * overwrite or delete. It never changes the sound.
 */
export function useLoadedPresetSync(): void {
  const { store } = useAudioUnitConnection();
  const library = usePresetLibrary();
  const loadedPreset = useAudioUnitState((state) => state.loadedPreset);

  useEffect(() => {
    if (
      !loadedPreset ||
      library.status !== 'ready' ||
      library.factoryPresets.some(({ id }) => id === loadedPreset.id) ||
      library.userPresets.some((preset) => isSamePreset(loadedPreset, preset))
    ) {
      return undefined;
    }
    let isCurrent = true;
    // The listing can be older than the loaded preset, as after a save, so list the files again.
    library.store.list().then(
      ({ userPresets }) => {
        const preset = userPresets.find(({ id }) => id === loadedPreset.id);
        const isUpToDate = preset && isSamePreset(loadedPreset, preset);
        if (
          isCurrent &&
          !isUpToDate &&
          store.refreshState().loadedPreset === loadedPreset
        ) {
          store.sendCommand((audioUnit) =>
            audioUnit.setLoadedPreset(
              preset ? convertToLoadedPreset(preset) : null
            )
          );
          store.refreshState();
        }
      },
      // A failed listing is no evidence of a deletion, so the loaded preset stays.
      () => undefined
    );
    return () => {
      isCurrent = false;
    };
  }, [library, loadedPreset, store]);
}
