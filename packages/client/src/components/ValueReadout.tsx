import {
  convertPositionToValue,
  formatParameterValue,
  type ParameterDefinition
} from '@braidlight/logic';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { getChoiceLabels } from '../i18n/parameterText';
import { AnimatedText, type AnimatedTextProps } from './AnimatedText';

interface ValueReadoutProps extends Omit<AnimatedTextProps, 'text'> {
  parameter: ParameterDefinition;
  position: DerivedValue<number>;
}

/** The value at `position`, with its unit or as its label. */
export function ValueReadout({
  parameter,
  position,
  testID = `readout-${parameter.key}`,
  ...textProps
}: ValueReadoutProps): ReactElement {
  const { t } = useTranslation();
  const choiceLabels = useMemo(
    () => getChoiceLabels(t, parameter),
    [parameter, t]
  );
  const text = useDerivedValue(() => {
    const value = convertPositionToValue(parameter, position.get());
    return choiceLabels[value] ?? formatParameterValue(parameter, value);
  });
  return <AnimatedText {...textProps} text={text} testID={testID} />;
}
