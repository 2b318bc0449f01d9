import { PARAMETERS, type ParameterKey } from '@braidlight/logic';

import { applyHighPass } from '../../../test/audio/filters';
import {
  measureLevelDb,
  measureWindowLevelsDb
} from '../../../test/audio/levels';
import {
  REFERENCE_SETTINGS,
  renderEffect,
  type Settings
} from '../../../test/audio/render';
import {
  createSignal,
  sliceSignal,
  type StereoSignal
} from '../../../test/audio/signals';

const STEP_TIME_SEC = 1.51;

const STEPS = PARAMETERS.flatMap(
  ({ key, min, max }): [ParameterKey, number, number][] => [
    [key, min, max],
    [key, max, min]
  ]
);

/** The fade-in keeps the sine's own onset from ringing above 5 kHz. */
const sine = createSignal(
  2.3,
  (timeSec) =>
    Math.tanh(20 * timeSec) ** 2 * Math.sin(2 * Math.PI * 220 * timeSec)
);

/**
 * Returns the highest level above 5 kHz in any 5 ms window around the step, relative to that
 * window's own level. Windows between grains or after Clear tail are silent, so the reference is
 * at least the mean level minus 20 dB.
 */
function measureWorstHighBandDb(output: StereoSignal) {
  const excerpt = sliceSignal(output, 1.4);
  const highBand = sliceSignal(applyHighPass(output, 5000), 1.4);
  const floorDb = measureLevelDb(excerpt) - 20;
  const levelsDb = measureWindowLevelsDb(excerpt, 0.005);
  return Math.max(
    ...measureWindowLevelsDb(highBand, 0.005).map(
      (levelDb, index) => levelDb - Math.max(levelsDb[index]!, floorDb)
    )
  );
}

describe.each<[string, Settings]>([
  ['the reverb alone', REFERENCE_SETTINGS],
  [
    'grains, Ghost and Orbits',
    {
      ...REFERENCE_SETTINGS,
      grainAmount: 0.7,
      ghostAmount: 1,
      orbit1Enabled: true,
      orbit2Enabled: true,
      orbit2Mode: 'sync'
    }
  ]
])('a 220 Hz sine through %s', (_, settings) => {
  it.each(STEPS)(
    'stays 60 dB above the band over 5 kHz when %s steps from %d to %d',
    (key, startValue, endValue) => {
      const output = renderEffect(
        sine,
        { ...settings, [key]: startValue },
        {
          events: [{ timeSec: STEP_TIME_SEC, settings: { [key]: endValue } }]
        }
      );

      expect(measureWorstHighBandDb(output)).toBeLessThanOrEqual(-60);
    }
  );
});
