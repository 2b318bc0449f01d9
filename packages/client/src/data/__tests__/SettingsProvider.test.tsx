import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { createFakeServices } from '../../../test/fakeServices';
import { CommonServicesContext } from '../../app/ServicesContext';
import { SettingsProvider, useSettings } from '../SettingsProvider';
import { readSettings, writeSettings } from '../settingsStorage';

function renderSettings() {
  const services = createFakeServices();
  let isForeground = true;
  const { result, rerender } = renderHook(useSettings, {
    wrapper: ({ children }: PropsWithChildren) => (
      <CommonServicesContext value={services}>
        <SettingsProvider isForeground={isForeground}>
          {children}
        </SettingsProvider>
      </CommonServicesContext>
    )
  });
  function setForeground(value: boolean) {
    isForeground = value;
    rerender(undefined);
  }
  return { result, setForeground, storage: services.keyValueStorage };
}

it('reads what another process stored when it returns to the foreground', () => {
  const { result, setForeground, storage } = renderSettings();
  setForeground(false);
  writeSettings(storage, { reduceMotion: true });

  setForeground(true);

  expect(result.current.settings.reduceMotion).toBe(true);
});

it('keeps a field that another process stored when it updates a different field', () => {
  const { result, storage } = renderSettings();
  storage.setString('settings', '{"reduceMotion":true}');

  act(() => {
    result.current.updateSettings({ visualMode: 'calm' });
  });

  expect(readSettings(storage)).toEqual({
    lastPresetId: null,
    reduceMotion: true,
    visualMode: 'calm'
  });
});

it('applies a change to the view when storage is read-only', () => {
  const { result, storage } = renderSettings();
  storage.isReadOnly = true;

  act(() => {
    result.current.updateSettings({ visualMode: 'still' });
  });

  expect(result.current.settings.visualMode).toBe('still');
});

it('shows what another view of the process stores', () => {
  const { result, storage } = renderSettings();

  act(() => writeSettings(storage, { visualMode: 'calm' }));

  expect(result.current.settings.visualMode).toBe('calm');
});
