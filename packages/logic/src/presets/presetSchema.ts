// Metro does no tree shaking, and the zod 4 entry point bundles every locale.
import { z } from 'zod/v3';

import {
  ORBIT_MODES,
  PARAM_KEYS,
  SYNC_DIVISIONS,
  VISUAL_MODES,
  type ParamKey
} from '../parameters/enumerations';
import {
  PARAMETERS_BY_KEY,
  type ParameterKey
} from '../parameters/parameterTable';
import { findNameError } from './presetNames';

export const PRESET_FORMAT_VERSION = 1;

/** A failed range check carries `value`, `min` and `max` in its issue's `params`. */
function createValueSchema(key: ParameterKey): z.ZodType<number> {
  const { min, max, scale } = PARAMETERS_BY_KEY[key];
  const numberSchema = scale === 'integer' ? z.number().int() : z.number();
  return numberSchema.refine(
    (value) => value >= min && value <= max,
    (value) => ({ params: { value, min, max } })
  );
}

const paramSetSchema = z.object(
  Object.fromEntries(
    PARAM_KEYS.map((key) => [key, createValueSchema(key)])
  ) as Record<ParamKey, z.ZodType<number>>
);

const orbitFields = {
  enabled: z.boolean(),
  mode: z.enum(ORBIT_MODES),
  rateHz: createValueSchema('orbit1RateHz'),
  syncDivision: z.enum(SYNC_DIVISIONS),
  depth: createValueSchema('orbit1Depth'),
  target: z.enum(PARAM_KEYS)
};

const timestampSchema = z.string().datetime({ offset: true, local: true });

/** Parsing drops unknown keys. */
export const presetSchema = z.object({
  id: z.string().uuid(),
  name: z
    .string()
    .trim()
    .refine((name) => findNameError(name) === null),
  source: z.enum(['factory', 'user', 'imported']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  formatVersion: z.literal(PRESET_FORMAT_VERSION),
  params: paramSetSchema,
  orbits: z.tuple([
    z.object({ index: z.literal(0), ...orbitFields }),
    z.object({ index: z.literal(1), ...orbitFields })
  ]),
  visualMode: z.enum(VISUAL_MODES)
});

export type Preset = z.infer<typeof presetSchema>;
export type ParamSet = Preset['params'];
export type Orbit = Preset['orbits'][number];
/** The part of a preset that an instance loads and saves. */
export type PresetContent = Pick<Preset, 'params' | 'orbits' | 'visualMode'>;
