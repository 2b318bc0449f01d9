import { useAudioUnitConnection } from './AudioUnitContext';
import type { LiveValues } from './liveValues';

export function useLiveValues(): LiveValues {
  return useAudioUnitConnection().liveValues;
}
