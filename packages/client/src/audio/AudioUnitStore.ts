import type { ParameterDefinition } from '@braidlight/logic';

import type { AudioUnit, AudioUnitSnapshot, LoadedPreset } from './AudioUnit';

/** The latest snapshot, with the view's own writes in place of base values that are out of date. */
export interface AudioUnitState extends AudioUnitSnapshot {
  loadedPreset: LoadedPreset | null;
}

export function getBaseValue(
  { baseValues }: AudioUnitSnapshot,
  { address, defaultValue }: ParameterDefinition
): number {
  return baseValues[address] ?? defaultValue;
}

interface PendingWrite {
  value: number;
  /** The first `appliedCommandCount` whose snapshot includes this write. */
  commandCount: number;
}

/** One view's copy of its instance's state. Every command passes through it, so that it can count them. */
export class AudioUnitStore {
  private readonly listeners = new Set<() => void>();
  private readonly gestureAddresses = new Set<number>();
  private readonly pendingWrites = new Map<number, PendingWrite>();
  private sentCommandCount: number;
  private state: AudioUnitState;

  constructor(
    private readonly audioUnit: AudioUnit,
    snapshot: AudioUnitSnapshot
  ) {
    this.sentCommandCount = snapshot.appliedCommandCount;
    this.state = { ...snapshot, loadedPreset: audioUnit.getLoadedPreset() };
  }

  /** Calls `listener` after each `refreshState`. Returns the function that unsubscribes. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getState(): AudioUnitState {
    return this.state;
  }

  /** Reads a snapshot and notifies the listeners. A destroyed instance keeps its last state. */
  refreshState(): AudioUnitState {
    const snapshot = this.audioUnit.getSnapshot();
    if (snapshot) {
      this.applySnapshot(snapshot);
      this.listeners.forEach((listener) => listener());
    }
    return this.state;
  }

  isGestureActive(address: number): boolean {
    return this.gestureAddresses.has(address);
  }

  /**
   * `command` must call exactly one of the methods that `appliedCommandCount` counts.
   * Returns the first such count whose snapshot includes the command.
   */
  sendCommand(command: (audioUnit: AudioUnit) => void): number {
    command(this.audioUnit);
    return ++this.sentCommandCount;
  }

  setParameter(address: number, value: number): void {
    const commandCount = this.sendCommand((audioUnit) =>
      audioUnit.setParameter(address, value)
    );
    this.pendingWrites.set(address, {
      value: Math.fround(value),
      commandCount
    });
  }

  beginGesture(address: number): void {
    this.gestureAddresses.add(address);
    this.sendCommand((audioUnit) => audioUnit.beginGesture(address));
  }

  endGesture(address: number): void {
    this.gestureAddresses.delete(address);
    this.sendCommand((audioUnit) => audioUnit.endGesture(address));
  }

  setMidiMappings(mappingsJson: string): void {
    this.audioUnit.setMidiMappings(mappingsJson);
  }

  private applySnapshot(snapshot: AudioUnitSnapshot): void {
    const { appliedCommandCount, baseValues, presetRevision } = snapshot;
    // An earlier view's last commands can be applied after this store was created.
    this.sentCommandCount = Math.max(
      this.sentCommandCount,
      appliedCommandCount
    );
    for (const [address, { commandCount }] of this.pendingWrites) {
      if (
        commandCount <= appliedCommandCount &&
        !this.isGestureActive(address)
      ) {
        this.pendingWrites.delete(address);
      }
    }
    this.state = {
      ...snapshot,
      baseValues: baseValues.map(
        (value, address) => this.pendingWrites.get(address)?.value ?? value
      ),
      loadedPreset:
        presetRevision === this.state.presetRevision
          ? this.state.loadedPreset
          : this.audioUnit.getLoadedPreset()
    };
  }
}
