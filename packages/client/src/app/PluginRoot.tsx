import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AudioUnitProvider } from '../audio/AudioUnitProvider';
import { DialogProvider } from '../components/Dialog/DialogProvider';
import { PALETTES } from '../configs/theme';
import { ErrorFallback } from '../screens/Plugin/ErrorFallback';
import { PluginScreen } from '../screens/Plugin/PluginScreen';
import { AppProviders } from './AppProviders';
import type { PluginServices } from './services';

interface PluginRootProps {
  services: PluginServices;
  /** Set by the extension's view controller, because `AppState` never changes in an extension. */
  isVisible: boolean;
}

/** The root of one plugin instance's view. */
export function PluginRoot({
  services,
  isVisible
}: PluginRootProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <AppProviders
        services={services}
        colorScheme='dark'
        allowFontScaling={false}
        isForeground={isVisible}>
        <ErrorBoundary FallbackComponent={ErrorFallback}>
          <AudioUnitProvider
            audioUnit={services.audioUnit}
            isVisible={isVisible}>
            <DialogProvider>
              <PluginScreen />
            </DialogProvider>
          </AudioUnitProvider>
        </ErrorBoundary>
      </AppProviders>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: PALETTES.dark.background }
});
