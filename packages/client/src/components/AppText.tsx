import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  TEXT_STYLES,
  type ColorName,
  type TextVariant
} from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';

interface AppTextProps extends Omit<TextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  color?: ColorName;
}

/** The only `Text` in the app, so that all text follows the theme's `allowFontScaling`. */
export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, allowFontScaling } = useTheme();
  return (
    <Text
      {...textProps}
      allowFontScaling={allowFontScaling}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
