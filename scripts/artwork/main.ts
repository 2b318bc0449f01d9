import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

// Only the full build has a JPEG encoder.
import initializeCanvasKit from 'canvaskit-wasm/full';

import { ARTWORKS } from './artworks';
import { renderArtwork } from './renderArtwork';

const CLIENT_DIRECTORY = path.resolve(__dirname, '../../packages/client');

async function writeArtworks(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  for (const [relativePath, artwork] of Object.entries(ARTWORKS)) {
    const outputPath = path.join(CLIENT_DIRECTORY, relativePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, renderArtwork(canvasKit, artwork));
    console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
  }
}

void writeArtworks();
