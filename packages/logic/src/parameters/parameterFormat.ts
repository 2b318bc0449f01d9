// These functions are worklets, because readouts call them on the UI thread.
import {
  convertTouchXToFragmentMs,
  convertTouchYToTilt
} from './parameterPosition';
import type { ParameterDefinition } from './parameterTable';

function formatSignedNumber(value: number, decimalCount: number): string {
  'worklet';
  const magnitude = Math.abs(value).toFixed(decimalCount);
  if (Number(magnitude) === 0) {
    return magnitude;
  }
  return `${value < 0 ? '−' : '+'}${magnitude}`;
}

/** Two significant digits from 0.1 to 99; whole numbers above. */
function formatMagnitude(value: number): string {
  'worklet';
  if (value < 0.995) {
    return value.toFixed(2);
  }
  return value.toFixed(value < 9.95 ? 1 : 0);
}

/**
 * Formats a numeric value with its unit symbol, such as `35 %` or `8.4 s`.
 * Booleans and enumerations have translated labels instead.
 */
export function formatParameterValue(
  { key, unit }: ParameterDefinition,
  value: number
): string {
  'worklet';
  if (key === 'touchX') {
    return `${convertTouchXToFragmentMs(value).toFixed(0)} ms`;
  }
  if (key === 'touchY') {
    return formatSignedNumber(convertTouchYToTilt(value), 2);
  }
  switch (unit) {
    case 'ratio':
      return `${(value * 100).toFixed(0)} %`;
    case 'seconds':
      return `${formatMagnitude(value)} s`;
    case 'milliseconds':
      return `${value.toFixed(0)} ms`;
    case 'hertz':
      return value < 999.5
        ? `${formatMagnitude(value)} Hz`
        : `${formatMagnitude(value / 1000)} kHz`;
    case 'semitones':
      return `${formatSignedNumber(value, 0)} st`;
    case 'none':
      return value.toFixed(0);
  }
}
