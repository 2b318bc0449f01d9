// These functions are worklets, because gestures call them on the UI thread.
import type { ParameterDefinition, ParameterScale } from './parameterTable';

const MIN_FRAGMENT_MS = 5;
const MAX_FRAGMENT_MS = 500;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function isContinuousScale(scale: ParameterScale): boolean {
  'worklet';
  return scale === 'linear' || scale === 'logarithmic';
}

/** Clamps `value` to the parameter's range, and rounds it if the parameter is discrete. */
export function constrainValue(
  { min, max, scale }: ParameterDefinition,
  value: number
): number {
  'worklet';
  // Rounding the offset from min never yields -0, and rounds halves as the C++ copy does.
  return clamp(
    isContinuousScale(scale) ? value : min + Math.round(value - min),
    min,
    max
  );
}

/** Returns the knob position of `value`, from 0 to 1. */
export function convertValueToPosition(
  { min, max, scale }: ParameterDefinition,
  value: number
): number {
  'worklet';
  const clampedValue = clamp(value, min, max);
  return scale === 'logarithmic'
    ? Math.log(clampedValue / min) / Math.log(max / min)
    : (clampedValue - min) / (max - min);
}

/** Returns the value at a knob position. A `position` outside 0 to 1 gives the nearer limit. */
export function convertPositionToValue(
  parameter: ParameterDefinition,
  position: number
): number {
  'worklet';
  const { min, max, scale } = parameter;
  const value =
    scale === 'logarithmic'
      ? min * (max / min) ** position
      : min + (max - min) * position;
  return constrainValue(parameter, value);
}

export function convertTouchXToFragmentMs(touchX: number): number {
  'worklet';
  return MIN_FRAGMENT_MS * (MAX_FRAGMENT_MS / MIN_FRAGMENT_MS) ** touchX;
}

export function convertTouchYToTilt(touchY: number): number {
  'worklet';
  return 2 * touchY - 1;
}
