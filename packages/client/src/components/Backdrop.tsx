import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

interface BackdropProps {
  testID: string;
  onPress?: () => void;
}

/** Dims and blocks the view behind a sheet or a dialog. VoiceOver skips it. */
export function Backdrop(pressableProps: BackdropProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      {...pressableProps}
      accessible={false}
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
