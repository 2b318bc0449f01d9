import { clamp } from '@braidlight/logic';
import { open, type FileHandle } from 'node:fs/promises';

import { readWavLayout, type WavLayout } from './wavLayout';

export class WavReader {
  private constructor(
    private readonly file: FileHandle,
    readonly layout: WavLayout
  ) {}

  static async openFile(path: string): Promise<WavReader> {
    const file = await open(path);
    try {
      return new WavReader(file, await readWavLayout(file));
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  /** Returns one array per channel. Frames beyond the end of the audio are silent. */
  async readFrames(
    startFrameIndex: number,
    frameCount: number
  ): Promise<Float32Array[]> {
    const { channelCount, bytesPerSample, dataOffset, decodeSample } =
      this.layout;
    const bytesPerFrame = channelCount * bytesPerSample;
    const storedFrameCount = clamp(
      this.layout.frameCount - startFrameIndex,
      0,
      frameCount
    );
    const view = new DataView(
      new ArrayBuffer(storedFrameCount * bytesPerFrame)
    );
    await this.file.read(
      view,
      0,
      view.byteLength,
      dataOffset + startFrameIndex * bytesPerFrame
    );

    return Array.from({ length: channelCount }, (_, channelIndex) => {
      const samples = new Float32Array(frameCount);
      for (let index = 0; index < storedFrameCount; index++) {
        samples[index] = decodeSample(
          view,
          index * bytesPerFrame + channelIndex * bytesPerSample
        );
      }
      return samples;
    });
  }

  close(): Promise<void> {
    return this.file.close();
  }
}
