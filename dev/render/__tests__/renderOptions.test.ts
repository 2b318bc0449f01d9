import { FACTORY_PRESETS } from '@braidlight/client/src/data/factoryPresets';
import { PARAMETERS_BY_KEY, type ParameterKey } from '@braidlight/logic';
import { writeFileSync } from 'node:fs';

import { setUpTemporaryDirectory } from '../../__tests__/temporaryDirectory';
import { parseRenderOptions } from '../renderOptions';

const resolvePath = setUpTemporaryDirectory();
const FACTORY_PRESET = FACTORY_PRESETS[1]!;

function parseOptions(commandArguments: string[]) {
  return parseRenderOptions([
    '--input=a.wav',
    '--output=b.wav',
    ...commandArguments
  ]);
}

function getInitialValue(key: ParameterKey, commandArguments: string[]) {
  return parseOptions(commandArguments).assignments.findLast(
    ({ address }) => address === PARAMETERS_BY_KEY[key].address
  )?.value;
}

function writePresetFile(decaySec: number, suffix = '') {
  const preset = {
    ...FACTORY_PRESET,
    params: { ...FACTORY_PRESET.params, decaySec }
  };
  writeFileSync(resolvePath('a.json'), JSON.stringify(preset) + suffix);
  return resolvePath('a.json');
}

it('starts from the parameter defaults', () => {
  expect(getInitialValue('decaySec', [])).toBe(2.3);
});

it('finds a factory preset by name in any case', () => {
  const name = FACTORY_PRESET.name.toUpperCase();

  expect(getInitialValue('decaySec', ['--preset', name])).toBe(
    FACTORY_PRESET.params.decaySec
  );
});

it('reads a preset file', () => {
  expect(getInitialValue('decaySec', ['--preset', writePresetFile(7)])).toBe(7);
});

it('applies --set after the preset, whatever their order', () => {
  expect(
    getInitialValue('decaySec', [
      '--set=decaySec=9',
      '--preset',
      writePresetFile(7)
    ])
  ).toBe(9);
});

it('names the invalid field of a preset file', () => {
  expect(() => parseOptions(['--preset', writePresetFile(61)])).toThrow(
    'params.decaySec must be 0.2 to 60, got 61'
  );
});

it('rejects a preset file over 1 MB', () => {
  const path = writePresetFile(7, ' '.repeat(1_000_000));

  expect(() => parseOptions(['--preset', path])).toThrow(
    'exceeds 1000000 bytes'
  );
});

it.each([
  ['orbit1Enabled', 'true', 1],
  ['orbit1Mode', 'sync', 1],
  ['orbit1SyncDivision', '1/4', 2],
  ['orbit1SyncDivision', '1', 4],
  ['orbit2Target', 'touchX', 6],
  ['ghostSemitones', '+7', 7]
] as const)('reads --set %s=%s as %d', (key, text, expectedValue) => {
  expect(getInitialValue(key, [`--set=${key}=${text}`])).toBe(expectedValue);
});

it('sorts events by time', () => {
  const { events } = parseOptions(['--event=10:mix=0', '--event=2:mix=1']);

  expect(events.map(({ timeSec }) => timeSec)).toEqual([2, 10]);
});

it.each([
  ['--output=', '--output is required'],
  ['--preset=Nowhere', 'neither a file nor a factory preset'],
  ['--set=mix', '--set must be KEY=VALUE'],
  ['--set=decay=2', 'Unknown key "decay"'],
  ['--set=mix=', 'mix must be a number from 0 to 1, got ""'],
  ['--set=mix=0,5', 'mix must be a number from 0 to 1, got "0,5"'],
  ['--set=mix=1.1', 'mix must be a number from 0 to 1, got "1.1"'],
  ['--set=ghostSemitones=1.5', 'ghostSemitones must be an integer'],
  ['--set=orbit1Mode=fast', 'must be one of free, sync, coupled'],
  ['--event=mix=1', '--event must be SECONDS:KEY=VALUE'],
  ['--event=-1:mix=1', '--event SECONDS must be a number from 0'],
  ['--tail-sec=-1', '--tail-sec must be a number from 0'],
  ['--block-size=0', '--block-size must include a size above 0'],
  ['--tempo-bpm=0', '--tempo-bpm must be a number from 1']
])('rejects %s', (argument, message) => {
  expect(() => parseOptions([argument])).toThrow(message);
});
