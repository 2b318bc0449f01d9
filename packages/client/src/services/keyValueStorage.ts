import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../app/services';

// Without `path`, MMKV stores its files in the App Group that Info.plist names.
// BRLMidiMappingLoader.mm opens the same `id`.
const storage = createMMKV({ id: 'braidlight', mode: 'multi-process' });

export const keyValueStorage: KeyValueStorage = {
  // In multi-process mode every read first loads what another process wrote.
  getString: (key) => storage.getString(key),
  setString: (key, value) => storage.set(key, value)
};
