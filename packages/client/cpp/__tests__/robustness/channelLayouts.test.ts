import { measureLevelDb } from '../../../test/audio/levels';
import {
  appendSilence,
  createPinkNoise,
  sliceSignal
} from '../../../test/audio/signals';
import {
  areBitIdentical,
  createInstance,
  FULL_CHAIN_SETTINGS,
  renderSignal
} from '../testInstance';

const INPUT = appendSilence(createPinkNoise(1), 1);
const SAMPLES = INPUT.left;
const INVERTED_SAMPLES = SAMPLES.map((sample) => -sample);
const ZEROS = new Float32Array(SAMPLES.length);

/** Returns the level of each output channel after the input has ended. */
function measureTailLevelsDb(
  inputs: Float32Array[],
  outputChannelCount: number
) {
  const outputs = Array.from({ length: outputChannelCount }, () =>
    ZEROS.slice()
  );
  createInstance({ mix: 1 }).render(inputs, outputs);
  return outputs.map((samples) =>
    measureLevelDb(
      sliceSignal({ ...INPUT, left: samples, right: samples }, 1.2)
    )
  );
}

it.each([
  ['mono to mono', [SAMPLES], 1, 0],
  ['mono to stereo', [SAMPLES], 2, 0],
  ['stereo in opposite phase', [SAMPLES, INVERTED_SAMPLES], 2, 0],
  ['the left input alone', [SAMPLES, ZEROS], 2, -3],
  ['the right input alone', [ZEROS, SAMPLES], 2, -3]
])(
  '%s gives a full tail on every output',
  (_, inputs, outputChannelCount, inputLevelDb) => {
    const [inPhaseLevelDb] = measureTailLevelsDb([SAMPLES, SAMPLES], 2);

    const errorsDb = measureTailLevelsDb(inputs, outputChannelCount).map(
      (levelDb) => Math.abs(levelDb - inPhaseLevelDb! - inputLevelDb)
    );

    expect(Math.max(...errorsDb)).toBeLessThan(3);
  }
);

it('mono to stereo in place equals stereo with equal channels', () => {
  const settings = { ...FULL_CHAIN_SETTINGS, mix: 0.5 };
  const output = { ...INPUT, left: SAMPLES.slice(), right: ZEROS.slice() };

  createInstance(settings).render([output.left], [output.left, output.right]);

  expect(
    areBitIdentical(output, renderSignal(createInstance(settings), INPUT))
  ).toBe(true);
});

it('rejects stereo to mono', () => {
  expect(() => measureTailLevelsDb([SAMPLES, SAMPLES], 1)).toThrow(
    'channel counts must be 1 to 1, 1 to 2 or 2 to 2, got 2 to 1'
  );
});

it('rejects an output that is shorter than the input', () => {
  expect(() =>
    createInstance().render([new Float32Array(8)], [new Float32Array(4)])
  ).toThrow('every channel must be a Float32Array of length 8');
});
