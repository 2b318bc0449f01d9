import {
  getOrbitParameterKey,
  ORBIT_MODES,
  type OrbitIndex
} from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { ControlRow } from '../../../components/ControlRow';
import { MenuRow } from '../../../components/MenuRow';
import { ParameterSliderRow } from '../../../components/ParameterSliderRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { ORBIT_COLORS } from '../../../configs/theme';
import { OrbitModeHint } from './OrbitModeHint';
import { useOrbitChoice } from './useOrbitChoice';

interface OrbitCardProps {
  orbitIndex: OrbitIndex;
  switchTitle: string;
}

export function OrbitCard({
  orbitIndex,
  switchTitle
}: OrbitCardProps): ReactElement {
  const { t } = useTranslation();
  const color = ORBIT_COLORS[orbitIndex];
  const enabledChoice = useOrbitChoice(orbitIndex, 'Enabled');
  const modeChoice = useOrbitChoice(orbitIndex, 'Mode');
  const targetChoice = useOrbitChoice(orbitIndex, 'Target');
  const mode = ORBIT_MODES[modeChoice.selectedValue] ?? 'free';
  const rateKey = getOrbitParameterKey(
    orbitIndex,
    mode === 'sync' ? 'SyncDivision' : 'RateHz'
  );

  return (
    <Card>
      <SwitchRow
        title={switchTitle}
        value={enabledChoice.selectedValue === 1}
        onValueChange={(isOn) => enabledChoice.onSelect(Number(isOn))}
        color={color}
      />
      <View>
        <ControlRow label={t('orbitsSheet.mode')}>
          <SegmentedControl
            {...modeChoice}
            label={t('orbitsSheet.mode')}
            color={color}
          />
        </ControlRow>
        <OrbitModeHint mode={mode} color={color} />
      </View>
      <ParameterSliderRow
        key={rateKey}
        parameterKey={rateKey}
        label={t('orbitsSheet.rate')}
        color={color}
      />
      <ParameterSliderRow
        parameterKey={getOrbitParameterKey(orbitIndex, 'Depth')}
        label={t('orbitsSheet.depth')}
        color={color}
      />
      <MenuRow {...targetChoice} label={t('orbitsSheet.target')} />
    </Card>
  );
}
