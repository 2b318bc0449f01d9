import type { IncomingFiles } from '../app/services';
import NativeIncomingFiles from '../specs/NativeIncomingFiles';

export const incomingFiles: IncomingFiles = {
  takePendingPaths: () => NativeIncomingFiles.takePendingPaths(),
  subscribe: (listener) => {
    const subscription = NativeIncomingFiles.onFilesQueued(listener);
    return () => subscription.remove();
  }
};
