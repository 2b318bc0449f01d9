import { applySettings } from '../../../test/audio/render';
import { createSilence, createWhiteNoise } from '../../../test/audio/signals';
import { createInstance, renderSignal } from '../testInstance';
import {
  createRingingInstance,
  FAINT_NOISE,
  FAINT_PEAK,
  measureRemainingPeak
} from './ringingInstance';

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
