import { measurePeak } from '../../../test/audio/levels';
import { applySettings, type Settings } from '../../../test/audio/render';
import {
  createSilence,
  createWhiteNoise,
  mapChannels,
  sliceSignal,
  type StereoSignal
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

/** Renders in place, repeating `blockSizes`, under a transport that plays at 120 BPM. */
function renderInBlocks(
  input: StereoSignal,
  settings: Settings,
  blockSizes: number[]
) {
  const instance = createInstance(settings);
  const output = mapChannels(input, (samples) => samples.slice());
  let startFrame = 0;
  for (let index = 0; startFrame < output.left.length; index++) {
    const endFrame = startFrame + blockSizes[index % blockSizes.length]!;
    const channels = [
      output.left.subarray(startFrame, endFrame),
      output.right.subarray(startFrame, endFrame)
    ];
    const beatPosition = (2 * startFrame) / input.sampleRate;
    instance.render(channels, channels, {
      tempoBpm: 120,
      beatPosition,
      isPlaying: true
    });
    startFrame = endFrame;
  }
  return output;
}

describe.each([
  [[1]],
  [[63]],
  [[64]],
  [[471]],
  [[4096]],
  [[0, 1, 4096, 0, 17, 128, 65]]
])('blocks of %j frames', (blockSizes) => {
  it('give the same samples in place as one call out of place', () => {
    const output = renderInBlocks(INPUT, FULL_CHAIN_SETTINGS, blockSizes);

    expect(areBitIdentical(output, renderExpectedOutput())).toBe(true);
  });

  it('give the same samples with an Orbit that follows the beat position', () => {
    const settings = {
      orbit1Enabled: true,
      orbit1Mode: 'sync',
      orbit1SyncDivision: '1/16',
      orbit1Target: 'mix'
    };

    const [output, expectedOutput] = [blockSizes, [Infinity]].map((sizes) =>
      renderInBlocks(INPUT, settings, sizes)
    );

    expect(areBitIdentical(output!, expectedOutput!)).toBe(true);
  });
});

describe('the output is the same samples', () => {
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
