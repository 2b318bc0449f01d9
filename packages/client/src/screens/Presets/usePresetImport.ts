import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/Dialog/DialogProvider';
import { usePresetLibrary } from '../../data/PresetLibraryProvider';
import { createImportMessage } from './importMessage';

/** Imports the files that `getPaths` resolves to, if any, and reports the result. It never rejects. */
type ImportFiles = (getPaths: () => Promise<string[]>) => Promise<void>;

export function usePresetImport(): ImportFiles {
  const { t } = useTranslation();
  const { store, reloadPresets } = usePresetLibrary();
  const { showMessage } = useDialogs();

  return useCallback(
    async (getPaths) => {
      try {
        const paths = await getPaths();
        if (paths.length > 0) {
          const result = await store.import(paths);
          await reloadPresets();
          showMessage(createImportMessage(t, result));
        }
      } catch {
        showMessage({
          title: t('presetImport.failed'),
          message: t('presetImport.failedAdvice')
        });
      }
    },
    [reloadPresets, showMessage, store, t]
  );
}
