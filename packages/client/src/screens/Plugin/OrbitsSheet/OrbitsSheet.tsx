import type { OrbitIndex } from '@braidlight/logic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet, type SheetPlacement } from '../../../components/Sheet';
import { ORBIT_COLORS } from '../../../configs/theme';
import { OrbitCard } from './OrbitCard';

export function OrbitsSheet(placement: SheetPlacement): ReactElement {
  const { t } = useTranslation();
  const [orbitIndex, setOrbitIndex] = useState<OrbitIndex>(0);

  return (
    <Sheet
      {...placement}
      title={t('orbitsSheet.title')}
      headerContent={
        <SegmentedControl<OrbitIndex>
          label={t('orbitsSheet.orbit')}
          choices={[
            { value: 0, label: t('orbitsSheet.orbit1') },
            { value: 1, label: t('orbitsSheet.orbit2') }
          ]}
          selectedValue={orbitIndex}
          onSelect={setOrbitIndex}
          color={ORBIT_COLORS[orbitIndex]}
        />
      }>
      <OrbitCard key={orbitIndex} orbitIndex={orbitIndex} />
    </Sheet>
  );
}
