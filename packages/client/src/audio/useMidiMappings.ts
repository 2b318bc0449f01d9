import { serializeMidiMappings, type MidiMapping } from '@braidlight/logic';
import { useCallback, useEffect, useState } from 'react';

import { useCommonServices } from '../app/ServicesContext';
import {
  readMidiMappings,
  writeMidiMappings
} from '../data/midiMappingStorage';
import { subscribeToStoreChanges } from '../data/storeChanges';
import { useAudioUnitConnection } from './AudioUnitContext';
import { useIsViewVisible } from './useAudioUnitState';

export type MappingsUpdate = (storedMappings: MidiMapping[]) => MidiMapping[];

interface MidiMappings {
  mappings: readonly MidiMapping[];
  /** Reads the stored mappings, shows them, sends them to the instances and returns them. */
  reloadMappings: () => MidiMapping[];
  /** @throws if the result cannot be stored. The stored mappings then stay in effect. */
  updateMappings: (update: MappingsUpdate) => void;
}

/**
 * Another view reports its changes to the stored mappings. Another host's process does not, so they
 * are also read whenever the view appears and before each update.
 */
export function useMidiMappings(): MidiMappings {
  const { keyValueStorage } = useCommonServices();
  const { store } = useAudioUnitConnection();
  const isVisible = useIsViewVisible();
  const [mappings, setMappings] = useState(() =>
    readMidiMappings(keyValueStorage)
  );

  const reloadMappings = useCallback(() => {
    const storedMappings = readMidiMappings(keyValueStorage);
    setMappings(storedMappings);
    store.setMidiMappings(serializeMidiMappings(storedMappings));
    return storedMappings;
  }, [keyValueStorage, store]);

  const updateMappings = useCallback(
    (update: MappingsUpdate) => {
      try {
        const storedMappings = readMidiMappings(keyValueStorage);
        writeMidiMappings(keyValueStorage, update(storedMappings));
      } finally {
        reloadMappings();
      }
    },
    [keyValueStorage, reloadMappings]
  );

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    reloadMappings();
    return subscribeToStoreChanges('midiMappings', reloadMappings);
  }, [isVisible, reloadMappings]);

  return { mappings, reloadMappings, updateMappings };
}
