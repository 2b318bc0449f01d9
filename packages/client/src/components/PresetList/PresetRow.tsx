import type { Preset } from '@braidlight/logic';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../configs/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { DecayGraph } from './DecayGraph';
import { ITEM_HEIGHTS } from './itemLayouts';
import { summarizePreset } from './presetSummary';

interface PresetRowProps {
  preset: Preset;
  isFirst: boolean;
  isLast: boolean;
  isLoaded: boolean;
  isLastUsed: boolean;
  onSelect: (preset: Preset) => void;
  onOpenMenu: (preset: Preset) => void;
}

/** Each row draws its own part of the group's card, because a virtualized list has no view per group. */
export const PresetRow = memo(function PresetRow({
  preset,
  isFirst,
  isLast,
  isLoaded,
  isLastUsed,
  onSelect,
  onOpenMenu
}: PresetRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, allowFontScaling } = useTheme();
  // With unscaled text the list assumes a fixed row height.
  const maxLineCount = allowFontScaling ? undefined : 1;
  const summary = summarizePreset(t, preset.params);
  const lastUsedPrefix =
    isLastUsed && !isLoaded ? `${t('presetList.lastUsed')} · ` : '';

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        {
          backgroundColor: isLoaded ? colors.accentSurface : colors.card,
          borderColor: colors.border
        }
      ]}>
      <Touchable
        aria-label={preset.name}
        aria-selected={isLoaded}
        accessibilityHint={lastUsedPrefix + summary}
        onPress={() => onSelect(preset)}
        onLongPress={() => onOpenMenu(preset)}
        style={styles.content}>
        <DecayGraph params={preset.params} barCount={6} style={styles.graph} />
        <View style={styles.text}>
          <AppText
            color={isLoaded ? 'accent' : 'text'}
            numberOfLines={maxLineCount}
            ellipsizeMode='middle'>
            {preset.name}
          </AppText>
          <AppText
            variant='footnote'
            color='secondaryText'
            numberOfLines={maxLineCount}>
            {lastUsedPrefix !== '' && (
              <AppText variant='footnote' color='accent'>
                {lastUsedPrefix}
              </AppText>
            )}
            {summary}
          </AppText>
        </View>
        {isLoaded && <Icon name='check' color={colors.accent} />}
      </Touchable>
      <IconButton
        icon='ellipsis'
        label={t('presetList.more', { name: preset.name })}
        onPress={() => onOpenMenu(preset)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: ITEM_HEIGHTS.preset,
    flexDirection: 'row',
    paddingRight: SPACING.xs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopWidth: StyleSheet.hairlineWidth
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: 6
  },
  graph: { width: 28, height: 26 },
  text: { flex: 1, gap: 1 }
});
