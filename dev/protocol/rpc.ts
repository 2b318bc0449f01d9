import type { FileSystem } from '@braidlight/client/src/app/services';
import type {
  AudioUnit,
  AudioUnitSnapshot,
  LoadedPreset
} from '@braidlight/client/src/audio/AudioUnit';
import { createBirpc, type BirpcReturn } from 'birpc';

export const RPC_SOCKET_PATH = '/host/rpc';
/** The App Group container, relative to the data directory. */
export const SHARED_DIRECTORY = '/shared';

export type CommandName = Exclude<
  keyof AudioUnit,
  'getSnapshot' | 'getLoadedPreset'
>;

export interface ViewState {
  snapshot: AudioUnitSnapshot | null;
  loadedPreset: LoadedPreset | null;
}

export interface HostSettings {
  isPlaying: boolean;
  /** Null if the host sends no tempo. */
  tempoBpm: number | null;
  isOffline: boolean;
}

export const DEFAULT_HOST_SETTINGS: HostSettings = {
  isPlaying: false,
  tempoBpm: 120,
  isOffline: false
};

export type StoredValues = Record<string, string>;

export type FileOperations = Omit<
  FileSystem,
  'getSharedDirectory' | 'getTemporaryDirectory'
>;

/** What a page calls on the dev host. */
export interface HostFunctions extends FileOperations {
  getStoredValues(): StoredValues;
  setStoredValue(key: string, value: string): void;

  /** Starts calls of `updateViewState` on this connection. */
  subscribeToViewState(): ViewState;
  applyCommand(name: CommandName, commandArguments: unknown[]): ViewState;

  getSettings(): HostSettings;
  /** The settings revert to the defaults when this connection closes. */
  setSettings(settings: HostSettings): void;
  sendMidi(bytes: [number, number, number]): void;
  saveState(): void;
  reloadState(): void;
  replaceInstance(): void;
}

/** What the dev host calls on a page. */
export interface PageFunctions {
  updateViewState(viewState: ViewState): void;
  /** Another page changed a stored value or a shared file. */
  handleStoreChange(changedValues: StoredValues): void;
}

/** What the browser's WebSocket and the `ws` package's have in common. */
interface Socket {
  send(text: string): void;
  close(): void;
  addEventListener(
    type: 'message',
    listener: (event: { data: unknown }) => void
  ): void;
}

function encodeError(_key: string, value: unknown): unknown {
  return value instanceof Error ? { errorMessage: value.message } : value;
}

function decodeError(_key: string, value: unknown): unknown {
  return typeof value === 'object' && value !== null && 'errorMessage' in value
    ? new Error(String(value.errorMessage))
    : value;
}

export function createRpc<Remote, Local extends object>(
  socket: Socket,
  localFunctions: Local
): BirpcReturn<Remote, Local> {
  return createBirpc<Remote, Local>(localFunctions, {
    post: (text: string) => socket.send(text),
    on: (handleMessage: (data: unknown) => unknown) =>
      socket.addEventListener('message', ({ data }) => {
        // birpc rejects a malformed message, which would otherwise end the host's process.
        Promise.resolve(handleMessage(data)).catch(() => socket.close());
      }),
    serialize: (message) => JSON.stringify(message, encodeError),
    deserialize: (text: string): unknown => JSON.parse(text, decodeError)
  });
}
