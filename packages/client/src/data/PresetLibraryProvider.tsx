import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode
} from 'react';

import type { CommonServices, FileSystem } from '../app/services';
import { useCommonServices } from '../app/ServicesContext';
import { useRequiredContext } from '../app/useRequiredContext';
import { FACTORY_PRESETS } from './factoryPresets';
import { FilePresetStore } from './FilePresetStore';
import type { PresetListing, PresetStore } from './PresetStore';
import { publishStoreChange, subscribeToStoreChanges } from './storeChanges';

interface ListingState extends PresetListing {
  /** Of the user presets. Factory presets are always listed, and an error keeps the previous listing. */
  status: 'loading' | 'ready' | 'error';
}

export interface PresetLibrary extends ListingState {
  store: PresetStore;
  /** Lists the presets again, as each write through `store` also does. It never rejects. */
  reloadPresets: () => Promise<void>;
}

const INITIAL_LISTING: ListingState = {
  status: 'loading',
  factoryPresets: FACTORY_PRESETS,
  userPresets: [],
  unreadableFileCount: 0
};

const storesByFileSystem = new WeakMap<FileSystem, PresetStore>();

/** The views of one process share a store, and with it the write queue and the parsed files. */
function getSharedStore({
  fileSystem,
  createUuid
}: CommonServices): PresetStore {
  const store =
    storesByFileSystem.get(fileSystem) ??
    new FilePresetStore(fileSystem, createUuid, () =>
      publishStoreChange('presets')
    );
  storesByFileSystem.set(fileSystem, store);
  return store;
}

const PresetLibraryContext = createContext<PresetLibrary | null>(null);

interface PresetLibraryProviderProps {
  isForeground: boolean;
  children: ReactNode;
}

export function PresetLibraryProvider({
  isForeground,
  children
}: PresetLibraryProviderProps): ReactElement {
  const store = getSharedStore(useCommonServices());
  const [listing, setListing] = useState(INITIAL_LISTING);

  const reloadPresets = useCallback(async (): Promise<void> => {
    try {
      setListing({ status: 'ready', ...(await store.list()) });
    } catch {
      setListing((previousListing) => ({
        ...previousListing,
        status: 'error'
      }));
    }
  }, [store]);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    void reloadPresets();
    return subscribeToStoreChanges('presets', () => void reloadPresets());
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
