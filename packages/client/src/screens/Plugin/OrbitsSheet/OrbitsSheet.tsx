import type { OrbitIndex } from '@braidlight/logic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  SegmentedControl,
  type Choice
} from '../../../components/SegmentedControl';
import { Sheet, type SheetPlacement } from '../../../components/Sheet';
import { ORBIT_COLORS, SPACING } from '../../../configs/theme';
import { OrbitCard } from './OrbitCard';

/** The height of the header and both cards. A shorter sheet shows one Orbit at a time. */
const BOTH_ORBITS_HEIGHT = 620;

export function OrbitsSheet(placement: SheetPlacement): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<OrbitIndex>(0);
  const title = t('orbitsSheet.title');
  const orbits: Choice<OrbitIndex>[] = [
    { value: 0, label: t('orbitsSheet.orbit1') },
    { value: 1, label: t('orbitsSheet.orbit2') }
  ];

  if (placement.frame.height >= BOTH_ORBITS_HEIGHT) {
    return (
      <Sheet {...placement} title={title}>
        <View style={styles.cards}>
          {orbits.map(({ value, label }) => (
            <OrbitCard key={value} orbitIndex={value} switchTitle={label} />
          ))}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet
      {...placement}
      title={title}
      headerContent={
        <SegmentedControl
          label={t('orbitsSheet.orbit')}
          choices={orbits}
          selectedValue={selectedIndex}
          onSelect={setSelectedIndex}
          color={ORBIT_COLORS[selectedIndex]}
        />
      }>
      <OrbitCard
        key={selectedIndex}
        orbitIndex={selectedIndex}
        switchTitle={t('common.on')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });
