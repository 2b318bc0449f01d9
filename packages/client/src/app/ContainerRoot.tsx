import { useSyncExternalStore, type ReactElement } from 'react';
import { AppState, useColorScheme } from 'react-native';

import { AppText } from '../components/AppText';
import { DialogProvider } from '../components/Dialog/DialogProvider';
import { i18n } from '../i18n';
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
        <DialogProvider>
          <AppText variant='display'>{i18n.t('common.appName')}</AppText>
        </DialogProvider>
      </AppProviders>
    </ContainerServicesContext>
  );
}
