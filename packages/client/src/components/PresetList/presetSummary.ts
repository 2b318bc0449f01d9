import {
  formatParameterValue,
  PARAMETERS_BY_KEY,
  type ParamSet
} from '@braidlight/logic';
import type { TFunction } from 'i18next';

/** Returns the decay time and the active layers, such as `8.4 s · Grain · Ghost +7 st`. */
export function summarizePreset(t: TFunction, params: ParamSet): string {
  const parts = [
    formatParameterValue(PARAMETERS_BY_KEY.decaySec, params.decaySec)
  ];
  if (params.grainAmount > 0) {
    parts.push(t('presetList.grainSummary'));
  }
  if (params.ghostAmount > 0) {
    const interval = formatParameterValue(
      PARAMETERS_BY_KEY.ghostSemitones,
      params.ghostSemitones
    );
    parts.push(t('presetList.ghostSummary', { interval }));
  }
  return parts.join(' · ');
}
