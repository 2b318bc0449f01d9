import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';

import { ADDON_PATH } from './addonPaths';
import type { PluginInstance } from './PluginInstance';

interface Addon {
  createInstance(): PluginInstance;
}

/** Loads the addon on first use, so a caller can import this module before `buildAddon` has run. */
export function createPluginInstance(): PluginInstance {
  if (!existsSync(ADDON_PATH)) {
    throw new Error(`${ADDON_PATH} is missing. Run \`npm run build:addon\`.`);
  }
  const addon = createRequire(__filename)(ADDON_PATH) as Addon;
  return addon.createInstance();
}
