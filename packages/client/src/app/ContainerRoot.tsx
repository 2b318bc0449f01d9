import { useSyncExternalStore, type ReactElement } from 'react';
import { AppState, useColorScheme } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets
} from 'react-native-safe-area-context';

import { DialogProvider } from '../components/Dialog/DialogProvider';
import { TabNavigator } from '../navigation/TabNavigator';
import { AppProviders } from './AppProviders';
import type { ContainerServices } from './services';
import { ContainerServicesContext } from './ServicesContext';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInForeground(): boolean {
  return (
    AppState.currentState !== 'background' &&
    AppState.currentState !== 'inactive'
  );
}

function ContainerContent(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <DialogProvider insets={insets}>
      <TabNavigator />
    </DialogProvider>
  );
}

interface ContainerRootProps {
  services: ContainerServices;
}

export function ContainerRoot({ services }: ContainerRootProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    isAppInForeground
  );
  return (
    <ContainerServicesContext value={services}>
      <AppProviders
        services={services}
        colorScheme={colorScheme}
        allowFontScaling
        isForeground={isForeground}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ContainerContent />
        </SafeAreaProvider>
      </AppProviders>
    </ContainerServicesContext>
  );
}
