import {
  BRAID_SHADER_SOURCE,
  type BraidUniforms
} from '../../packages/client/src/screens/Plugin/TouchField/braidShader';
import { HALL_SHADER_SOURCE, type HallUniforms } from './hallShader';
import type { Artwork, ShaderLayer } from './renderArtwork';

const ASSET_CATALOG = 'ios/Braidlight/Images.xcassets';

function createHallLayer(uniforms: Omit<HallUniforms, 'size'>): ShaderLayer {
  return { source: HALL_SHADER_SOURCE, uniforms };
}

function createBraidLayer(
  uniforms: Omit<BraidUniforms, 'size' | 'pixelSize' | 'orbitOffsets'>
): ShaderLayer {
  return {
    source: BRAID_SHADER_SOURCE,
    uniforms: { ...uniforms, pixelSize: 1, orbitOffsets: [0, 0] }
  };
}

/** By output path, relative to packages/client. */
export const ARTWORKS: Record<string, Artwork> = {
  // Square, because hosts show the plugin view in both orientations.
  'assets/artwork/backdrop.jpg': {
    width: 1600,
    height: 1600,
    format: 'jpeg',
    layers: [createHallLayer({ vanishingPoint: [0.5, 1.1], exposure: 0.85 })]
  },
  // The braid stays in the upper two thirds, which leaves the lower left corner for a title.
  'assets/artwork/hero.jpg': {
    width: 2560,
    height: 800,
    format: 'jpeg',
    layers: [
      createHallLayer({ vanishingPoint: [0.55, 1.05], exposure: 0.9 }),
      {
        ...createBraidLayer({
          focus: [0.58, 0.44],
          cycleCount: 3.6,
          amplitude: 0.2,
          ribbonWidth: 0.44,
          strandCount: 16,
          strandWidth: 1.6,
          brightness: 2.6,
          phase: 0.4
        }),
        heightRatio: 0.8
      }
    ]
  },
  [`${ASSET_CATALOG}/AppIcon.appiconset/icon.png`]: {
    width: 1024,
    height: 1024,
    format: 'opaquePng',
    layers: [
      createHallLayer({ vanishingPoint: [0.5, 1.05], exposure: 1 }),
      createBraidLayer({
        focus: [0.5, 0.5],
        cycleCount: 1.1,
        amplitude: 0.235,
        ribbonWidth: 0.44,
        strandCount: 11,
        strandWidth: 7,
        brightness: 3.2,
        phase: 0
      })
    ]
  },
  [`${ASSET_CATALOG}/LaunchBraid.imageset/launch-braid.png`]: {
    width: 960,
    height: 480,
    format: 'transparentPng',
    layers: [
      createBraidLayer({
        focus: [0.5, 0.5],
        cycleCount: 1.8,
        amplitude: 0.22,
        ribbonWidth: 0.42,
        strandCount: 14,
        strandWidth: 1.8,
        brightness: 2.6,
        phase: 0
      })
    ]
  }
};
