import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TEXT_STYLES } from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';

interface AppTextInputProps extends Omit<TextInputProps, 'allowFontScaling'> {
  ref?: Ref<TextInput>;
}

/** The only `TextInput` in the app, so that every field follows the theme's `allowFontScaling`. */
export function AppTextInput({
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, colorScheme, allowFontScaling } = useTheme();
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      {...inputProps}
      allowFontScaling={allowFontScaling}
      style={[TEXT_STYLES.body, { color: colors.text }, style]}
    />
  );
}
