import {
  convertValueToPosition,
  PARAMETERS_BY_KEY,
  type MidiMapping
} from '@braidlight/logic';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { createAdjustableProps } from '../../../audio/adjustableProps';
import { useDragWorklets } from '../../../audio/useDragWorklets';
import type { ValueControl } from '../../../audio/useParameterControl';

export interface LimitOptions {
  mapping: MidiMapping;
  limit: 'min' | 'max';
  /** Called when a drag ends, so a drag writes to storage once. */
  onChange: (value: number) => void;
}

export function useLimitControl({
  mapping,
  limit,
  onChange
}: LimitOptions): ValueControl {
  const { t } = useTranslation();
  const parameter = PARAMETERS_BY_KEY[mapping.paramKey];
  const position = useSharedValue(
    convertValueToPosition(parameter, mapping[limit])
  );

  // `mapping` is a new object after a failed save too, which returns the slider to the stored value.
  useEffect(() => {
    position.set(convertValueToPosition(parameter, mapping[limit]));
  }, [limit, mapping, parameter, position]);

  return {
    ...useDragWorklets(parameter, position, { onEnd: onChange }),
    parameter,
    position,
    accessibilityProps: createAdjustableProps(t, {
      label: t(`midiSheet.${limit}.label`, {
        name: t(`parameters.${parameter.key}`)
      }),
      parameter,
      value: mapping[limit],
      onChange
    })
  };
}
