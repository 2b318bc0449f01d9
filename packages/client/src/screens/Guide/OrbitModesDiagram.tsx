import { ORBIT_MODES, type OrbitMode } from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ORBIT_COLORS, PALETTES, SPACING } from '../../configs/theme';
import { DiagramFrame } from './DiagramFrame';

const POINT_COUNT = 72;
const CYCLE_COUNT = 3;
const AMPLITUDE = 15;

const PHASES = Array.from(
  { length: POINT_COUNT },
  (_, pointIndex) => (2 * Math.PI * CYCLE_COUNT * pointIndex) / POINT_COUNT
);

/** Illustrations of each mode, from -1 to 1, with coefficients tuned from renderings. */
const WAVEFORMS: Record<
  OrbitMode,
  { color: string; computeValue: (phase: number) => number }
> = {
  free: {
    color: PALETTES.dark.accent,
    computeValue: (phase) =>
      0.65 * Math.sin(0.45 * phase) + 0.35 * Math.sin(1.13 * phase + 2)
  },
  sync: { color: ORBIT_COLORS[0], computeValue: Math.sin },
  coupled: {
    color: ORBIT_COLORS[1],
    computeValue: (phase) => Math.sin(phase + 1.8 * Math.sin(0.45 * phase))
  }
};

export function OrbitModesDiagram(): ReactElement {
  const { t } = useTranslation();
  return (
    <DiagramFrame description={t('guide.orbitModesDiagram')}>
      <View style={styles.rows}>
        {ORBIT_MODES.map((mode) => (
          <View key={mode} style={styles.row}>
            <AppText variant='button' style={styles.label}>
              {t(`orbitModes.${mode}`)}
            </AppText>
            {PHASES.map((phase) => (
              <View
                key={phase}
                style={[
                  styles.point,
                  {
                    bottom: AMPLITUDE * WAVEFORMS[mode].computeValue(phase),
                    backgroundColor: WAVEFORMS[mode].color
                  }
                ]}
              />
            ))}
          </View>
        ))}
      </View>
    </DiagramFrame>
  );
}

const styles = StyleSheet.create({
  rows: {
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl
  },
  row: {
    height: 2 * AMPLITUDE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between'
  },
  label: { width: 68 },
  point: { width: 2.5, height: 2.5, borderRadius: 2 }
});
