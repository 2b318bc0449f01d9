import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PALETTES } from '../configs/theme';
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
        <PluginScreen />
      </AppProviders>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: PALETTES.dark.background }
});
