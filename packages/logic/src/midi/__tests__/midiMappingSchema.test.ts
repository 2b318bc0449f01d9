import sample from '../../__tests__/samples/midi-mappings-v1.json';
import { parseMidiMappings } from '../midiMappingSchema';

const [decayMapping, freezeMapping] = sample.mappings;

function createStoredText(mappings: unknown[]) {
  return JSON.stringify({ formatVersion: 1, mappings });
}

it.each([undefined, '{"mappings":[', 'null'])(
  'reads %p as no mappings',
  (text) => {
    expect(parseMidiMappings(text)).toEqual([]);
  }
);

it.each([
  { paramKey: 'width' },
  { channel: 17 },
  { cc: 128 },
  { cc: undefined },
  { cc: undefined, noteNumber: 36 },
  { min: 0.1 },
  { controlMode: 'relative' }
])('skips only the entry with %p', (changes) => {
  const text = createStoredText([
    { ...decayMapping, ...changes },
    freezeMapping
  ]);

  expect(parseMidiMappings(text)).toEqual([freezeMapping]);
});

it('keeps the first of two mappings of one parameter', () => {
  const text = createStoredText([decayMapping, { ...decayMapping, cc: 22 }]);

  expect(parseMidiMappings(text)).toEqual([decayMapping]);
});

it('defaults controlMode to absolute', () => {
  const text = createStoredText([{ ...decayMapping, controlMode: undefined }]);

  expect(parseMidiMappings(text)).toMatchObject([{ controlMode: 'absolute' }]);
});
