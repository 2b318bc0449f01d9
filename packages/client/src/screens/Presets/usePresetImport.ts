import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/Dialog/DialogProvider';
import { usePresetLibrary } from '../../data/PresetLibraryProvider';
import { createImportMessage } from './importMessage';

/** Imports the files that `getPaths` resolves to, if any, and reports the result. It never rejects. */
type ImportFiles = (getPaths: () => Promise<string[]>) => Promise<void>;

export function usePresetImport(): ImportFiles {
  const { t } = useTranslation();
  const { store } = usePresetLibrary();
  const { showMessage } = useDialogs();

  return useCallback(
    async (getPaths) => {
      try {
        const paths = await getPaths();
        if (paths.length > 0) {
          showMessage(createImportMessage(t, await store.import(paths)));
        }
      } catch {
        showMessage({
          title: t('presetImport.failed'),
          message: t('presetImport.failedAdvice')
        });
      }
    },
    [showMessage, store, t]
  );
}
