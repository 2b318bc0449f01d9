import type { PluginInstance } from '../../../../../dev/addon/PluginInstance';
import { measureLevelDb, measurePeak } from '../../../test/audio/levels';
import { applySettings } from '../../../test/audio/render';
import {
  createSilence,
  createWhiteNoise,
  sliceSignal
} from '../../../test/audio/signals';
import {
  createInstance,
  FULL_CHAIN_SETTINGS,
  getAddress,
  renderSignal
} from '../testInstance';

/** At -120 dBFS: it keeps the engine out of its idle state, which would hide old audio. */
const FAINT_NOISE = createWhiteNoise(3, { amplitude: 1e-6 });
const FAINT_PEAK = 1e-4;

function createRingingInstance() {
  const instance = createInstance({
    ...FULL_CHAIN_SETTINGS,
    decaySec: 60,
    predelayMs: 250,
    touchX: 1
  });
  renderSignal(instance, createWhiteNoise(3));
  return instance;
}

function measureRemainingPeak(instance: PluginInstance, startSec = 0) {
  return measurePeak(
    sliceSignal(renderSignal(instance, FAINT_NOISE), startSec)
  );
}

describe('no old audio returns', () => {
  it('after a reset', () => {
    const instance = createRingingInstance();

    instance.reset();

    expect(measureRemainingPeak(instance)).toBeLessThan(FAINT_PEAK);
  });

  it.each([false, true])(
    'after Clear tail, with Freeze %s',
    (freezeEnabled) => {
      const instance = createRingingInstance();

      applySettings(instance, { freezeEnabled, clearTailTrigger: true });

      expect(measureRemainingPeak(instance, 0.05)).toBeLessThan(FAINT_PEAK);
    }
  );

  it('after bypass ends', () => {
    const instance = createRingingInstance();
    instance.setBypassed(true);
    renderSignal(instance, createSilence(0.1));

    instance.setBypassed(false);

    expect(measureRemainingPeak(instance)).toBeLessThan(FAINT_PEAK);
  });

  it.each(['grainAmount', 'ghostAmount'] as const)(
    'when %s is switched back on',
    (key) => {
      const instance = createInstance({
        mix: 1,
        decaySec: 0.2,
        touchX: 1,
        [key]: 1
      });
      renderSignal(instance, createWhiteNoise(3));
      applySettings(instance, { [key]: 0 });
      renderSignal(instance, FAINT_NOISE);

      applySettings(instance, { [key]: 1 });

      expect(measureRemainingPeak(instance)).toBeLessThan(FAINT_PEAK);
    }
  );
});

describe('Clear tail', () => {
  it('fades the tail out rather than cutting it', () => {
    const instance = createRingingInstance();

    applySettings(instance, { clearTailTrigger: true });

    const output = renderSignal(instance, createSilence(0.01));
    expect(measureLevelDb(sliceSignal(output, 0.005))).toBeGreaterThan(-50);
  });

  it('acts on a press that is released before the next render call', () => {
    const instance = createRingingInstance();

    applySettings(instance, { clearTailTrigger: true });
    applySettings(instance, { clearTailTrigger: false });

    expect(measureRemainingPeak(instance, 0.05)).toBeLessThan(FAINT_PEAK);
  });

  it('turns its trigger off and tells the host', () => {
    const instance = createInstance({ clearTailTrigger: true });

    renderSignal(instance, createSilence(0.05));

    expect(instance.drainParameterEvents()).toEqual([
      { type: 'value', address: getAddress('clearTailTrigger'), value: 0 }
    ]);
  });

  it('works a second time', () => {
    const instance = createRingingInstance();
    applySettings(instance, { clearTailTrigger: true });
    renderSignal(instance, createWhiteNoise(1));

    applySettings(instance, { clearTailTrigger: true });

    expect(measureRemainingPeak(instance, 0.05)).toBeLessThan(FAINT_PEAK);
  });

  it('leaves the reverb working', () => {
    const instance = createRingingInstance();

    applySettings(instance, { clearTailTrigger: true });
    renderSignal(instance, createWhiteNoise(1));

    expect(measureRemainingPeak(instance)).toBeGreaterThan(0.01);
  });
});
