import {
  selectCalmerVisualMode,
  VISUAL_MODES,
  type VisualMode
} from '@braidlight/logic';

import { useSettings } from '../data/SettingsProvider';
import type { AudioUnitSnapshot } from './AudioUnit';
import { useAudioUnitConnection } from './AudioUnitContext';
import { useAudioUnitState } from './useAudioUnitState';

const NEXT_VISUAL_MODES: Record<VisualMode, VisualMode> = {
  expressive: 'calm',
  calm: 'still',
  still: 'expressive'
};

interface VisualModeControl {
  /** The calmer of the instance's mode and the user's setting. */
  visualMode: VisualMode;
  /** Sets both to the mode after `visualMode`. */
  cycleVisualMode: () => void;
}

export function getInstanceVisualMode({
  visualModeIndex
}: AudioUnitSnapshot): VisualMode {
  return VISUAL_MODES[visualModeIndex] ?? 'expressive';
}

export function useVisualMode(): VisualModeControl {
  const { store } = useAudioUnitConnection();
  const { settings, updateSettings } = useSettings();
  const instanceMode = useAudioUnitState(getInstanceVisualMode);
  const visualMode = selectCalmerVisualMode(instanceMode, settings.visualMode);

  function cycleVisualMode(): void {
    const nextMode = NEXT_VISUAL_MODES[visualMode];
    updateSettings({ visualMode: nextMode });
    store.sendCommand((audioUnit) =>
      audioUnit.setVisualMode(VISUAL_MODES.indexOf(nextMode))
    );
    store.refreshState();
  }

  return { visualMode, cycleVisualMode };
}
