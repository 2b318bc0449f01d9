import type { PluginServices } from '../app/services';
import NativeShareSheet from '../specs/NativeShareSheet';
import { createAudioUnit } from './audioUnit';
import { commonServices } from './commonServices';

export function createPluginServices(instanceId: number): PluginServices {
  return {
    ...commonServices,
    audioUnit: createAudioUnit(instanceId),
    shareFiles: (paths) => NativeShareSheet.shareFiles(instanceId, paths)
  };
}
