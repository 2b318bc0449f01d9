import { measureLevelDb, measurePeak } from '../../../test/audio/levels';
import type { Settings } from '../../../test/audio/render';
import {
  appendSilence,
  createPinkNoise,
  createSilence,
  sliceSignal
} from '../../../test/audio/signals';
import {
  createInstance,
  FULL_CHAIN_SETTINGS,
  renderSignal
} from '../testInstance';

const NOISE = createPinkNoise(1);
const SLOW_ORBIT = {
  orbit1Enabled: true,
  orbit1Mode: 'coupled',
  orbit1RateHz: 0.1
};

describe('silence', () => {
  function createDecayedInstance() {
    const instance = createInstance({
      ...FULL_CHAIN_SETTINGS,
      decaySec: 1,
      lowCutHz: 100,
      highCutHz: 5000
    });
    renderSignal(instance, appendSilence(NOISE, 10));
    return instance;
  }

  it('ends the tail in exact zeros', () => {
    expect(
      measurePeak(renderSignal(createDecayedInstance(), createSilence(1)))
    ).toBe(0);
  });

  it('brings the wet level to exactly 0', () => {
    expect(createDecayedInstance().getSnapshot()!.wetLevel).toBe(0);
  });

  it('does not stop the next sound from reverberating', () => {
    expect(
      measureLevelDb(renderSignal(createDecayedInstance(), NOISE))
    ).toBeGreaterThan(-40);
  });
});

describe('the reported tail time', () => {
  it.each<[string, Settings]>([
    ['the defaults', {}],
    ['full Damping and Size', { decaySec: 6, damping: 1, size: 1 }],
    ['the longest Pre-delay', { decaySec: 0.2, predelayMs: 250, size: 1 }],
    [
      'the longest grains and Ghost',
      {
        decaySec: 0.2,
        grainAmount: 1,
        touchX: 1,
        ghostAmount: 1,
        ghostSemitones: -12
      }
    ],
    [
      'an Orbit on Decay',
      {
        ...SLOW_ORBIT,
        decaySec: 0.5,
        orbit1Target: 'decaySec',
        orbit1Depth: 0.6
      }
    ],
    [
      'an Orbit on Grain amount',
      {
        ...SLOW_ORBIT,
        decaySec: 0.2,
        touchX: 1,
        orbit1Target: 'grainAmount',
        orbit1Depth: 1
      }
    ]
  ])('covers a fall of 60 dB with %s', (_, settings) => {
    const instance = createInstance({ mix: 1, ...settings });
    const tailSec = instance.getTailSec();

    const output = renderSignal(instance, appendSilence(NOISE, tailSec + 1));

    expect(measurePeak(sliceSignal(output, 1 + tailSec))).toBeLessThan(
      0.001 * measurePeak(output)
    );
  });

  it('includes the Pre-delay that an Orbit can reach', () => {
    const modulatedInstance = createInstance({
      ...SLOW_ORBIT,
      predelayMs: 0,
      orbit1Target: 'predelayMs',
      orbit1Depth: 1
    });

    expect(
      modulatedInstance.getTailSec() -
        createInstance({ predelayMs: 0 }).getTailSec()
    ).toBeCloseTo(0.25);
  });

  it('is that of the longest Decay while Freeze is on', () => {
    expect(createInstance({ freezeEnabled: true }).getTailSec()).toBe(
      createInstance({ decaySec: 60 }).getTailSec()
    );
  });

  it('is under three times the default Decay, so that a bounce gains little silence', () => {
    expect(createInstance().getTailSec()).toBeLessThan(3 * 2.3);
  });
});
