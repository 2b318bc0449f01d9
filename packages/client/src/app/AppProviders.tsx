import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { ColorScheme } from '../configs/theme';
import { PresetLibraryProvider } from '../data/PresetLibraryProvider';
import { SettingsProvider } from '../data/SettingsProvider';
import { i18n } from '../i18n';
import { ThemeProvider } from '../theme/ThemeProvider';
import type { CommonServices } from './services';
import { CommonServicesContext } from './ServicesContext';

interface AppProvidersProps {
  services: CommonServices;
  colorScheme: ColorScheme;
  allowFontScaling: boolean;
  /** Stored data is read again whenever this turns true, because another process may have changed it. */
  isForeground: boolean;
  children: ReactNode;
}

/** The providers that the container app and the plugin view share. */
export function AppProviders({
  services,
  colorScheme,
  allowFontScaling,
  isForeground,
  children
}: AppProvidersProps): ReactElement {
  return (
    <CommonServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider
          colorScheme={colorScheme}
          allowFontScaling={allowFontScaling}>
          <SettingsProvider isForeground={isForeground}>
            <PresetLibraryProvider isForeground={isForeground}>
              {children}
            </PresetLibraryProvider>
          </SettingsProvider>
        </ThemeProvider>
      </I18nextProvider>
    </CommonServicesContext>
  );
}
