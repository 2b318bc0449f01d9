import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode
} from 'react';

import { useCommonServices } from '../app/ServicesContext';
import { useRequiredContext } from '../app/useRequiredContext';
import { FACTORY_PRESETS } from './factoryPresets';
import { FilePresetStore } from './FilePresetStore';
import type { PresetListing, PresetStore } from './PresetStore';

interface ListingState extends PresetListing {
  /** Of the user presets. Factory presets are always listed, and an error keeps the previous listing. */
  status: 'loading' | 'ready' | 'error';
}

export interface PresetLibrary extends ListingState {
  store: PresetStore;
  /** Lists the presets again. Call it after a write and when a list appears. It never rejects. */
  reloadPresets: () => Promise<void>;
}

const INITIAL_LISTING: ListingState = {
  status: 'loading',
  factoryPresets: FACTORY_PRESETS,
  userPresets: [],
  unreadableFileCount: 0
};

const PresetLibraryContext = createContext<PresetLibrary | null>(null);

interface PresetLibraryProviderProps {
  isForeground: boolean;
  children: ReactNode;
}

export function PresetLibraryProvider({
  isForeground,
  children
}: PresetLibraryProviderProps): ReactElement {
  const { fileSystem, createUuid } = useCommonServices();
  const store = useMemo(
    () => new FilePresetStore(fileSystem, createUuid),
    [fileSystem, createUuid]
  );
  const [listing, setListing] = useState(INITIAL_LISTING);
  const latestRequestId = useRef(0);

  const reloadPresets = useCallback(async (): Promise<void> => {
    const requestId = ++latestRequestId.current;
    let changes: Partial<ListingState>;
    try {
      changes = { status: 'ready', ...(await store.list()) };
    } catch {
      changes = { status: 'error' };
    }
    // A slow earlier request must not replace the result of a later one.
    if (requestId === latestRequestId.current) {
      setListing((previousListing) => ({ ...previousListing, ...changes }));
    }
  }, [store]);

  useEffect(() => {
    if (isForeground) {
      void reloadPresets();
    }
  }, [isForeground, reloadPresets]);

  const library = useMemo(
    () => ({ ...listing, store, reloadPresets }),
    [listing, store, reloadPresets]
  );
  return (
    <PresetLibraryContext value={library}>{children}</PresetLibraryContext>
  );
}

export function usePresetLibrary(): PresetLibrary {
  return useRequiredContext(PresetLibraryContext, 'PresetLibraryProvider');
}
