import sample from '../../__tests__/samples/preset-v1.json';
import { parsePresetFile, serializePreset } from '../presetFile';

const sampleText = JSON.stringify(sample, null, 2);

function createFileText(changes: object) {
  return JSON.stringify({ ...sample, ...changes });
}

it.each([
  ['a byte-order mark', `\ufeff${sampleText}`],
  ['CRLF line endings', sampleText.replaceAll('\n', '\r\n')],
  [
    'reordered keys',
    JSON.stringify(Object.fromEntries(Object.entries(sample).reverse()))
  ],
  [
    'unknown keys',
    createFileText({ comment: 'x', params: { ...sample.params, width: 1 } })
  ],
  ['spaces around the name', createFileText({ name: ' Hall Drift ' })]
])('reads a file with %s like a clean one', (_variant, text) => {
  expect(parsePresetFile(text)).toEqual(sample);
});

it.each([
  [
    'the file is not UTF-8 text',
    Buffer.from(createFileText({ name: 'Café' }), 'latin1').toString()
  ],
  [
    'the file is not UTF-8 text',
    Buffer.from(`\ufeff${sampleText}`, 'utf16le').toString()
  ],
  ['the file is empty', ' \n'],
  ['the file is not valid JSON', sampleText.slice(0, 100)],
  ['the JSON is not an object with a numeric formatVersion', '[1, 2]'],
  ['formatVersion 2 is not supported', '{"formatVersion": 2}'],
  ['params.mix is missing', sampleText.replace('"mix"', '"Mix"')],
  [
    'params.decaySec must be 0.2 to 60, got 61',
    sampleText.replace('8.4', '61')
  ],
  [
    'orbits.0.rateHz must be 0.01 to 10, got 0.001',
    sampleText.replace('0.01', '0.001')
  ],
  ['params.decaySec has an invalid value', sampleText.replace('8.4', '"8,4"')],
  [
    'params.ghostSemitones has an invalid value',
    sampleText.replace('-7', '-7.5')
  ],
  [
    'orbits.0.mode has an invalid value',
    sampleText.replace('"sync"', '"random"')
  ],
  ['name has an invalid value', createFileText({ name: 'a'.repeat(41) })]
])('rejects a file with "%s"', (expectedMessage, text) => {
  expect(() => parsePresetFile(text)).toThrow(expectedMessage);
});

it('refuses to serialize a preset that it could not read back', () => {
  const preset = { ...parsePresetFile(sampleText), name: '' };

  expect(() => serializePreset(preset)).toThrow('name');
});
