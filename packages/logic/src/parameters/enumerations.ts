// Hosts store an enumeration as its index, so a released order never changes.

export const PARAM_KEYS = [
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
] as const;
/** A sound parameter: a field of a preset's `params`, and a valid Orbit target. */
export type ParamKey = (typeof PARAM_KEYS)[number];

export const ORBIT_MODES = ['free', 'sync', 'coupled'] as const;
export type OrbitMode = (typeof ORBIT_MODES)[number];

/** `1/16` to `1/2` are note values; `1` to `8` are bars. */
export const SYNC_DIVISIONS = [
  '1/16',
  '1/8',
  '1/4',
  '1/2',
  '1',
  '2',
  '4',
  '8'
] as const;

/** Ordered from the most motion to the least. */
export const VISUAL_MODES = ['expressive', 'calm', 'still'] as const;
export type VisualMode = (typeof VISUAL_MODES)[number];
