import { SHADER_COLORS } from '../../packages/client/src/screens/Plugin/TouchField/braidShader';

export interface HallUniforms {
  /** In pixels. */
  size: [number, number];
  /** Where the arches converge, as fractions of `size` from the top left corner. */
  vanishingPoint: [number, number];
  /** Scales all light. */
  exposure: number;
}

/** Nested pointed arches that recede to a vanishing point, lit by three colored lights. */
export const HALL_SHADER_SOURCE = `
uniform float2 size;
uniform float2 vanishingPoint;
uniform float exposure;

${SHADER_COLORS}
const float3 SHADOW_COLOR = float3(0.035, 0.047, 0.07);
// Each side of an arch of half-width 1 is an arc whose center is this far beyond the axis.
const float CENTER_OFFSET = 0.7;
// The height above the vanishing point at which that arch's columns meet its arcs.
const float SPRING_HEIGHT = 0.25;
// The size ratio of adjacent arches.
const float ARCH_RATIO = 1.24;

// Returns the half-width of the arch through point, which is relative to the vanishing point with y up.
float getArchScale(float2 point) {
  float x = abs(point.x);
  if (point.y < SPRING_HEIGHT * x) {
    return x;
  }
  float a = 1.0 + 2.0 * CENTER_OFFSET - SPRING_HEIGHT * SPRING_HEIGHT;
  float b = CENTER_OFFSET * x - SPRING_HEIGHT * point.y;
  return (b + sqrt(b * b + a * dot(point, point))) / a;
}

float getFalloff(float2 offset, float2 radius) {
  float2 normalized = offset / radius;
  return exp(-dot(normalized, normalized));
}

half4 main(float2 position) {
  float2 uv = position / size;
  float scale = max(getArchScale((position - vanishingPoint * size) * float2(1.0, -1.0)), 1.0);
  float bayWidth = scale * log(ARCH_RATIO);
  float bayPosition = fract(log(scale / size.y) / log(ARCH_RATIO));
  float edgeDistance = bayPosition * bayWidth;

  // Each arch has a lit inner edge, a thin molding, and a face that darkens toward the next arch.
  float edge = exp(-edgeDistance / (1.2 + 0.008 * bayWidth));
  float molding = exp(-abs(edgeDistance - 0.16 * bayWidth) / 1.1);
  float face = pow(1.0 - bayPosition, 2.2);
  float relief = smoothstep(0.0, 1.5, edgeDistance) * (0.5 * face + 1.1 * edge + 0.16 * molding);
  float haze = 1.0 - smoothstep(0.02, 0.2, scale / size.y);
  float shading = mix(0.62 + relief, 0.85, haze);

  float3 sideLight =
    0.30 * ACCENT_COLOR * float3(1.0, 1.0, 1.15) * getFalloff(uv - float2(0.05, 0.2), float2(0.5, 0.6)) +
    0.33 * ORBIT_2_COLOR * float3(0.9, 0.62, 1.0) * getFalloff(uv - float2(1.0, 0.45), float2(0.46, 0.65));
  float3 light = mix(sideLight, 0.36 * ORBIT_1_COLOR, getFalloff(uv - vanishingPoint, float2(0.24, 0.32)));

  // Ordered noise of one quantization step prevents banding in the dark gradients.
  float dither = fract(52.9829189 * fract(dot(position, float2(0.06711056, 0.00583715)))) - 0.5;
  return half4(SHADOW_COLOR + exposure * light * shading + dither / 255.0, 1.0);
}
`;
