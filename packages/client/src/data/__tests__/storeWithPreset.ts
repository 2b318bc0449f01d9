import { convertValuesToPresetContent } from '@braidlight/logic';

import { createMemoryPresetStore } from '../../../test/fakeServices';
import { MemoryFileSystem } from '../../../test/MemoryFileSystem';

export const defaultContent = convertValuesToPresetContent([], 'calm');
export const otherContent = convertValuesToPresetContent([1], 'still');

export async function createStoreWithPreset() {
  const fileSystem = new MemoryFileSystem();
  const store = createMemoryPresetStore(fileSystem);
  return { fileSystem, store, preset: await store.save('Pad', defaultContent) };
}
