import {
  convertPositionToValue,
  convertValueToPosition
} from '../parameterPosition';
import { PARAMETERS_BY_KEY } from '../parameterTable';

const { decaySec, ghostSemitones } = PARAMETERS_BY_KEY;

describe.each([
  ['predelayMs', 0.2, 50],
  ['decaySec', 0.5, Math.sqrt(0.2 * 60)],
  ['orbit1RateHz', 2 / 3, 1],
  ['ghostSemitones', 0.25, -6]
] as const)('%s at position %d', (key, position, value) => {
  it('converts to its value', () => {
    expect(
      convertPositionToValue(PARAMETERS_BY_KEY[key], position)
    ).toBeCloseTo(value, 9);
  });

  it('converts back to its position', () => {
    expect(convertValueToPosition(PARAMETERS_BY_KEY[key], value)).toBeCloseTo(
      position,
      9
    );
  });
});

it.each([
  [-0.5, 0.2],
  [1.5, 60]
])('clamps position %d to %d s', (position, expectedValue) => {
  expect(convertPositionToValue(decaySec, position)).toBe(expectedValue);
});

it('rounds an interval just below the center to positive zero', () => {
  expect(convertPositionToValue(ghostSemitones, 0.49)).toBe(0);
});
