import {
  parseSettings,
  serializeSettings,
  type Settings
} from '@braidlight/logic';

import type { KeyValueStorage } from '../app/services';
import { publishStoreChange } from './storeChanges';

const SETTINGS_STORAGE_KEY = 'settings';

export function readSettings(storage: KeyValueStorage): Settings {
  return parseSettings(storage.getString(SETTINGS_STORAGE_KEY));
}

/** Merges `changes` into what is stored now, so that fields written by another process survive. */
export function writeSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>
): void {
  storage.setString(
    SETTINGS_STORAGE_KEY,
    serializeSettings({ ...readSettings(storage), ...changes })
  );
  publishStoreChange('settings');
}
