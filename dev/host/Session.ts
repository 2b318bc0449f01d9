import { MIDI_MAPPINGS_STORAGE_KEY } from '@braidlight/logic';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

import type { HostState } from '../addon/PluginInstance';
import type { StoredValues } from '../protocol/rpc';
import type { DataDirectory } from './DataDirectory';
import { Track } from './Track';

const STORED_VALUES_PATH = '/keyValueStorage.json';
const AUTOSAVED_STATE_PATH = '/autosavedState.json';
const SAVED_STATE_PATH = '/savedState.json';

const storedValuesSchema = z.record(z.string(), z.string()).catch({});
const hostStateSchema = z
  .record(z.string(), z.union([z.number(), z.string()]))
  .catch({});

/** Everything that survives a restart of the host. A missing or corrupt file counts as empty. */
export class Session {
  readonly track: Track;
  private autosavedState: HostState;

  constructor(readonly dataDirectory: DataDirectory) {
    this.track = new Track(
      () => this.readStoredValues()[MIDI_MAPPINGS_STORAGE_KEY]
    );
    this.restoreState(AUTOSAVED_STATE_PATH);
    this.autosavedState = this.track.instance.getState();
  }

  readStoredValues(): StoredValues {
    return storedValuesSchema.parse(
      this.dataDirectory.readJson(STORED_VALUES_PATH)
    );
  }

  setStoredValue(key: string, value: string): void {
    this.dataDirectory.writeJson(STORED_VALUES_PATH, {
      ...this.readStoredValues(),
      [key]: value
    });
  }

  /** Writes the instance's state, if it has changed, for the next start of the host. */
  autosaveState(): void {
    const state = this.track.instance.getState();
    if (isDeepStrictEqual(state, this.autosavedState)) {
      return;
    }
    this.autosavedState = state;
    try {
      this.dataDirectory.writeJson(AUTOSAVED_STATE_PATH, state);
    } catch (error) {
      console.error(`Autosave failed: ${(error as Error).message}`);
    }
  }

  saveState(): void {
    this.dataDirectory.writeJson(
      SAVED_STATE_PATH,
      this.track.instance.getState()
    );
  }

  reloadState(): void {
    if (!this.restoreState(SAVED_STATE_PATH)) {
      throw new Error('No state has been saved.');
    }
  }

  private restoreState(devicePath: string): boolean {
    return this.track.instance.restoreState(
      hostStateSchema.parse(this.dataDirectory.readJson(devicePath))
    );
  }
}
