import { formatParameterValue } from '../parameterFormat';
import { PARAMETERS_BY_KEY } from '../parameterTable';

it.each([
  ['mix', 0.35, '35 %'],
  ['decaySec', 0.25, '0.25 s'],
  ['decaySec', 8.44, '8.4 s'],
  ['decaySec', 9.97, '10 s'],
  ['predelayMs', 30.2, '30 ms'],
  ['touchX', 0.5, '50 ms'],
  ['touchY', 0.6, '+0.20'],
  ['touchY', 0.499, '0.00'],
  ['ghostSemitones', -12, '−12 st'],
  ['ghostSemitones', 0, '0 st'],
  ['orbit1RateHz', 0.01, '0.01 Hz'],
  ['lowCutHz', 999.7, '1.0 kHz'],
  ['highCutHz', 20000, '20 kHz']
] as const)('formats %s %d as "%s"', (key, value, expectedText) => {
  expect(formatParameterValue(PARAMETERS_BY_KEY[key], value)).toBe(
    expectedText
  );
});
