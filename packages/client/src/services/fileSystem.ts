import {
  exists,
  readdir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink
} from '@dr.pogodin/react-native-fs';

import type { FileSystem } from '../app/services';
import NativeFileStorage from '../specs/NativeFileStorage';

export const fileSystem: FileSystem = {
  getSharedDirectory: () => NativeFileStorage.getAppGroupDirectory(),
  getTemporaryDirectory: () =>
    Promise.resolve(TemporaryDirectoryPath.replace(/\/$/, '')),
  listFileNames: async (directory) =>
    (await exists(directory)) ? readdir(directory) : [],
  getFileSizeBytes: async (path) => (await stat(path)).size,
  readTextFile: (path) => readFile(path, 'utf8'),
  writeTextFile: (path, text) =>
    NativeFileStorage.writeFileAtomically(path, text),
  deleteFile: async (path) => {
    if (await exists(path)) {
      await unlink(path);
    }
  }
};
