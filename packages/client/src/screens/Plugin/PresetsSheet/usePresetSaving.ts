import type { Preset } from '@braidlight/logic';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useLoadedPreset } from '../../../audio/useLoadedPreset';
import { useDialogs } from '../../../components/Dialog/DialogProvider';
import { usePresetLibrary } from '../../../data/PresetLibraryProvider';

interface PresetSaving {
  /** The loaded preset, if it is editable and the sound differs from it. */
  modifiedUserPreset: Preset | undefined;
  promptSaveAs: () => void;
  /** Overwrites `preset` without asking. Rejects if the file cannot be written. */
  writeSoundToPreset: (preset: Preset) => Promise<void>;
}

export function usePresetSaving(): PresetSaving {
  const { t } = useTranslation();
  const { showNamePrompt } = useDialogs();
  const { store, userPresets } = usePresetLibrary();
  const { loadedPreset, isModified, getCurrentContent, markPresetSaved } =
    useLoadedPreset();

  function promptSaveAs(): void {
    showNamePrompt({
      title: t('presetsSheet.saveAs'),
      initialName: loadedPreset?.name ?? t('presetsSheet.defaultName'),
      onSubmit: async (name) => {
        markPresetSaved(await store.save(name, getCurrentContent()));
      }
    });
  }

  const writeSoundToPreset = useCallback(
    async ({ id }: Preset) => {
      markPresetSaved(await store.overwrite(id, getCurrentContent()));
    },
    [getCurrentContent, markPresetSaved, store]
  );

  return {
    modifiedUserPreset: isModified
      ? userPresets.find(({ id }) => id === loadedPreset?.id)
      : undefined,
    promptSaveAs,
    writeSoundToPreset
  };
}
