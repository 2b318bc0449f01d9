import { randomUUID } from 'node:crypto';

import type { ContainerServices } from '../src/app/services';
import { FilePresetStore } from '../src/data/FilePresetStore';
import { FakeIncomingFiles } from './FakeIncomingFiles';
import { MemoryFileSystem } from './MemoryFileSystem';
import { MemoryKeyValueStorage } from './MemoryKeyValueStorage';

/** The services of one device. Add an `audioUnit` to use them for a plugin view as well. */
export function createFakeServices() {
  return {
    fileSystem: new MemoryFileSystem(),
    keyValueStorage: new MemoryKeyValueStorage(),
    incomingFiles: new FakeIncomingFiles(),
    createUuid: randomUUID,
    shareFiles: jest
      .fn<Promise<void>, [readonly string[]]>()
      .mockResolvedValue(),
    pickFiles: jest.fn<Promise<string[]>, []>().mockResolvedValue([]),
    openUrl: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
    isOnline: jest.fn<Promise<boolean>, []>().mockResolvedValue(true),
    appVersion: { version: '1.2.3', buildNumber: '45' }
  } satisfies ContainerServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The real store over files in memory. */
export function createMemoryPresetStore(fileSystem = new MemoryFileSystem()) {
  return new FilePresetStore(fileSystem, randomUUID);
}
