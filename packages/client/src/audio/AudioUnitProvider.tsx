import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import type { AudioUnit } from './AudioUnit';
import {
  AudioUnitContext,
  ViewVisibilityContext,
  type AudioUnitConnection
} from './AudioUnitContext';
import { AudioUnitStore } from './AudioUnitStore';
import { createLiveValues } from './liveValues';
import { SoundEditor } from './SoundEditor';
import { useLoadedPresetSync } from './useLoadedPresetSync';
import { useMidiMappings } from './useMidiMappings';

function createConnection(audioUnit: AudioUnit): AudioUnitConnection | null {
  const snapshot = audioUnit.getSnapshot();
  if (!snapshot) {
    return null;
  }
  const store = new AudioUnitStore(audioUnit, snapshot);
  return {
    store,
    editor: new SoundEditor(store),
    liveValues: createLiveValues(store)
  };
}

/** Between the frame times at 120 Hz and at 60 Hz, so a 120 Hz display does not double the redraws. */
const MIN_POLL_INTERVAL_MS = 12;

/** Refreshes `store` now and on animation frames. Returns the function that stops. */
function startPolling(store: AudioUnitStore): () => void {
  let frameRequestId: number;
  let lastPollTimeMs = -Infinity;
  function pollSnapshot(timeMs: number): void {
    frameRequestId = requestAnimationFrame(pollSnapshot);
    if (timeMs - lastPollTimeMs >= MIN_POLL_INTERVAL_MS) {
      lastPollTimeMs = timeMs;
      store.refreshState();
    }
  }
  store.refreshState();
  frameRequestId = requestAnimationFrame(pollSnapshot);
  return () => cancelAnimationFrame(frameRequestId);
}

/** Passes on to the instance what other surfaces changed in the stored presets and MIDI mappings. */
function StoredDataSync(): null {
  useLoadedPresetSync();
  useMidiMappings();
  return null;
}

interface AudioUnitProviderProps {
  audioUnit: AudioUnit;
  isVisible: boolean;
  children: ReactNode;
}

/** Must be inside `AppProviders`. Renders nothing if the host has already destroyed the instance. */
export function AudioUnitProvider({
  audioUnit,
  isVisible,
  children
}: AudioUnitProviderProps): ReactElement | null {
  const connection = useMemo(() => createConnection(audioUnit), [audioUnit]);

  useEffect(
    () =>
      connection && isVisible ? startPolling(connection.store) : undefined,
    [connection, isVisible]
  );

  return (
    connection && (
      <AudioUnitContext value={connection}>
        <ViewVisibilityContext value={isVisible}>
          <StoredDataSync />
          {children}
        </ViewVisibilityContext>
      </AudioUnitContext>
    )
  );
}
