import sample from '../../__tests__/samples/preset-v1.json';
import { presetSchema } from '../presetSchema';
import {
  convertPresetToValues,
  convertValuesToPresetContent
} from '../presetValues';

const SAMPLE_VALUES = [
  ...[0.35, 0.72, 8.4, 0.4, 30, 0.55, 0.62, 0.6, 0.25, -7, 120, 9000],
  ...[1, 1, 0.01, 2, 0.4, 6],
  ...[0, 2, 2.5, 7, 0.1, 2]
];

it('lists the values of a preset by address', () => {
  expect(convertPresetToValues(presetSchema.parse(sample))).toEqual(
    SAMPLE_VALUES
  );
});

it('recovers the decimals of values that passed through 32-bit floats', () => {
  const content = convertValuesToPresetContent(
    SAMPLE_VALUES.map(Math.fround),
    'calm'
  );

  expect(content).toEqual({
    params: sample.params,
    orbits: sample.orbits,
    visualMode: 'calm'
  });
});
