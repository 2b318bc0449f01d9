import {
  createContext,
  useMemo,
  type ReactElement,
  type ReactNode
} from 'react';

import { useRequiredContext } from '../app/useRequiredContext';
import { PALETTES, type ColorScheme, type Palette } from '../configs/theme';

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  /** False in the extension, where the system's font multiplier is 0 and scaled text vanishes. */
  allowFontScaling: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps extends Omit<Theme, 'colors'> {
  children: ReactNode;
}

export function ThemeProvider({
  colorScheme,
  allowFontScaling,
  children
}: ThemeProviderProps): ReactElement {
  const theme = useMemo(
    () => ({ colorScheme, colors: PALETTES[colorScheme], allowFontScaling }),
    [colorScheme, allowFontScaling]
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
