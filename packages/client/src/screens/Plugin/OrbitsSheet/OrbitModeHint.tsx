import type { OrbitMode } from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAudioUnitState } from '../../../audio/useAudioUnitState';
import { AppText } from '../../../components/AppText';
import { RowHint } from '../../../components/RowHint';
import { useAnnouncement } from '../../../components/useAnnouncement';

interface OrbitModeHintProps {
  mode: OrbitMode;
  color: string;
}

export function OrbitModeHint({
  mode,
  color
}: OrbitModeHintProps): ReactElement {
  const { t } = useTranslation();
  const hasHostTempo = useAudioUnitState((state) => state.hasHostTempo);
  const isTempoMissing = mode === 'sync' && !hasHostTempo;
  useAnnouncement(isTempoMissing ? t('orbitsSheet.noTempo') : null);

  if (!isTempoMissing) {
    return <RowHint>{t(`orbitsSheet.modeHints.${mode}`)}</RowHint>;
  }
  return (
    <RowHint>
      <AppText variant='detailStrong' style={{ color }}>
        {t('orbitsSheet.noTempo')}
      </AppText>{' '}
      {t('orbitsSheet.fallbackTempo')}
    </RowHint>
  );
}
