import { createInstance } from 'i18next';

import container from './locales/container.json';
import common from './locales/en.json';
import panel from './locales/panel.json';
import sheets from './locales/sheets.json';

const en = { ...common, ...container, ...panel, ...sheets };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders no HTML, so interpolated names need no escaping.
  interpolation: { escapeValue: false }
});
