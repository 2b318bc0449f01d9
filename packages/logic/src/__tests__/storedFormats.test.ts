// Users keep these formats in files and host sessions. A sample is never edited: a new version adds one.
import {
  MIDI_CONTROL_MODES,
  PARAMETERS,
  PARAMETERS_BY_KEY,
  parseMidiMappings,
  parsePresetFile,
  parseSettings,
  serializeMidiMappings,
  serializeSettings,
  VISUAL_MODES
} from '..';
import mappingsSample from './samples/midi-mappings-v1.json';
import presetSample from './samples/preset-v1.json';
import settingsSample from './samples/settings-v1.json';

const SOUND_KEYS = [
  'mix',
  'size',
  'decaySec',
  'damping',
  'predelayMs',
  'grainAmount',
  'touchX',
  'touchY',
  'ghostAmount',
  'ghostSemitones',
  'lowCutHz',
  'highCutHz'
];
const ORBIT_FIELDS = [
  'Enabled',
  'Mode',
  'RateHz',
  'SyncDivision',
  'Depth',
  'Target'
];

describe('format version 1', () => {
  it('parses every field of a preset file', () => {
    expect(parsePresetFile(JSON.stringify(presetSample))).toEqual(presetSample);
  });

  it('parses every field of settings', () => {
    const settings = parseSettings(JSON.stringify(settingsSample));

    expect(JSON.parse(serializeSettings(settings))).toEqual(settingsSample);
  });

  it('parses every field of MIDI mappings', () => {
    const mappings = parseMidiMappings(JSON.stringify(mappingsSample));

    expect(JSON.parse(serializeMidiMappings(mappings))).toEqual(mappingsSample);
  });
});

it('keeps every parameter at its address', () => {
  const expectedKeys = [
    ...SOUND_KEYS,
    ...ORBIT_FIELDS.map((field) => `orbit1${field}`),
    ...ORBIT_FIELDS.map((field) => `orbit2${field}`),
    'freezeEnabled',
    'clearTailTrigger',
    'mixLockEnabled'
  ];

  expect(PARAMETERS).toMatchObject(
    expectedKeys.map((key, address) => ({ key, address }))
  );
});

it.each([
  [
    'Orbit modes',
    PARAMETERS_BY_KEY.orbit1Mode.choices,
    ['free', 'sync', 'coupled']
  ],
  [
    'sync divisions',
    PARAMETERS_BY_KEY.orbit1SyncDivision.choices,
    ['1/16', '1/8', '1/4', '1/2', '1', '2', '4', '8']
  ],
  ['Orbit targets', PARAMETERS_BY_KEY.orbit1Target.choices, SOUND_KEYS],
  ['visual modes', VISUAL_MODES, ['expressive', 'calm', 'still']],
  ['MIDI control modes', MIDI_CONTROL_MODES, ['absolute', 'toggle', 'pickup']]
])('keeps the order of the %s', (_name, choices, expectedChoices) => {
  expect(choices).toEqual(expectedChoices);
});
