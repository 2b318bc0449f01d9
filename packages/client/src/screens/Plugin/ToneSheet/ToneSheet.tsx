import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsParameterOn } from '../../../audio/useAudioUnitState';
import { useEditParameters } from '../../../audio/useEditParameters';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ParameterSliderRow } from '../../../components/ParameterSliderRow';
import { Sheet, type SheetPlacement } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';

export function ToneSheet(placement: SheetPlacement): ReactElement {
  const { t } = useTranslation();
  const editParameters = useEditParameters();
  const isMixLocked = useIsParameterOn('mixLockEnabled');

  return (
    <Sheet {...placement} title={t('toneSheet.title')}>
      <Card>
        <ParameterSliderRow
          parameterKey='lowCutHz'
          label={t('parameters.lowCutHz')}
        />
        <ParameterSliderRow
          parameterKey='highCutHz'
          label={t('parameters.highCutHz')}
        />
        <SwitchRow
          title={t('parameters.mixLockEnabled')}
          description={t('toneSheet.mixLockHint')}
          value={isMixLocked}
          onValueChange={(isOn) =>
            editParameters({ mixLockEnabled: Number(isOn) })
          }
        />
        <ListRow
          title={t('parameters.clearTailTrigger')}
          description={t('toneSheet.clearTailHint')}>
          <Button
            isCompact
            label={t('toneSheet.clear')}
            aria-label={t('parameters.clearTailTrigger')}
            onPress={() => editParameters({ clearTailTrigger: 1 })}
          />
        </ListRow>
      </Card>
    </Sheet>
  );
}
