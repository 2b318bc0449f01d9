import { createFileError } from './fileError';
import { resolveOutputPath, writeOutputFile } from './outputFile';
import type { RenderOptions } from './renderOptions';
import { renderWav } from './renderWav';
import { WavReader } from './WavReader';

/** The addon must be built. A rejection leaves every file as it was. */
export async function renderFile(options: RenderOptions): Promise<void> {
  const { inputPath, outputPath } = options;
  const reader = await WavReader.openFile(inputPath).catch((error: unknown) => {
    throw createFileError('--input', inputPath, error);
  });
  try {
    await writeOutputFile(
      resolveOutputPath(outputPath, inputPath),
      renderWav(reader, options)
    );
  } catch (error) {
    throw createFileError('--output', outputPath, error);
  } finally {
    await reader.close();
  }
}
