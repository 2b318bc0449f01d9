import {
  constrainValue,
  convertPositionToValue,
  convertValueToPosition,
  isContinuousScale,
  type ParameterDefinition
} from '@braidlight/logic';
import type { TFunction } from 'i18next';
import type { AccessibilityProps } from 'react-native';

import { describeParameterValue } from '../i18n/parameterText';

/** Twenty VoiceOver swipes cover a continuous parameter's range. */
const POSITION_STEP = 0.05;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function stepValue(
  parameter: ParameterDefinition,
  value: number,
  direction: 1 | -1
): number {
  if (!isContinuousScale(parameter.scale)) {
    return constrainValue(parameter, value + direction);
  }
  const position = convertValueToPosition(parameter, value);
  return convertPositionToValue(
    parameter,
    position + direction * POSITION_STEP
  );
}

interface AdjustableOptions {
  label: string;
  parameter: ParameterDefinition;
  value: number;
  onChange: (value: number) => void;
}

/** Returns the props that let VoiceOver read and adjust a view. */
export function createAdjustableProps(
  t: TFunction,
  { label, parameter, value, onChange }: AdjustableOptions
): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // VoiceOver does not know the symbol "st".
    'aria-valuetext':
      parameter.unit === 'semitones'
        ? t('spokenValues.semitones', { count: value })
        : describeParameterValue(t, parameter, value),
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onChange(stepValue(parameter, value, actionName === 'increment' ? 1 : -1))
  };
}
