/** Colors that only the main panel uses. The translucent ones let the artwork show through. */
export const PANEL_COLORS = {
  surface: 'rgba(10, 13, 19, 0.66)',
  fieldSurface: 'rgba(6, 8, 13, 0.88)',
  outline: 'rgba(233, 238, 243, 0.14)',
  highlight: 'rgba(233, 238, 243, 0.1)',
  dialTop: '#222a36',
  dialBottom: '#0a0d13',
  /** Lighter than the theme's secondary text, to keep 4.5:1 over the brightest part of the artwork. */
  label: '#c8d1dc'
} as const;
