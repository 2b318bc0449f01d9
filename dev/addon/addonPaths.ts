import path from 'node:path';

export const ADDON_SOURCE_DIRECTORY = __dirname;
export const ADDON_BUILD_DIRECTORY = path.join(__dirname, '../../build/addon');
export const ADDON_PATH = path.join(ADDON_BUILD_DIRECTORY, 'braidlight.node');
