import { PALETTES, type ColorName } from '../theme';

/** Relative luminance of a `#rrggbb` color, as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, channelIndex) => {
    const startIndex = 1 + 2 * channelIndex;
    const value =
      parseInt(hexColor.slice(startIndex, startIndex + 2), 16) / 255;
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);
}

function computeContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  it.each<[ColorName, ColorName]>([
    ['text', 'background'],
    ['text', 'card'],
    ['secondaryText', 'background'],
    ['secondaryText', 'card'],
    ['secondaryText', 'accentSurface'],
    ['accent', 'card'],
    ['accent', 'accentSurface'],
    ['onAccent', 'accent'],
    ['danger', 'card'],
    ['danger', 'dangerSurface'],
    ['onDanger', 'danger']
  ])('gives %s on %s a contrast of at least 4.5:1', (textColor, fillColor) => {
    expect(
      computeContrastRatio(palette[textColor], palette[fillColor])
    ).toBeGreaterThanOrEqual(4.5);
  });
});
