import {
  formatParameterValue,
  PARAMETERS_BY_KEY,
  type Orbit
} from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';

export function OrbitRow({ orbit }: { orbit: Orbit }): ReactElement {
  const { t } = useTranslation();
  const title = t('presetDetails.orbitTitle', { number: orbit.index + 1 });
  if (!orbit.enabled) {
    return <ListRow title={title} value={t('common.off')} />;
  }

  const description = t('presetDetails.orbitSummary', {
    mode: t(`orbitModes.${orbit.mode}`),
    rate:
      orbit.mode === 'sync'
        ? t(`syncDivisions.${orbit.syncDivision}`)
        : formatParameterValue(PARAMETERS_BY_KEY.orbit1RateHz, orbit.rateHz),
    depth: formatParameterValue(PARAMETERS_BY_KEY.orbit1Depth, orbit.depth)
  });
  return (
    <ListRow
      title={title}
      value={t(`parameters.${orbit.target}`)}
      description={description}
    />
  );
}
