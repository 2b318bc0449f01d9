import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '../configs/icons';
import {
  MIN_TOUCH_TARGET,
  RADII,
  SPACING,
  type ColorName
} from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { fill: 'card', border: 'border', content: 'accent' },
  destructive: { fill: 'danger', border: 'danger', content: 'onDanger' }
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  /** Draws a shorter button, for a row or a header. The touch target keeps its size. */
  isCompact?: boolean;
  /** Covers the label with an activity indicator. */
  isBusy?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  icon,
  variant = 'secondary',
  isCompact = false,
  isBusy = false,
  maxFontSizeMultiplier,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];
  return (
    <Touchable aria-label={label} aria-busy={isBusy} {...touchableProps}>
      <View
        style={[
          styles.surface,
          isCompact && styles.compactSurface,
          { backgroundColor: colors[fill], borderColor: colors[border] }
        ]}>
        {icon && <Icon name={icon} size={16} color={colors[content]} />}
        <AppText
          variant='button'
          color={content}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}>
          {label}
        </AppText>
        {isBusy && (
          <ActivityIndicator
            color={colors[content]}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors[fill] }]}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    overflow: 'hidden'
  },
  compactSurface: { minHeight: 34, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' }
});
