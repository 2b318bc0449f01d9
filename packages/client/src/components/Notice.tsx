import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '../configs/icons';
import { MIN_ROW_HEIGHT, RADII, SPACING } from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const VARIANTS = {
  info: { defaultIcon: 'info', fill: 'accentSurface', content: 'accent' },
  error: {
    defaultIcon: 'circleAlert',
    fill: 'dangerSurface',
    content: 'danger'
  }
} as const;

interface NoticeProps {
  message: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  /** A control at the end of the banner. */
  children?: ReactNode;
}

/** An inline banner. VoiceOver announces an error when it appears. */
export function Notice({
  message,
  variant = 'info',
  icon,
  style,
  children
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { defaultIcon, fill, content } = VARIANTS[variant];
  useAnnouncement(variant === 'error' ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon ?? defaultIcon} color={colors[content]} />
      <AppText variant='detailStrong' color={content} style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card
  },
  message: { flex: 1, paddingVertical: SPACING.md }
});
