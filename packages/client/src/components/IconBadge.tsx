import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../configs/icons';
import { RADII, SPACING } from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';

/** A tinted icon at the start of a row. */
export function IconBadge({ name }: { name: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentSurface }]}>
      <Icon name={name} size={18} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    marginVertical: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.control
  }
});
