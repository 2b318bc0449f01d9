import {
  formatParameterValue,
  ORBIT_MODES,
  PARAM_KEYS,
  SYNC_DIVISIONS,
  type ParameterDefinition
} from '@braidlight/logic';
import type { TFunction } from 'i18next';

/** Returns the labels of a boolean or an enumeration, by value, and an empty list for a number. */
export function getChoiceLabels(
  t: TFunction,
  { scale, choices }: ParameterDefinition
): string[] {
  switch (choices) {
    case ORBIT_MODES:
      return ORBIT_MODES.map((mode) => t(`orbitModes.${mode}`));
    case SYNC_DIVISIONS:
      return SYNC_DIVISIONS.map((division) => t(`syncDivisions.${division}`));
    case PARAM_KEYS:
      return PARAM_KEYS.map((key) => t(`parameters.${key}`));
    default:
      return scale === 'boolean' ? [t('common.off'), t('common.on')] : [];
  }
}

/** Returns any parameter's value as the user reads it. */
export function describeParameterValue(
  t: TFunction,
  parameter: ParameterDefinition,
  value: number
): string {
  return (
    getChoiceLabels(t, parameter)[value] ??
    formatParameterValue(parameter, value)
  );
}
