import type { ParameterKey } from '@braidlight/logic';
import type { ReactElement } from 'react';

import { useParameterControl } from '../audio/useParameterControl';
import { SliderRow } from './SliderRow';

interface ParameterSliderRowProps {
  parameterKey: ParameterKey;
  label: string;
  color?: string;
}

export function ParameterSliderRow({
  parameterKey,
  ...rowProps
}: ParameterSliderRowProps): ReactElement {
  const control = useParameterControl(parameterKey);
  return <SliderRow {...rowProps} control={control} />;
}
