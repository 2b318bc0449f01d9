import { measureLevelDb, measurePeak } from '../../../test/audio/levels';
import { applySettings } from '../../../test/audio/render';
import {
  createSilence,
  createWhiteNoise,
  sliceSignal
} from '../../../test/audio/signals';
import {
  areBitIdentical,
  createInstance,
  FULL_CHAIN_SETTINGS,
  renderSignal
} from '../testInstance';

const NOISE = createWhiteNoise(0.5);
/** Longer than the 20 ms fade. */
const FADE = createWhiteNoise(0.025);

function createNoiseStartingWith(samples: number[]) {
  const signal = createWhiteNoise(0.5);
  signal.left.set(samples);
  signal.right.set(samples);
  return signal;
}

describe('the dry path', () => {
  const input = createNoiseStartingWith([-0, 1e-42, -3e38, 1.5]);

  it('copies finite input bit for bit after Mix has faded to 0', () => {
    const instance = createInstance(FULL_CHAIN_SETTINGS);
    renderSignal(instance, NOISE);

    applySettings(instance, { mix: 0 });
    renderSignal(instance, FADE);

    expect(areBitIdentical(renderSignal(instance, input), input)).toBe(true);
  });

  it('copies finite input bit for bit after bypass has faded in, even with an Orbit on Mix', () => {
    const instance = createInstance({
      ...FULL_CHAIN_SETTINGS,
      orbit1Target: 'mix'
    });
    renderSignal(instance, NOISE);

    instance.setBypassed(true);
    renderSignal(instance, FADE);

    expect(areBitIdentical(renderSignal(instance, input), input)).toBe(true);
  });

  it('keeps the reverb running at Mix 0', () => {
    const [dryTail, wetTail] = [0, 1].map((mix) => {
      const instance = createInstance({ mix });
      renderSignal(instance, NOISE);
      applySettings(instance, { mix: 1 });
      return sliceSignal(renderSignal(instance, createSilence(0.5)), 0.025);
    });

    expect(areBitIdentical(dryTail!, wetTail!)).toBe(true);
  });

  it('passes during Freeze, which takes in none of it', () => {
    const [output, frozenTail] = [NOISE, createSilence(0.5)].map((signal) => {
      const instance = createInstance({ ...FULL_CHAIN_SETTINGS, mix: 0.5 });
      renderSignal(instance, NOISE);
      applySettings(instance, { freezeEnabled: true });
      renderSignal(instance, FADE);
      return renderSignal(instance, signal).left;
    });

    const errors = NOISE.left.map((sample, index) =>
      Math.abs(output![index]! - frozenTail![index]! - Math.SQRT1_2 * sample)
    );

    expect(Math.max(...errors)).toBeLessThan(1e-4);
  });

  it('reverberates again after bypass ends', () => {
    const instance = createInstance({ mix: 1 });
    instance.setBypassed(true);
    renderSignal(instance, NOISE);

    instance.setBypassed(false);
    renderSignal(instance, NOISE);

    expect(
      measureLevelDb(renderSignal(instance, createSilence(0.2)))
    ).toBeGreaterThan(-50);
  });
});

describe('invalid input', () => {
  it('becomes zero on the dry path if it is not finite', () => {
    const input = createNoiseStartingWith([NaN, Infinity, -Infinity]);

    const output = renderSignal(createInstance({ mix: 0 }), input);

    expect(areBitIdentical(output, createNoiseStartingWith([0, 0, 0]))).toBe(
      true
    );
  });

  it.each([NaN, Infinity, -Infinity, 3e38, -1e6])(
    'of %d leaves the wet signal as a zero would',
    (sample) => {
      const [output, expectedOutput] = [sample, 0].map((firstSample) =>
        renderSignal(
          createInstance(FULL_CHAIN_SETTINGS),
          createNoiseStartingWith([firstSample])
        )
      );

      expect(
        areBitIdentical(
          sliceSignal(output!, 0.1),
          sliceSignal(expectedOutput!, 0.1)
        )
      ).toBe(true);
    }
  );

  it('does not stop the reverb from working afterwards', () => {
    const instance = createInstance(FULL_CHAIN_SETTINGS);
    renderSignal(instance, createWhiteNoise(0.5, { amplitude: NaN }));

    expect(measurePeak(renderSignal(instance, NOISE))).toBeGreaterThan(0.01);
  });
});
