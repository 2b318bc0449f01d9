import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../configs/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useAnnouncement } from '../useAnnouncement';

/** Material Design's shortest snackbar duration. */
const TOAST_DURATION_MS = 4000;
/** The toast stays above the app's tab bar and the plugin view's toolbar. */
const BAR_HEIGHT = 56;

interface ToastProps {
  message: string;
  bottomInset?: number;
  onTimeout: () => void;
}

/** Confirms an action whose result may be off screen. It takes no touches. */
export function Toast({
  message,
  bottomInset = 0,
  onTimeout
}: ToastProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(onTimeout, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [onTimeout]);

  return (
    <View style={[styles.container, { bottom: bottomInset + BAR_HEIGHT }]}>
      <View style={[styles.toast, { backgroundColor: colors.text }]}>
        <Icon name='check' size={18} color={colors.background} />
        <AppText
          variant='detailStrong'
          color='background'
          style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: SPACING.sm,
    pointerEvents: 'none'
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sheet
  },
  message: { flexShrink: 1 }
});
