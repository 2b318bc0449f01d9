import {
  EMPTY_UNDO_HISTORY,
  PARAMETERS_BY_KEY,
  PRESET_VALUE_COUNT,
  recordEdit,
  redoEdit,
  undoEdit,
  VISUAL_MODES,
  type ParameterKey,
  type Preset,
  type UndoHistory
} from '@braidlight/logic';

import type { LoadedPreset } from './AudioUnit';
import { getBaseValue, type AudioUnitStore } from './AudioUnitStore';
import { convertToLoadedPreset } from './loadedPreset';

export type ParameterValues = Partial<Record<ParameterKey, number>>;

/** Everything that a preset load replaces. */
interface Sound {
  values: readonly number[];
  loadedPreset: LoadedPreset | null;
  visualModeIndex: number;
}

interface ParameterChange {
  key: ParameterKey;
  before: number;
  after: number;
}

type Edit =
  | { kind: 'gesture'; changes: readonly ParameterChange[] }
  /** Undo and redo swap `replacedSound` with the current sound, so later MIDI edits are not lost. */
  | { kind: 'presetLoad'; replacedSound: Sound };

/** One finger moves both, so their gestures form one undo step. */
const TOUCH_FIELD_KEYS: readonly ParameterKey[] = ['touchX', 'touchY'];

/** Freeze, Clear tail and Mix lock are not part of the sound that a preset stores, so undo skips them. */
function isUndoable({ key, before, after }: ParameterChange): boolean {
  return (
    PARAMETERS_BY_KEY[key].address < PRESET_VALUE_COUNT &&
    Math.fround(before) !== Math.fround(after)
  );
}

/** Applies the user's edits to an instance, reports them to the host as gestures and keeps their undo history. */
export class SoundEditor {
  private history: UndoHistory<Edit> = EMPTY_UNDO_HISTORY;
  private readonly activeChanges = new Map<ParameterKey, ParameterChange>();
  private readonly finishedChanges: ParameterChange[] = [];

  constructor(private readonly store: AudioUnitStore) {}

  /** The store's listeners are notified after every change of the history. */
  getHistory(): UndoHistory<unknown> {
    return this.history;
  }

  /** Does nothing while a gesture on `key` is active. */
  beginGesture(key: ParameterKey): void {
    if (!this.activeChanges.has(key)) {
      const parameter = PARAMETERS_BY_KEY[key];
      this.store.beginGesture(parameter.address);
      const value = getBaseValue(this.store.refreshState(), parameter);
      this.activeChanges.set(key, { key, before: value, after: value });
    }
  }

  /** Does nothing unless a gesture on `key` is active. */
  updateGesture(key: ParameterKey, value: number): void {
    const change = this.activeChanges.get(key);
    if (change) {
      change.after = value;
      this.store.setParameter(PARAMETERS_BY_KEY[key].address, value);
    }
  }

  /** Does nothing unless a gesture on `key` is active. */
  endGesture(key: ParameterKey): void {
    const change = this.activeChanges.get(key);
    if (!change) {
      return;
    }
    this.activeChanges.delete(key);
    this.finishedChanges.push(change);
    this.store.endGesture(PARAMETERS_BY_KEY[key].address);

    const isOtherAxisActive =
      TOUCH_FIELD_KEYS.includes(key) &&
      TOUCH_FIELD_KEYS.some((axisKey) => this.activeChanges.has(axisKey));
    if (!isOtherAxisActive) {
      this.recordFinishedChanges();
    }
    this.store.refreshState();
  }

  /** Applies each of `values` as a complete gesture. */
  editParameters(values: ParameterValues): void {
    const entries = Object.entries(values) as [ParameterKey, number][];
    for (const [key, value] of entries) {
      this.beginGesture(key);
      this.updateGesture(key, value);
    }
    for (const [key] of entries) {
      this.endGesture(key);
    }
  }

  loadPreset(preset: Preset): void {
    const replacedSound = this.readSound();
    const loadedPreset = convertToLoadedPreset(preset);
    const visualModeIndex = VISUAL_MODES.indexOf(preset.visualMode);
    this.store.sendCommand((audioUnit) =>
      audioUnit.loadPreset(loadedPreset, visualModeIndex)
    );
    this.history = recordEdit(this.history, {
      kind: 'presetLoad',
      replacedSound
    });
    this.store.refreshState();
  }

  undo(): void {
    const edit = this.history.undoStack.at(-1);
    if (edit) {
      this.history = undoEdit(this.history);
      this.applyEdit(edit, 'before');
    }
  }

  redo(): void {
    const edit = this.history.redoStack.at(-1);
    if (edit) {
      this.history = redoEdit(this.history);
      this.applyEdit(edit, 'after');
    }
  }

  private recordFinishedChanges(): void {
    const changes = this.finishedChanges.splice(0).filter(isUndoable);
    if (changes.length > 0) {
      this.history = recordEdit(this.history, { kind: 'gesture', changes });
    }
  }

  private applyEdit(edit: Edit, side: 'before' | 'after'): void {
    if (edit.kind === 'presetLoad') {
      const currentSound = this.readSound();
      this.restoreSound(edit.replacedSound);
      edit.replacedSound = currentSound;
    } else {
      for (const change of edit.changes) {
        this.restoreParameter(change.key, change[side]);
      }
    }
    this.store.refreshState();
  }

  private readSound(): Sound {
    const { baseValues, loadedPreset, visualModeIndex } =
      this.store.refreshState();
    return {
      values: baseValues.slice(0, PRESET_VALUE_COUNT),
      loadedPreset,
      visualModeIndex
    };
  }

  private restoreSound({ values, loadedPreset, visualModeIndex }: Sound): void {
    this.store.sendCommand((audioUnit) => audioUnit.restoreValues(values));
    this.store.sendCommand((audioUnit) =>
      audioUnit.setLoadedPreset(loadedPreset)
    );
    this.store.sendCommand((audioUnit) =>
      audioUnit.setVisualMode(visualModeIndex)
    );
  }

  /** A parameter with an active gesture keeps following that gesture. */
  private restoreParameter(key: ParameterKey, value: number): void {
    if (!this.activeChanges.has(key)) {
      const { address } = PARAMETERS_BY_KEY[key];
      this.store.beginGesture(address);
      this.store.setParameter(address, value);
      this.store.endGesture(address);
    }
  }
}
