import {
  exists,
  readDir,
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
  listFiles: async (directory) => {
    const entries = (await exists(directory)) ? await readDir(directory) : [];
    return entries.map(({ name, mtime, size }) => ({
      name,
      modifiedAtMs: mtime?.getTime() ?? 0,
      sizeBytes: size
    }));
  },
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
