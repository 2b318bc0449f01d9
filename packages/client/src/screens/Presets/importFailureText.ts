import {
  getOrbitParameterKey,
  MAX_NAME_LENGTH,
  PARAM_KEYS,
  type OrbitField,
  type ParameterKey
} from '@braidlight/logic';
import type { TFunction } from 'i18next';

import type { ImportFailure } from '../../data/PresetStore';

const ORBIT_FIELDS_BY_PROPERTY: Partial<Record<string, OrbitField>> = {
  enabled: 'Enabled',
  mode: 'Mode',
  rateHz: 'RateHz',
  syncDivision: 'SyncDivision',
  depth: 'Depth',
  target: 'Target'
};

function findParameterKey(fieldPath: string): ParameterKey | undefined {
  const [rootProperty, childProperty, orbitProperty = ''] =
    fieldPath.split('.');
  if (rootProperty === 'params') {
    return PARAM_KEYS.find((key) => key === childProperty);
  }
  const orbitField = ORBIT_FIELDS_BY_PROPERTY[orbitProperty];
  return (
    orbitField &&
    getOrbitParameterKey(childProperty === '0' ? 0 : 1, orbitField)
  );
}

/** Returns the user's name for a dotted path, such as "Decay" for `params.decaySec`. */
function getFieldLabel(t: TFunction, fieldPath: string): string {
  const parameterKey = findParameterKey(fieldPath);
  if (parameterKey) {
    return t(`parameters.${parameterKey}`);
  }
  const [rootProperty = ''] = fieldPath.split('.');
  const labels: Partial<Record<string, string>> = t('presetImport.fields', {
    returnObjects: true
  });
  return labels[rootProperty] ?? fieldPath;
}

export function getFailureTitle(
  t: TFunction,
  { cause }: ImportFailure
): string {
  return t(
    cause.kind === 'writeFailed'
      ? 'presetImport.notSaved'
      : 'presetImport.rejected'
  );
}

export function describeFailureCause(
  t: TFunction,
  { cause }: ImportFailure
): string {
  if (cause.kind === 'invalidField' && cause.field === 'name') {
    return t('presetImport.causes.invalidName', { maxLength: MAX_NAME_LENGTH });
  }
  const label = 'field' in cause ? getFieldLabel(t, cause.field) : undefined;
  return t(`presetImport.causes.${cause.kind}`, {
    replace: { ...cause, label }
  });
}
