import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLoadedPreset } from '../../audio/useLoadedPreset';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import {
  MIN_TOUCH_TARGET,
  PALETTES,
  RADII,
  SPACING
} from '../../configs/theme';
import { PANEL_COLORS } from './panelColors';

const MODIFIED_DOT_SIZE = 8;
const CHEVRON_SIZE = 14;
/** Everything in the bar but the name. */
const CONTROLS_WIDTH =
  2 * MIN_TOUCH_TARGET + MODIFIED_DOT_SIZE + CHEVRON_SIZE + 2 * SPACING.xs;
/** Half an em of the heading font, in points. A name that still does not fit is truncated. */
const MEAN_CHARACTER_WIDTH = 8;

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
  const isLongName =
    name.length * MEAN_CHARACTER_WIDTH > width - CONTROLS_WIDTH;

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
          variant={isLongName ? 'label' : 'heading'}
          numberOfLines={isLongName ? 2 : 1}
          style={styles.name}>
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
