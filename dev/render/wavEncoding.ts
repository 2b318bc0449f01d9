import { CHUNK_HEADER_BYTE_COUNT, FLOAT_FORMAT_TAG } from './wavLayout';

export type StereoSamples = [left: Float32Array, right: Float32Array];

const CHANNEL_COUNT = 2;
const BITS_PER_SAMPLE = 32;
const BYTES_PER_FRAME = 8;
const HEADER_BYTE_COUNT = 58;
/** RIFF sizes have 32 bits. */
const MAX_FRAME_COUNT = Math.floor(
  (2 ** 32 - HEADER_BYTE_COUNT) / BYTES_PER_FRAME
);

/** Returns the header of a stereo 32-bit float WAV file. */
export function encodeWavHeader(
  sampleRate: number,
  frameCount: number
): Buffer {
  if (frameCount > MAX_FRAME_COUNT) {
    throw new Error(
      `a WAV file holds at most ${MAX_FRAME_COUNT} frames, got ${frameCount}`
    );
  }
  const dataByteCount = frameCount * BYTES_PER_FRAME;
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(
    HEADER_BYTE_COUNT - CHUNK_HEADER_BYTE_COUNT + dataByteCount,
    4
  );
  header.write('WAVE', 8);

  header.write('fmt ', 12);
  header.writeUInt32LE(18, 16);
  header.writeUInt16LE(FLOAT_FORMAT_TAG, 20);
  header.writeUInt16LE(CHANNEL_COUNT, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * BYTES_PER_FRAME, 28);
  header.writeUInt16LE(BYTES_PER_FRAME, 32);
  header.writeUInt16LE(BITS_PER_SAMPLE, 34);

  header.write('fact', 38);
  header.writeUInt32LE(4, 42);
  header.writeUInt32LE(frameCount, 46);

  header.write('data', 50);
  header.writeUInt32LE(dataByteCount, 54);
  return header;
}

export function encodeWavFrames([left, right]: StereoSamples): Buffer {
  const samples = new Float32Array(CHANNEL_COUNT * left.length);
  for (let index = 0; index < left.length; index++) {
    samples[CHANNEL_COUNT * index] = left[index] ?? 0;
    samples[CHANNEL_COUNT * index + 1] = right[index] ?? 0;
  }
  return Buffer.from(samples.buffer);
}
