import { createContext } from 'react';

import { useRequiredContext } from '../app/useRequiredContext';
import type { AudioUnitStore } from './AudioUnitStore';
import type { LiveValues } from './liveValues';
import type { SoundEditor } from './SoundEditor';

/** What one view holds for its instance. All views share a JavaScript runtime, so none of it is in a module. */
export interface AudioUnitConnection {
  store: AudioUnitStore;
  editor: SoundEditor;
  liveValues: LiveValues;
}

export const AudioUnitContext = createContext<AudioUnitConnection | null>(null);
export const ViewVisibilityContext = createContext(true);

export function useAudioUnitConnection(): AudioUnitConnection {
  return useRequiredContext(AudioUnitContext, 'AudioUnitProvider');
}
