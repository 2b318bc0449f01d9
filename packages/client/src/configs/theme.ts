import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const darkPalette = {
  background: '#0d1117',
  card: '#171d26',
  border: '#2e3744',
  text: '#e9eef3',
  secondaryText: '#98a4b3',
  accent: '#4fd8c8',
  onAccent: '#06211e',
  accentSurface: '#14302f',
  grain: '#ffb86b',
  ghost: '#b79cff',
  danger: '#ff8f87',
  onDanger: '#2b0806',
  dangerSurface: '#35201f',
  pressed: '#232b37',
  scrim: 'rgba(3, 5, 8, 0.66)'
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

const lightPalette: Palette = {
  background: '#f7f3ec',
  card: '#fffdf9',
  border: '#ddd4c6',
  text: '#27313d',
  secondaryText: '#5f6a77',
  accent: '#00756b',
  onAccent: '#ffffff',
  accentSurface: '#e2efe8',
  grain: '#d9822b',
  ghost: '#7d5ce0',
  danger: '#b3261e',
  onDanger: '#ffffff',
  dangerSurface: '#f9e5e0',
  pressed: '#efe9de',
  scrim: 'rgba(20, 24, 31, 0.5)'
};

export const PALETTES: Record<ColorScheme, Palette> = {
  dark: darkPalette,
  light: lightPalette
};

/** By Orbit index. */
export const ORBIT_COLORS = [darkPalette.grain, darkPalette.ghost] as const;

/** PostScript names, which are also the file names in assets/fonts. */
export const FONT_FAMILIES = {
  heading: 'Jost-SemiBold',
  body: 'Cabin-Regular',
  bodyStrong: 'Cabin-SemiBold',
  icon: 'lucide'
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.heading, fontSize: 32 },
  title: { fontFamily: FONT_FAMILIES.heading, fontSize: 20 },
  dialogTitle: { fontFamily: FONT_FAMILIES.heading, fontSize: 18 },
  heading: { fontFamily: FONT_FAMILIES.heading, fontSize: 16 },
  button: { fontFamily: FONT_FAMILIES.heading, fontSize: 14 },
  label: { fontFamily: FONT_FAMILIES.heading, fontSize: 12 },
  sectionTitle: {
    fontFamily: FONT_FAMILIES.heading,
    fontSize: 12,
    letterSpacing: 1,
    textTransform: 'uppercase'
  },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 16 },
  paragraph: { fontFamily: FONT_FAMILIES.body, fontSize: 15, lineHeight: 21 },
  introduction: {
    fontFamily: FONT_FAMILIES.body,
    fontSize: 17,
    lineHeight: 25
  },
  detail: { fontFamily: FONT_FAMILIES.body, fontSize: 14 },
  detailStrong: { fontFamily: FONT_FAMILIES.bodyStrong, fontSize: 14 },
  footnote: { fontFamily: FONT_FAMILIES.body, fontSize: 13 },
  caption: { fontFamily: FONT_FAMILIES.body, fontSize: 12 }
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADII = { control: 10, card: 14, sheet: 20 } as const;

/** In points, from Apple's Human Interface Guidelines. */
export const MIN_TOUCH_TARGET = 44;
/** Leaves a margin around a touch target inside a row. */
export const MIN_ROW_HEIGHT = 48;
/** About 80 characters of body text per line. */
export const READABLE_WIDTH = 640;

export const OPACITIES = { pressed: 0.6, disabled: 0.35 } as const;
