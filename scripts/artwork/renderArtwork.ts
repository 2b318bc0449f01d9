import assert from 'node:assert';

import type { Canvas, CanvasKit, Image } from 'canvaskit-wasm';
import { PNG } from 'pngjs';

const JPEG_QUALITY = 94;
/** PNG color type 2 is RGB. The App Store rejects an icon that has an alpha channel. */
const PNG_COLOR_TYPE_RGB = 2;

export interface ShaderLayer {
  source: string;
  /** Every uniform but `size`, which is the layer's size in pixels. */
  uniforms: Record<string, number | number[]>;
  /** The fraction of the image that the layer covers, from the top. Defaults to 1. */
  heightRatio?: number;
}

export interface Artwork {
  width: number;
  height: number;
  /** A `transparentPng` fades out at its left and right edges. */
  format: 'jpeg' | 'opaquePng' | 'transparentPng';
  layers: ShaderLayer[];
}

function drawLayer(
  canvasKit: CanvasKit,
  canvas: Canvas,
  { width, height }: Artwork,
  { source, uniforms, heightRatio = 1 }: ShaderLayer
): void {
  const effect = canvasKit.RuntimeEffect.Make(source);
  assert(effect, 'The shader source does not compile');
  const valuesByName: ShaderLayer['uniforms'] = {
    ...uniforms,
    size: [width, height * heightRatio]
  };
  const values = Array.from(
    { length: effect.getUniformCount() },
    (_, index) => {
      const name = effect.getUniformName(index);
      return valuesByName[name] ?? assert.fail(`Uniform ${name} has no value`);
    }
  );
  const paint = new canvasKit.Paint();
  paint.setShader(effect.makeShader(values.flat()));
  canvas.drawPaint(paint);
}

function fadeSideEdges(
  canvasKit: CanvasKit,
  canvas: Canvas,
  width: number
): void {
  const { TRANSPARENT, WHITE } = canvasKit;
  const paint = new canvasKit.Paint();
  paint.setBlendMode(canvasKit.BlendMode.DstIn);
  paint.setShader(
    canvasKit.Shader.MakeLinearGradient(
      [0, 0],
      [width, 0],
      [TRANSPARENT, WHITE, WHITE, TRANSPARENT],
      [0, 0.25, 0.75, 1],
      canvasKit.TileMode.Clamp
    )
  );
  canvas.drawPaint(paint);
}

function encodeImage(
  { ImageFormat }: CanvasKit,
  image: Image,
  format: Artwork['format']
): Uint8Array {
  const bytes =
    format === 'jpeg'
      ? image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY)
      : image.encodeToBytes(ImageFormat.PNG);
  assert(bytes, `CanvasKit cannot encode the format ${format}`);
  return format === 'opaquePng'
    ? PNG.sync.write(PNG.sync.read(Buffer.from(bytes)), {
        colorType: PNG_COLOR_TYPE_RGB
      })
    : bytes;
}

/** Returns the encoded file. Rendering is in software, so the bytes are the same on every machine. */
export function renderArtwork(
  canvasKit: CanvasKit,
  artwork: Artwork
): Uint8Array {
  const { width, height, format, layers } = artwork;
  const surface = canvasKit.MakeSurface(width, height);
  assert(surface, `Cannot allocate a surface of ${width} x ${height} pixels`);
  const canvas = surface.getCanvas();
  for (const layer of layers) {
    drawLayer(canvasKit, canvas, artwork, layer);
  }
  if (format === 'transparentPng') {
    fadeSideEdges(canvasKit, canvas, width);
  }
  const bytes = encodeImage(canvasKit, surface.makeImageSnapshot(), format);
  surface.dispose();
  return bytes;
}
