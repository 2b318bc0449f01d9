import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { FONT_FAMILIES } from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';

const BODY_FONT = {
  fontFamily: FONT_FAMILIES.body,
  fontWeight: 'normal'
} as const;
const HEADING_FONT = {
  fontFamily: FONT_FAMILIES.heading,
  fontWeight: 'normal'
} as const;

export function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.danger
      },
      fonts: {
        regular: BODY_FONT,
        medium: HEADING_FONT,
        bold: HEADING_FONT,
        heavy: HEADING_FONT
      }
    }),
    [colors, colorScheme]
  );
}
