import {
  convertPositionToValue,
  convertValueToPosition,
  PARAMETERS
} from '@braidlight/logic';

import { getBaseValue } from '../testInstance';
import { createMappedInstance, SIZE_MAPPING } from './mappedInstance';

// A mapping converts its limits to knob positions, and each position between them to a value.
it.each(PARAMETERS)(
  'the engine and the view agree on the knob positions of $key',
  (parameter) => {
    const min = convertPositionToValue(parameter, 0.2);
    const minPosition = convertValueToPosition(parameter, min);
    const instance = createMappedInstance({
      ...SIZE_MAPPING,
      paramKey: parameter.key,
      min,
      max: parameter.max
    });

    const relativeErrors = Array.from({ length: 128 }, (_, controlValue) => {
      instance.receiveMidiBytes([0xb0, 21, controlValue]);
      const position = minPosition + ((1 - minPosition) * controlValue) / 127;
      const expectedValue = convertPositionToValue(parameter, position);
      return Math.abs(
        (getBaseValue(instance, parameter.key) - expectedValue) /
          (expectedValue || 1)
      );
    });

    expect(Math.max(...relativeErrors)).toBeLessThan(1e-5);
  }
);
