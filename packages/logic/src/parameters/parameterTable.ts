import {
  ORBIT_MODES,
  PARAM_KEYS,
  SYNC_DIVISIONS,
  type ParamKey
} from './enumerations';

export type OrbitIndex = 0 | 1;
export type OrbitField =
  'Enabled' | 'Mode' | 'RateHz' | 'SyncDivision' | 'Depth' | 'Target';

/** Any parameter that a host can automate and a MIDI control can move. */
export type ParameterKey =
  | ParamKey
  | `orbit${1 | 2}${OrbitField}`
  | 'freezeEnabled'
  | 'clearTailTrigger'
  | 'mixLockEnabled';

export type ParameterScale =
  'linear' | 'logarithmic' | 'integer' | 'boolean' | 'enumeration';
/** A `ratio` is stored as 0 to 1 and shown as a percentage. */
export type ParameterUnit =
  'none' | 'ratio' | 'seconds' | 'milliseconds' | 'hertz' | 'semitones';

export interface ParameterDefinition {
  readonly key: ParameterKey;
  /** The host's identifier, and the index into every array of values. It never changes once released. */
  readonly address: number;
  readonly min: number;
  readonly max: number;
  readonly defaultValue: number;
  readonly scale: ParameterScale;
  readonly unit: ParameterUnit;
  /** An enumeration's members, by value. Empty for every other scale. */
  readonly choices: readonly string[];
}

type ValueRange = Omit<ParameterDefinition, 'key' | 'address'>;

function defineNumber(
  scale: ParameterScale,
  unit: ParameterUnit,
  [min, max]: [number, number],
  defaultValue: number
): ValueRange {
  return { min, max, defaultValue, scale, unit, choices: [] };
}

function defineRatio(defaultValue: number): ValueRange {
  return defineNumber('linear', 'ratio', [0, 1], defaultValue);
}

function defineBoolean(): ValueRange {
  return defineNumber('boolean', 'none', [0, 1], 0);
}

function defineEnumeration(
  choices: readonly string[],
  defaultChoice: string
): ValueRange {
  const defaultValue = choices.indexOf(defaultChoice);
  return {
    ...defineNumber(
      'enumeration',
      'none',
      [0, choices.length - 1],
      defaultValue
    ),
    choices
  };
}

export function getOrbitParameterKey(
  orbitIndex: OrbitIndex,
  field: OrbitField
): ParameterKey {
  return orbitIndex === 0 ? `orbit1${field}` : `orbit2${field}`;
}

function defineOrbit(
  orbitIndex: OrbitIndex,
  firstAddress: number,
  defaultTarget: ParamKey
): ParameterDefinition[] {
  const ranges: [OrbitField, ValueRange][] = [
    ['Enabled', defineBoolean()],
    ['Mode', defineEnumeration(ORBIT_MODES, 'free')],
    ['RateHz', defineNumber('logarithmic', 'hertz', [0.01, 10], 0.2)],
    ['SyncDivision', defineEnumeration(SYNC_DIVISIONS, '1')],
    ['Depth', defineRatio(0.25)],
    ['Target', defineEnumeration(PARAM_KEYS, defaultTarget)]
  ];
  return ranges.map(([field, range], offset) => ({
    key: getOrbitParameterKey(orbitIndex, field),
    address: firstAddress + offset,
    ...range
  }));
}

/** Every host parameter, indexed by address. `npm run generate` writes the C++ copy. */
// prettier-ignore
export const PARAMETERS: readonly ParameterDefinition[] = [
  { address: 0, key: 'mix', ...defineRatio(0.3) },
  { address: 1, key: 'size', ...defineRatio(0.6) },
  { address: 2, key: 'decaySec', ...defineNumber('logarithmic', 'seconds', [0.2, 60], 2.3) },
  { address: 3, key: 'damping', ...defineRatio(0.5) },
  { address: 4, key: 'predelayMs', ...defineNumber('linear', 'milliseconds', [0, 250], 10) },
  { address: 5, key: 'grainAmount', ...defineRatio(0) },
  { address: 6, key: 'touchX', ...defineRatio(0.5) },
  { address: 7, key: 'touchY', ...defineRatio(0.5) },
  { address: 8, key: 'ghostAmount', ...defineRatio(0) },
  { address: 9, key: 'ghostSemitones', ...defineNumber('integer', 'semitones', [-12, 12], 12) },
  { address: 10, key: 'lowCutHz', ...defineNumber('logarithmic', 'hertz', [20, 1000], 20) },
  { address: 11, key: 'highCutHz', ...defineNumber('logarithmic', 'hertz', [1000, 20000], 20000) },
  ...defineOrbit(0, 12, 'touchX'),
  ...defineOrbit(1, 18, 'touchY'),
  { address: 24, key: 'freezeEnabled', ...defineBoolean() },
  { address: 25, key: 'clearTailTrigger', ...defineBoolean() },
  { address: 26, key: 'mixLockEnabled', ...defineBoolean() }
];

/** A preset holds the values at addresses below this count. */
export const PRESET_VALUE_COUNT = 24;

export const PARAMETERS_BY_KEY = Object.fromEntries(
  PARAMETERS.map((parameter) => [parameter.key, parameter])
) as Readonly<Record<ParameterKey, ParameterDefinition>>;
