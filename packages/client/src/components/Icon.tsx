import type { ReactElement } from 'react';

import { ICON_CODE_POINTS, type IconName } from '../configs/icons';
import { FONT_FAMILIES } from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface IconProps {
  name: IconName;
  size?: number;
  /** Defaults to the secondary text color. */
  color?: string;
}

/** A decorative glyph. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText
      aria-hidden
      maxFontSizeMultiplier={1}
      style={{
        fontFamily: FONT_FAMILIES.icon,
        fontSize: size,
        lineHeight: size,
        color: color ?? colors.secondaryText
      }}>
      {String.fromCodePoint(ICON_CODE_POINTS[name])}
    </AppText>
  );
}
