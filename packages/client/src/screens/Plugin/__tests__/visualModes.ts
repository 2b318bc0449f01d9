import { pressControls } from '../../../../test/interactions';
import { renderPlugin } from '../../../../test/renderPlugin';
import type { ParameterValues } from '../../../audio/SoundEditor';
import { createPlayingInstance } from './hostPlayback';

/** Orbit 1 in Sync at 1/4. Its default target is touchX. */
export const QUARTER_NOTE_ORBIT = {
  orbit1Enabled: 1,
  orbit1Mode: 1,
  orbit1SyncDivision: 2
};
export const ORBIT_ON_SIZE = { ...QUARTER_NOTE_ORBIT, orbit1Target: 1 };
const VISUAL_MODE_LABELS = ['Expressive', 'Calm', 'Still'];

export async function renderInMode(
  modeLabel: string,
  values: ParameterValues = {}
) {
  const view = await renderPlugin({ instance: createPlayingInstance(values) });
  for (const label of VISUAL_MODE_LABELS.slice(
    0,
    VISUAL_MODE_LABELS.indexOf(modeLabel)
  )) {
    await pressControls(`Visuals: ${label}`);
  }
  return view;
}
