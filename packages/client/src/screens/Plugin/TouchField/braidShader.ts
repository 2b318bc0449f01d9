// scripts/artwork renders this shader in Node, so this module imports nothing from React Native.
import { ORBIT_COLORS, PALETTES } from '../../../configs/theme';

export type BraidUniforms = {
  /** The drawing area, in canvas units. */
  size: [number, number];
  /** The width of one device pixel, in canvas units. */
  pixelSize: number;
  /** The point that the braid bends toward, as fractions of `size` from the top left corner. */
  focus: [number, number];
  /** Periods of the weave across the width. */
  cycleCount: number;
  /** A ribbon's peak displacement at the focus, as a fraction of the height. */
  amplitude: number;
  /** Half of a ribbon's width, as a fraction of `amplitude`. */
  ribbonWidth: number;
  /** Strands per ribbon. */
  strandCount: number;
  /** In canvas units. */
  strandWidth: number;
  brightness: number;
  /** The animation's position in radians. The image has a period of 2π. */
  phase: number;
  /** The phase offset of each Orbit's ribbon, in radians. */
  orbitOffsets: [number, number];
};

/** Converts `#rrggbb` to an SkSL expression in approximately linear light. */
function convertToLinearColor(hexColor: string): string {
  const channels = [1, 3, 5].map(
    (offset) => (parseInt(hexColor.slice(offset, offset + 2), 16) / 255) ** 2
  );
  return `float3(${channels.map((channel) => channel.toFixed(3)).join(', ')})`;
}

/** SkSL constants for the three colors of the braid and of the artwork. */
export const SHADER_COLORS = `
const float3 ACCENT_COLOR = ${convertToLinearColor(PALETTES.dark.accent)};
const float3 ORBIT_1_COLOR = ${convertToLinearColor(ORBIT_COLORS[0])};
const float3 ORBIT_2_COLOR = ${convertToLinearColor(ORBIT_COLORS[1])};
`;

/**
 * Three ribbons of strands on a transparent background.
 *
 * A ribbon has a parabolic cross-section that rotates along x, so the strand at
 * s (-1 to 1) lies at height `linear * s + quadratic * s * s`. Solving for s
 * counts the strands on one side of a height, and the difference of two counts
 * is a pixel's anti-aliased coverage. The cost is independent of `strandCount`.
 */
export const BRAID_SHADER_SOURCE = `
uniform float2 size;
uniform float pixelSize;
uniform float2 focus;
uniform float cycleCount;
uniform float amplitude;
uniform float ribbonWidth;
uniform float strandCount;
uniform float strandWidth;
uniform float brightness;
uniform float phase;
uniform float2 orbitOffsets;

const float TAU = 6.2831853;
${SHADER_COLORS}
// Unless it is a color, each float3 holds one value per ribbon.

// A staircase with one step per strand. Each step rises over rampWidth strands.
float3 countStrandsBefore(float3 s, float3 rampWidth) {
  float3 index = saturate(0.5 * s + 0.5) * strandCount;
  return floor(index) + saturate((fract(index) - 0.5) / rampWidth + 0.5);
}

float3 countStrandsBetweenRoots(float3 height, float3 linear, float3 quadratic, float3 filterWidth) {
  float3 discriminant = linear * linear + 4.0 * quadratic * height;
  float3 slope = sqrt(max(discriminant, 1e-6));
  // This form of the quadratic formula stays accurate as quadratic approaches 0.
  float3 q = -0.5 * (linear + (2.0 * step(0.0, linear) - 1.0) * slope);
  float3 rampWidth = min(0.5 * strandCount * filterWidth / slope, 1.0);
  float3 count = countStrandsBefore(q / quadratic, rampWidth) - countStrandsBefore(-height / q, rampWidth);
  return abs(count) * step(0.0, discriminant);
}

half4 main(float2 position) {
  float x = position.x / size.x;
  float focusOffset = x - focus.x;
  float envelope = exp(-7.0 * focusOffset * focusOffset);
  float bend = size.y * 0.85 * (focus.y - 0.5);
  float radius = size.y * amplitude * (0.2 + 0.8 * envelope);
  float axisOffset = position.y - 0.5 * size.y - bend * envelope;
  float extent = radius * (1.0 + 3.0 * ribbonWidth);
  if (abs(axisOffset) > extent) {
    return half4(0.0);
  }

  float3 ribbonAngle = TAU / 3.0 * float3(0.0, 1.0, 2.0);
  float3 angle = TAU * cycleCount * (x - 0.5) - 3.0 * phase + ribbonAngle + float3(0.0, orbitOffsets);
  float3 displacement = sin(angle);
  float3 depth = cos(angle);
  float3 twist = angle - 0.6 + 0.45 * sin(4.0 * x + 2.0 * phase - ribbonAngle);
  float3 linear = radius * ribbonWidth * sin(twist);
  float3 quadratic = radius * ribbonWidth * 0.55 * cos(twist);
  quadratic += 1e-3 * (2.0 * step(0.0, quadratic) - 1.0);
  float3 centerOffset = axisOffset - radius * displacement;
  float3 height = centerOffset + 0.4 * quadratic;

  // Distances are vertical, so a sloped strand needs a taller window for the same width.
  float3 gradient = (radius * TAU * cycleCount * depth - 14.0 * focusOffset * envelope * bend) / size.x;
  float3 stretch = sqrt(1.0 + gradient * gradient);
  float3 halfWindow = 0.5 * max(strandWidth, pixelSize) * stretch;
  float3 filterWidth = 1.2 * pixelSize * stretch;
  float3 coverage = min(strandWidth / pixelSize, 1.0) * abs(
    countStrandsBetweenRoots(height + halfWindow, linear, quadratic, filterWidth) -
    countStrandsBetweenRoots(height - halfWindow, linear, quadratic, filterWidth));

  float3 glow = 1.0 - smoothstep(0.0, 1.0, abs(centerOffset) / (3.0 * radius * ribbonWidth));
  glow *= glow;
  // A ribbon shades the ones behind it, which makes the weave readable.
  float3 visibility =
    (1.0 - 0.9 * glow.yzx * saturate(depth.yzx - depth)) *
    (1.0 - 0.9 * glow.zxy * saturate(depth.zxy - depth));
  float3 light = brightness * (0.6 + 0.4 * depth) * visibility * (coverage * (0.3 + 0.7 * envelope) + 0.11 * glow);

  float3 color = 1.0 - exp(-(light.x * ACCENT_COLOR + light.y * ORBIT_1_COLOR + light.z * ORBIT_2_COLOR));
  return half4(color, max(color.r, max(color.g, color.b)));
}
`;
