import type { AudioUnit } from '../../packages/client/src/audio/AudioUnit';

/** The host's musical context at the first frame of a render call. */
export interface Transport {
  tempoBpm: number;
  /** In quarter notes. Used only while `isPlaying`. */
  beatPosition: number;
  isPlaying: boolean;
  /** Defaults to 4. */
  timeSignatureNumerator?: number;
  /** Defaults to 4. */
  timeSignatureDenominator?: number;
  /** The beat position at which the current bar started. Without it, bars count from beat 0. */
  downbeatPosition?: number;
}

/** What a host saves with its session. docs/host-and-midi.md lists the keys. */
export type HostState = Readonly<Record<string, number | string>>;

/** Something that the host must be told about a parameter. */
export interface ParameterEvent {
  type: 'value' | 'gestureBegin' | 'gestureEnd';
  address: number;
  value: number;
}

/**
 * One instance of the C++ engine: the view's side, and the side that a host app
 * drives. It starts on the first factory preset, with no MIDI mappings. No
 * method depends on `this`.
 */
export interface PluginInstance extends AudioUnit {
  /**
   * Allocates empty audio buffers and keeps every setting. Call it before `render`.
   * @throws if `sampleRate` is outside 8000 to 384000.
   */
  allocate(sampleRate: number): void;
  /**
   * Processes one block of any length. The channel counts are 1 to 1, 1 to 2 or
   * 2 to 2, and an output may be an input. Without `transport`, the host has no tempo.
   * @throws for any other channel counts, or channels of different lengths.
   */
  render(
    inputs: readonly Float32Array[],
    outputs: readonly Float32Array[],
    transport?: Transport
  ): void;
  /** Writes a value as host automation does: it is not a command and causes no `ParameterEvent`. */
  setHostParameter(address: number, value: number): void;
  /** Loads a preset as the host's own menu does. */
  loadFactoryPreset(presetIndex: number): void;
  /** Applies a MIDI 1.0 byte stream at once. */
  receiveMidiBytes(bytes: readonly number[]): void;
  /** Applies Universal MIDI Packets, given as 32-bit words, at once. */
  receiveMidiPackets(words: readonly number[]): void;
  getState(): HostState;
  /** Returns false, and changes nothing, if `state` has no `formatVersion`. */
  restoreState(state: HostState): boolean;
  /** Empties the audio buffers and restarts the Orbits. */
  reset(): void;
  setBypassed(isBypassed: boolean): void;
  getTailSec(): number;
  /** Returns, in order, the gestures and the values that the host did not write since the previous call. */
  drainParameterEvents(): ParameterEvent[];
  /** Ends the open gestures of a view that disappears, and its MIDI Learn. */
  endAllGestures(): void;
  /** Frees the instance. Every later call on it does nothing and returns null. */
  destroy(): void;
}
