import { clamp } from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { useLoadedPreset } from '../../audio/useLoadedPreset';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import {
  MIN_TOUCH_TARGET,
  PALETTES,
  RADII,
  SPACING,
  TEXT_STYLES
} from '../../configs/theme';
import { PANEL_COLORS } from './panelColors';

const MODIFIED_DOT_SIZE = 8;
const CHEVRON_SIZE = 14;
/** Everything in the bar but the name. */
const CONTROLS_WIDTH =
  2 * MIN_TOUCH_TARGET + MODIFIED_DOT_SIZE + CHEVRON_SIZE + 2 * SPACING.xs;
/** Of the heading font. */
const MEAN_CHARACTER_WIDTH_EM = 0.5;
/** Holds the widest factory name (6.9 em), so all factory names have one font size. */
const MIN_NAME_WIDTH_EM = 7;
const MIN_NAME_FONT_SIZE = TEXT_STYLES.label.fontSize;
const MAX_NAME_FONT_SIZE = TEXT_STYLES.heading.fontSize;
/** Two lines at the largest font size fit in the bar. */
const LINE_HEIGHT_EM = 1.35;

/** A name that is still too wide wraps to a second line. */
function computeNameStyle(name: string, barWidth: number): TextStyle {
  const nameWidthEm = Math.max(
    name.length * MEAN_CHARACTER_WIDTH_EM,
    MIN_NAME_WIDTH_EM
  );
  const fontSize = clamp(
    (barWidth - CONTROLS_WIDTH) / nameWidthEm,
    MIN_NAME_FONT_SIZE,
    MAX_NAME_FONT_SIZE
  );
  return { fontSize, lineHeight: LINE_HEIGHT_EM * fontSize };
}

interface PresetBarProps {
  width: number;
  onPressName: () => void;
}

export function PresetBar({
  width,
  onPressName
}: PresetBarProps): ReactElement {
  const { t } = useTranslation();
  const { loadedPreset, isModified, loadPreviousPreset, loadNextPreset } =
    useLoadedPreset();
  const name = loadedPreset?.name ?? t('presetBar.untitled');

  return (
    <View style={styles.bar}>
      <View style={styles.surface} />
      <IconButton
        icon='chevronLeft'
        label={t('presetBar.previous')}
        color={PALETTES.dark.text}
        onPress={loadPreviousPreset}
      />
      <Touchable
        testID='preset-name'
        aria-label={t(
          isModified ? 'presetBar.modifiedLabel' : 'presetBar.label',
          { name }
        )}
        accessibilityHint={t('presetBar.hint')}
        onPress={onPressName}
        style={styles.nameButton}>
        {/* The dot always has its space, so the name does not move at the first edit. */}
        <View style={styles.dotSlot}>
          {isModified && <View testID='modified-dot' style={styles.dot} />}
        </View>
        <AppText
          variant='heading'
          numberOfLines={2}
          style={[styles.name, computeNameStyle(name, width)]}>
          {name}
        </AppText>
        <Icon name='chevronDown' size={CHEVRON_SIZE} />
      </Touchable>
      <IconButton
        icon='chevronRight'
        label={t('presetBar.next')}
        color={PALETTES.dark.text}
        onPress={loadNextPreset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  // A separate view, so that the border takes no height from the touch targets.
  surface: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: PANEL_COLORS.outline,
    backgroundColor: PANEL_COLORS.surface
  },
  nameButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs
  },
  name: { flexShrink: 1, textAlign: 'center' },
  dotSlot: { width: MODIFIED_DOT_SIZE, height: MODIFIED_DOT_SIZE },
  dot: {
    flex: 1,
    borderRadius: MODIFIED_DOT_SIZE / 2,
    backgroundColor: PALETTES.dark.accent
  }
});
