import type { Settings } from '@braidlight/logic';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode
} from 'react';

import { useCommonServices } from '../app/ServicesContext';
import { useRequiredContext } from '../app/useRequiredContext';
import { readSettings, writeSettings } from './settingsStorage';
import { subscribeToStoreChanges } from './storeChanges';

interface SettingsContextValue {
  settings: Settings;
  /** Applies `changes` to this view in any case. Returns false if they could not be stored. */
  updateSettings: (changes: Partial<Settings>) => boolean;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

interface SettingsProviderProps {
  isForeground: boolean;
  children: ReactNode;
}

export function SettingsProvider({
  isForeground,
  children
}: SettingsProviderProps): ReactElement {
  const { keyValueStorage } = useCommonServices();
  const [settings, setSettings] = useState(() => readSettings(keyValueStorage));

  useEffect(() => {
    function reloadSettings(): void {
      setSettings(readSettings(keyValueStorage));
    }

    if (!isForeground) {
      return undefined;
    }
    reloadSettings();
    return subscribeToStoreChanges('settings', reloadSettings);
  }, [isForeground, keyValueStorage]);

  const updateSettings = useCallback(
    (changes: Partial<Settings>): boolean => {
      setSettings((previousSettings) => ({ ...previousSettings, ...changes }));
      try {
        writeSettings(keyValueStorage, changes);
        return true;
      } catch {
        return false;
      }
    },
    [keyValueStorage]
  );

  const value = useMemo(
    () => ({ settings, updateSettings }),
    [settings, updateSettings]
  );
  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
