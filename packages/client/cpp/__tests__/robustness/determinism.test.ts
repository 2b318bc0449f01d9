import { measurePeak } from '../../../test/audio/levels';
import { applySettings } from '../../../test/audio/render';
import {
  createSilence,
  createWhiteNoise,
  mapChannels,
  sliceSignal
} from '../../../test/audio/signals';
import {
  areBitIdentical,
  createInstance,
  FULL_CHAIN_SETTINGS,
  renderSignal
} from '../testInstance';

const INPUT = createWhiteNoise(0.5);

function renderExpectedOutput() {
  return renderSignal(createInstance(FULL_CHAIN_SETTINGS), INPUT);
}

describe('the output is the same samples', () => {
  it.each([
    [[1]],
    [[63]],
    [[64]],
    [[471]],
    [[4096]],
    [[0, 1, 4096, 0, 17, 128, 65]]
  ])('in blocks of %j frames, in place', (blockSizes) => {
    const instance = createInstance(FULL_CHAIN_SETTINGS);
    const output = mapChannels(INPUT, (samples) => samples.slice());

    for (
      let blockIndex = 0, startFrame = 0;
      startFrame < output.left.length;
      blockIndex++
    ) {
      const endFrame = startFrame + blockSizes[blockIndex % blockSizes.length]!;
      const channels = [
        output.left.subarray(startFrame, endFrame),
        output.right.subarray(startFrame, endFrame)
      ];
      instance.render(channels, channels);
      startFrame = endFrame;
    }

    expect(areBitIdentical(output, renderExpectedOutput())).toBe(true);
  });

  it('after a reset in the middle of a block', () => {
    const instance = createInstance(FULL_CHAIN_SETTINGS);
    renderSignal(instance, createWhiteNoise(0.7771, { amplitude: 2 }));

    instance.reset();

    expect(
      areBitIdentical(renderSignal(instance, INPUT), renderExpectedOutput())
    ).toBe(true);
  });

  it('after a reset that follows other settings, Freeze and an unfinished Clear tail', () => {
    const instance = createInstance({
      ...FULL_CHAIN_SETTINGS,
      size: 0.1,
      predelayMs: 200,
      ghostSemitones: -5,
      lowCutHz: 500,
      highCutHz: 2000
    });
    renderSignal(instance, INPUT);
    applySettings(instance, {
      size: 1,
      freezeEnabled: true,
      clearTailTrigger: true
    });
    renderSignal(instance, createSilence(0.01));

    instance.restoreState(createInstance(FULL_CHAIN_SETTINGS).getState());
    instance.reset();

    expect(
      areBitIdentical(renderSignal(instance, INPUT), renderExpectedOutput())
    ).toBe(true);
  });

  it('whether values are set before allocation or after an empty render call', () => {
    const instance = createInstance({ size: 0, decaySec: 30 });
    renderSignal(instance, createSilence(0));

    instance.restoreState(createInstance(FULL_CHAIN_SETTINGS).getState());

    expect(
      areBitIdentical(renderSignal(instance, INPUT), renderExpectedOutput())
    ).toBe(true);
  });
});

it('a Mix of 1 set before the first render lets no dry sample through', () => {
  const instance = createInstance();

  applySettings(instance, { mix: 1, predelayMs: 100 });

  expect(measurePeak(sliceSignal(renderSignal(instance, INPUT), 0, 0.1))).toBe(
    0
  );
});
