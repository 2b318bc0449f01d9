import type { PluginInstance } from '../../../../../dev/addon/PluginInstance';
import { measureLevelDb } from '../../../test/audio/levels';
import { applySettings } from '../../../test/audio/render';
import {
  createImpulse,
  createSilence,
  createWhiteNoise,
  sliceSignal
} from '../../../test/audio/signals';
import {
  createMappedInstance,
  FREEZE_PAD_MAPPING,
  PAD_PRESS
} from '../midi/mappedInstance';
import {
  areBitIdentical,
  createInstance,
  getAddress,
  renderSignal
} from '../testInstance';
import {
  createRingingInstance,
  FAINT_PEAK,
  measureRemainingPeak
} from './ringingInstance';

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
    const instance = createRingingInstance();

    applySettings(instance, { clearTailTrigger: true });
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

  it.each<[string, (instance: PluginInstance) => void]>([
    ['a reset', (instance) => instance.reset()],
    ['an allocation', (instance) => instance.allocate(48_000)]
  ])('before %s leaves the first sound its reverb', (_, restartInstance) => {
    const input = createImpulse(0.5);
    const expectedOutput = renderSignal(createInstance(), input);
    const instance = createInstance();
    renderSignal(instance, input);

    applySettings(instance, { clearTailTrigger: true });
    restartInstance(instance);

    expect(areBitIdentical(renderSignal(instance, input), expectedOutput)).toBe(
      true
    );
  });

  it('leaves the reverb working', () => {
    const instance = createRingingInstance();

    applySettings(instance, { clearTailTrigger: true });
    renderSignal(instance, createWhiteNoise(1));

    expect(measureRemainingPeak(instance)).toBeGreaterThan(0.01);
  });
});

describe('Clear tail from a pad', () => {
  let instance: PluginInstance;

  function drainValues() {
    return instance.drainParameterEvents().map(({ value }) => value);
  }

  beforeEach(() => {
    instance = createMappedInstance({
      ...FREEZE_PAD_MAPPING,
      paramKey: 'clearTailTrigger'
    });
    instance.receiveMidiBytes(PAD_PRESS);
  });

  it('reaches the host as on, then off, so that the host can record it', () => {
    renderSignal(instance, createSilence(0.005));

    expect(drainValues()).toEqual([1, 0]);
  });

  it('reaches the host only once when it is published before it is rendered', () => {
    const earlierValues = drainValues();

    renderSignal(instance, createSilence(0.005));

    expect([...earlierValues, ...drainValues()]).toEqual([1, 0]);
  });
});
