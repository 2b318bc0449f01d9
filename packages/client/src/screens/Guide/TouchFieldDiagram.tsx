import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import heroImage from '../../../assets/artwork/hero.jpg';
import { AppText } from '../../components/AppText';
import { PALETTES, SPACING } from '../../configs/theme';
import { DiagramFrame } from './DiagramFrame';

export function TouchFieldDiagram(): ReactElement {
  const { t } = useTranslation();

  function renderLabel(
    edge: 'top' | 'left' | 'right' | 'bottom'
  ): ReactElement {
    return (
      <View style={styles.label}>
        <AppText variant='label'>
          {t(`guide.touchFieldDiagram.${edge}`)}
        </AppText>
      </View>
    );
  }

  return (
    <DiagramFrame description={t('guide.touchFieldDiagram.description')}>
      <Image source={heroImage} style={styles.artwork} />
      <View style={styles.field}>
        {renderLabel('top')}
        <View style={styles.axis} />
        <View style={styles.middleRow}>
          <View style={styles.halfRow}>
            {renderLabel('left')}
            <View style={styles.axis} />
          </View>
          <View style={styles.handle} />
          <View style={styles.halfRow}>
            <View style={styles.axis} />
            {renderLabel('right')}
          </View>
        </View>
        <View style={styles.axis} />
        {renderLabel('bottom')}
      </View>
    </DiagramFrame>
  );
}

const styles = StyleSheet.create({
  // The extra height moves the artwork's braid to the middle of the frame.
  artwork: {
    position: 'absolute',
    width: '100%',
    height: '136%',
    opacity: 0.6
  },
  field: { height: 200, alignItems: 'center', padding: SPACING.md },
  middleRow: { alignSelf: 'stretch', flexDirection: 'row' },
  halfRow: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  axis: {
    flex: 1,
    minWidth: 1,
    minHeight: 1,
    backgroundColor: PALETTES.dark.secondaryText
  },
  handle: {
    width: 36,
    height: 36,
    borderRadius: 18,
    borderWidth: 2,
    borderColor: PALETTES.dark.text,
    backgroundColor: PALETTES.dark.scrim
  },
  label: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.md,
    backgroundColor: PALETTES.dark.background
  }
});
