import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';

import { setUpTemporaryDirectory } from '../../__tests__/temporaryDirectory';
import { renderFile } from '../renderFile';
import { parseRenderOptions } from '../renderOptions';
import { createFloatWav } from './wavFixtures';

const resolvePath = setUpTemporaryDirectory();

/** 10 s at 8 kHz, which is longer than one batch. */
const INPUT = new Float32Array(80_000).map(
  (_, index) => Math.cos(index / 7) / 4
);

async function renderInput(...commandArguments: string[]) {
  await renderFile(
    parseRenderOptions([
      `--input=${resolvePath('input.wav')}`,
      `--output=${resolvePath('output.wav')}`,
      ...commandArguments
    ])
  );
  return readFileSync(resolvePath('output.wav'));
}

function getInterleavedSamples(wav: Buffer) {
  const { buffer } = new Uint8Array(wav.subarray(wav.indexOf('data') + 8));
  return new Float32Array(buffer);
}

function getLeftChannel(wav: Buffer) {
  return getInterleavedSamples(wav).filter((_, index) => index % 2 === 0);
}

function findFirstChangedIndex(wav: Buffer) {
  return getLeftChannel(wav).findIndex(
    (sample, index) => sample !== (INPUT[index] ?? 0)
  );
}

function runCommand(...commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ['--import=tsx', require.resolve('../main'), ...commandArguments],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: resolvePath() }
    }
  );
}

beforeEach(() =>
  writeFileSync(resolvePath('input.wav'), createFloatWav(INPUT))
);

it("declares stereo 32-bit float at the input's rate", async () => {
  const wav = await renderInput();

  expect({
    formatTag: wav.readUInt16LE(20),
    channelCount: wav.readUInt16LE(22),
    sampleRate: wav.readUInt32LE(24),
    bitsPerSample: wav.readUInt16LE(34)
  }).toEqual({
    formatTag: 3,
    channelCount: 2,
    sampleRate: 8000,
    bitsPerSample: 32
  });
});

it('adds --tail-sec to the length', async () => {
  expect(getLeftChannel(await renderInput('--tail-sec=1.5'))).toHaveLength(
    92_000
  );
});

it('extends the default tail for a Decay that an event raises', async () => {
  const output = getLeftChannel(await renderInput('--event=5:decaySec=20'));

  expect(output.length).toBeGreaterThanOrEqual(30 * 8000);
});

it('copies the input at Mix 0', async () => {
  expect(findFirstChangedIndex(await renderInput('--set=mix=0'))).toBe(-1);
});

it('keeps the channels of a stereo input separate', async () => {
  const samples = Float32Array.of(0.5, -0.25, 0.125, -1);
  writeFileSync(resolvePath('input.wav'), createFloatWav(samples, 2));

  const wav = await renderInput('--set=mix=0', '--tail-sec=0');

  expect(getInterleavedSamples(wav)).toEqual(samples);
});

it('applies an event at its time, inside a block', async () => {
  const wav = await renderInput('--set=mix=0', '--event=9:mix=1');

  expect(findFirstChangedIndex(wav) / 8000).toBeCloseTo(9, 1);
});

it('gives the same file for any block sizes', async () => {
  const expectedWav = await renderInput();

  expect((await renderInput('--block-size=471,0,1')).equals(expectedWav)).toBe(
    true
  );
});

it('runs a 4/4 transport from beat 0 at --tempo-bpm', async () => {
  // The wet signal has no DC, so the output is lowest where the Orbit raises Mix most.
  const constantInput = new Float32Array(6 * 8000).fill(0.25);
  writeFileSync(resolvePath('input.wav'), createFloatWav(constantInput));

  const wav = await renderInput(
    '--set=decaySec=0.2',
    '--set=orbit1Enabled=true',
    '--set=orbit1Mode=sync',
    '--set=orbit1Target=mix',
    '--tempo-bpm=80'
  );

  const secondBar = getLeftChannel(wav).subarray(3 * 8000, 6 * 8000);
  const peakTimeSec = secondBar.indexOf(Math.min(...secondBar)) / 8000;
  expect(peakTimeSec).toBeCloseTo(0.75, 1);
});

it('refuses an output that is a link to the input', async () => {
  symlinkSync(resolvePath('input.wav'), resolvePath('output.wav'));

  await expect(renderInput()).rejects.toThrow('would replace the input');
});

it('refuses an output that is not a regular file', async () => {
  await expect(renderInput(`--output=${resolvePath()}`)).rejects.toThrow(
    'not a regular file'
  );
});

describe('when rendering fails', () => {
  it('leaves no file behind', async () => {
    await expect(renderInput('--tail-sec=86400')).rejects.toThrow(
      'holds at most'
    );

    expect(readdirSync(resolvePath())).toEqual(['input.wav']);
  });

  it('keeps an existing output', async () => {
    writeFileSync(resolvePath('output.wav'), 'previous');

    await expect(renderInput('--tail-sec=86400')).rejects.toThrow(
      'holds at most'
    );

    expect(readFileSync(resolvePath('output.wav'), 'utf8')).toBe('previous');
  });
});

describe('the command', () => {
  it("resolves relative paths against the caller's directory", () => {
    runCommand('--input=input.wav', '--output=output.wav');

    expect(readdirSync(resolvePath())).toEqual(['input.wav', 'output.wav']);
  });

  it('prints one line and exits with status 1 for bad input', () => {
    const { status, stderr } = runCommand('--tail-sec', '-1');

    expect(status).toBe(1);
    expect(stderr).toMatch(/^.*--tail-sec.*\n$/);
  });
});
