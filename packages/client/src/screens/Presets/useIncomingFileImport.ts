import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useContainerServices } from '../../app/ServicesContext';
import { usePresetImport } from './usePresetImport';

/** Imports the files that other apps send, including those that launched the app. */
export function useIncomingFileImport(onFilesReceived: () => void): void {
  const { incomingFiles } = useContainerServices();
  const importFiles = usePresetImport();

  useEffect(() => {
    async function takePaths(): Promise<string[]> {
      const paths = await incomingFiles.takePendingPaths();
      if (paths.length > 0) {
        // The keyboard would cover the result.
        Keyboard.dismiss();
        onFilesReceived();
      }
      return paths;
    }

    const unsubscribe = incomingFiles.subscribe(
      () => void importFiles(takePaths)
    );
    void importFiles(takePaths);
    return unsubscribe;
  }, [importFiles, incomingFiles, onFilesReceived]);
}
