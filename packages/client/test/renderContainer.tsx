import {
  act,
  fireEvent,
  render,
  screen,
  within
} from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ContainerRoot } from '../src/app/ContainerRoot';
import type { ContainerServices } from '../src/app/services';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 }
};

/** Lets pending promises settle, such as the reads and writes of the in-memory services. */
export async function flushPromises() {
  await act(async () => {});
}

/**
 * Renders the container app, and `sibling` (a plugin view over the same services) beside it.
 * The queries of `app` see the container app only.
 */
export async function renderContainer(
  services: ContainerServices,
  sibling?: ReactElement
) {
  render(
    <View>
      <SafeAreaProvider testID='container-app' initialMetrics={PHONE_METRICS}>
        <ContainerRoot services={services} />
      </SafeAreaProvider>
      {sibling}
    </View>
  );
  await flushPromises();
  const app = within(screen.getByTestId('container-app'));

  async function openTab(name: 'Guide' | 'Presets' | 'About') {
    fireEvent.press(app.getByLabelText(new RegExp(`^${name}, tab`)));
    await flushPromises();
  }

  return { app, openTab };
}
