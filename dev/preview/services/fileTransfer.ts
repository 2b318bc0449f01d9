import type {
  FileSystem,
  IncomingFiles
} from '@braidlight/client/src/app/services';

import { waitForDelay } from '../waitForDelay';
import type { PreviewFileSystem } from './PreviewFileSystem';

/** Chromium silently drops downloads beyond 10 per second. */
const DOWNLOAD_INTERVAL_MS = 110;

/** Stands in for the share sheet. */
export async function downloadFiles(
  fileSystem: FileSystem,
  paths: readonly string[]
): Promise<void> {
  for (const path of paths) {
    const text = await fileSystem.readTextFile(path);
    const link = document.createElement('a');
    link.href = `data:application/json,${encodeURIComponent(text)}`;
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    await waitForDelay(DOWNLOAD_INTERVAL_MS);
  }
}

/** Stands in for the document picker. */
export async function chooseFiles(
  fileSystem: PreviewFileSystem
): Promise<string[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.json';
  input.multiple = true;
  input.hidden = true;
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return fileSystem.addPickedFiles(input.files ?? []);
}

/** A file dropped on the page stands in for one that another app shares with Braidlight. */
export function createDroppedFileQueue(
  fileSystem: PreviewFileSystem
): IncomingFiles {
  const pendingPaths: string[] = [];
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    pendingPaths.push(
      ...fileSystem.addPickedFiles(event.dataTransfer?.files ?? [])
    );
  });
  return {
    takePendingPaths: () => Promise.resolve(pendingPaths.splice(0)),
    subscribe(listener) {
      window.addEventListener('drop', listener);
      return () => window.removeEventListener('drop', listener);
    }
  };
}
