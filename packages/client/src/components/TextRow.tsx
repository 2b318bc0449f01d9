import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

const STEP_BADGE_SIZE = 26;

export interface TextEntry {
  title: string;
  /** A short value beside the title, such as a control's range. */
  value?: string;
  body: string;
}

interface TextRowProps extends TextEntry {
  stepNumber?: number;
}

/** A titled paragraph in a card. */
export function TextRow({
  title,
  value,
  body,
  stepNumber
}: TextRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.row}>
      {stepNumber !== undefined && (
        <View style={[styles.stepBadge, { backgroundColor: colors.accent }]}>
          <AppText
            variant='button'
            color='onAccent'
            maxFontSizeMultiplier={1.25}>
            {stepNumber}
          </AppText>
        </View>
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant='heading' style={styles.shrinkable}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant='detail' color='accent' style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        <AppText variant='paragraph' color='secondaryText'>
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md
  },
  stepBadge: {
    width: STEP_BADGE_SIZE,
    height: STEP_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: STEP_BADGE_SIZE / 2
  },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md
  },
  shrinkable: { flexShrink: 1 }
});
