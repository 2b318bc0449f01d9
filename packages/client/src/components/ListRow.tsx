import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type AccessibilityProps
} from 'react-native';

import type { IconName } from '../configs/icons';
import { MIN_ROW_HEIGHT, SPACING, type ColorName } from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  description?: string;
  /** Shown after the title, or beneath it when they do not fit on one line. */
  value?: string;
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Controls at the end of the row. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  description,
  value,
  leading,
  trailingIcon,
  children,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText color={titleColor} style={styles.shrinkable}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color='secondaryText' style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant='detail' color='secondaryText'>
            {description}
          </AppText>
        )}
      </View>
      {children}
      {trailingIcon && (
        <Icon
          name={trailingIcon}
          size={18}
          color={titleColor && colors[titleColor]}
        />
      )}
    </>
  );

  if (!onPress) {
    // An accessible parent would hide the controls in `children` from VoiceOver.
    return (
      <View
        accessible={children === undefined}
        {...accessibilityProps}
        style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role='button'
      aria-label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={description}
      {...accessibilityProps}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.pressed }
      ]}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg
  },
  text: { flex: 1, gap: 2, paddingVertical: SPACING.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md
  },
  shrinkable: { flexShrink: 1 }
});
