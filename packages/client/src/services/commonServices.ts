import type { CommonServices } from '../app/services';
import NativeUuid from '../specs/NativeUuid';
import { fileSystem } from './fileSystem';
import { keyValueStorage } from './keyValueStorage';

export const commonServices: Omit<CommonServices, 'shareFiles'> = {
  fileSystem,
  keyValueStorage,
  createUuid: () => NativeUuid.createUuid()
};
