import {
  ORBIT_MODES,
  PARAM_KEYS,
  SYNC_DIVISIONS,
  type VisualMode
} from '../parameters/enumerations';
import { constrainValue } from '../parameters/parameterPosition';
import {
  getOrbitParameterKey,
  PARAMETERS_BY_KEY,
  type OrbitField,
  type OrbitIndex,
  type ParameterKey
} from '../parameters/parameterTable';
import type { Orbit, ParamSet, PresetContent } from './presetSchema';

/** Nine significant digits identify any 32-bit float. */
const FLOAT32_DIGIT_COUNT = 9;

/** Returns the shortest decimal that is the same 32-bit float: 0.01 for 0.009999999776. */
function roundToShortestFloat32(value: number): number {
  for (let digitCount = 1; digitCount < FLOAT32_DIGIT_COUNT; digitCount++) {
    const roundedValue = Number(value.toPrecision(digitCount));
    if (Math.fround(roundedValue) === Math.fround(value)) {
      return roundedValue;
    }
  }
  return Number(value.toPrecision(FLOAT32_DIGIT_COUNT));
}

function readValue(values: readonly number[], key: ParameterKey): number {
  const parameter = PARAMETERS_BY_KEY[key];
  const value = values[parameter.address] ?? parameter.defaultValue;
  return constrainValue(parameter, roundToShortestFloat32(value));
}

function readOrbitFields(
  values: readonly number[],
  orbitIndex: OrbitIndex
): Omit<Orbit, 'index'> {
  function readField(field: OrbitField): number {
    return readValue(values, getOrbitParameterKey(orbitIndex, field));
  }
  function readChoice<Choice>(
    field: OrbitField,
    choices: readonly Choice[]
  ): Choice {
    // readField clamps the index to the enumeration's range.
    return choices[readField(field)] as Choice;
  }
  return {
    enabled: readField('Enabled') === 1,
    mode: readChoice('Mode', ORBIT_MODES),
    rateHz: readField('RateHz'),
    syncDivision: readChoice('SyncDivision', SYNC_DIVISIONS),
    depth: readField('Depth'),
    target: readChoice('Target', PARAM_KEYS)
  };
}

/** Converts the engine's values, indexed by address, to content that passes the preset schema. */
export function convertValuesToPresetContent(
  values: readonly number[],
  visualMode: VisualMode
): PresetContent {
  return {
    params: Object.fromEntries(
      PARAM_KEYS.map((key) => [key, readValue(values, key)])
    ) as ParamSet,
    orbits: [
      { index: 0, ...readOrbitFields(values, 0) },
      { index: 1, ...readOrbitFields(values, 1) }
    ],
    visualMode
  };
}

/** Returns a preset's values, indexed by address. */
export function convertPresetToValues({
  params,
  orbits
}: Pick<PresetContent, 'params' | 'orbits'>): number[] {
  return [
    ...PARAM_KEYS.map((key) => params[key]),
    ...orbits.flatMap((orbit) => [
      Number(orbit.enabled),
      ORBIT_MODES.indexOf(orbit.mode),
      orbit.rateHz,
      SYNC_DIVISIONS.indexOf(orbit.syncDivision),
      orbit.depth,
      PARAM_KEYS.indexOf(orbit.target)
    ])
  ];
}
