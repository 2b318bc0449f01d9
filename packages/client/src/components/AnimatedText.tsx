import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import {
  createAnimatedComponent,
  useAnimatedProps,
  type DerivedValue
} from 'react-native-reanimated';

import {
  TEXT_STYLES,
  type ColorName,
  type TextVariant
} from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppTextInput } from './AppTextInput';

const AnimatedTextInput = createAnimatedComponent(AppTextInput);

export interface AnimatedTextProps {
  text: DerivedValue<string>;
  variant?: TextVariant;
  color?: ColorName;
  /** Should set a width, because a new text causes no layout. */
  style?: StyleProp<TextStyle>;
  testID?: string;
}

/**
 * One line of text that changes on the UI thread, with no React render. It is a read-only input,
 * because only an input has its text as a native prop. VoiceOver reads the control beside it instead.
 */
export function AnimatedText({
  text,
  variant = 'body',
  color = 'text',
  style,
  testID
}: AnimatedTextProps): ReactElement {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => ({
    text: text.get(),
    defaultValue: text.get()
  }));
  return (
    <AnimatedTextInput
      aria-hidden
      accessibilityElementsHidden
      readOnly
      tabIndex={-1}
      testID={testID}
      animatedProps={animatedProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: colors[color] },
        style
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { padding: 0, pointerEvents: 'none' }
});
