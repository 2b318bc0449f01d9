import type { FileHandle } from 'node:fs/promises';

export interface WavLayout {
  sampleRate: number;
  channelCount: number;
  frameCount: number;
  bytesPerSample: number;
  /** The file position of the first frame. */
  dataOffset: number;
  decodeSample: SampleDecoder;
}

type SampleDecoder = (view: DataView, byteOffset: number) => number;

interface Chunk {
  offset: number;
  byteCount: number;
}

const PCM_FORMAT_TAG = 1;
export const FLOAT_FORMAT_TAG = 3;
const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const RIFF_HEADER_BYTE_COUNT = 12;
export const CHUNK_HEADER_BYTE_COUNT = 8;
const EXTENSIBLE_FORMAT_BYTE_COUNT = 40;
/** The engine's limits. */
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 384_000;
const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;
/** A program that writes to a pipe cannot know the size: SoX declares almost 2 GiB, FFmpeg 4 GiB. */
const MIN_PLACEHOLDER_BYTE_COUNT = 0x7fff_0000;

/** By format tag, then by bytes per sample. */
const SAMPLE_DECODERS: Record<number, Record<number, SampleDecoder>> = {
  [PCM_FORMAT_TAG]: {
    1: (view, offset) => view.getUint8(offset) / 2 ** 7 - 1,
    2: (view, offset) => view.getInt16(offset, true) / 2 ** 15,
    3: (view, offset) =>
      ((view.getInt16(offset + 1, true) << 8) | view.getUint8(offset)) /
      2 ** 23,
    4: (view, offset) => view.getInt32(offset, true) / 2 ** 31
  },
  [FLOAT_FORMAT_TAG]: {
    4: (view, offset) => view.getFloat32(offset, true),
    8: (view, offset) => view.getFloat64(offset, true)
  }
};

/** Bytes beyond the end of the file are zero. */
async function readBytes(
  file: FileHandle,
  offset: number,
  byteCount: number
): Promise<Buffer> {
  return (await file.read(Buffer.alloc(byteCount), 0, byteCount, offset))
    .buffer;
}

async function findChunk(file: FileHandle, chunkId: string): Promise<Chunk> {
  let offset = RIFF_HEADER_BYTE_COUNT;
  for (;;) {
    const header = await readBytes(file, offset, CHUNK_HEADER_BYTE_COUNT);
    const id = header.toString('latin1', 0, 4);
    const byteCount = header.readUInt32LE(4);
    offset += CHUNK_HEADER_BYTE_COUNT;
    if (id === chunkId) {
      return { offset, byteCount };
    }
    if (!PRINTABLE_ASCII_PATTERN.test(id)) {
      throw new Error(`the WAV file has no "${chunkId}" chunk`);
    }
    // A pad byte follows a chunk of odd size.
    offset += byteCount + (byteCount % 2);
  }
}

async function readFormat(
  file: FileHandle
): Promise<Omit<WavLayout, 'frameCount' | 'dataOffset'>> {
  const { offset } = await findChunk(file, 'fmt ');
  const format = await readBytes(file, offset, EXTENSIBLE_FORMAT_BYTE_COUNT);
  const isExtensible = format.readUInt16LE(0) === EXTENSIBLE_FORMAT_TAG;
  // The subformat GUID of an extensible header starts with the format tag.
  const formatTag = format.readUInt16LE(isExtensible ? 24 : 0);
  const channelCount = format.readUInt16LE(2);
  const sampleRate = format.readUInt32LE(4);
  const bytesPerFrame = format.readUInt16LE(12);
  const bitsPerSample = format.readUInt16LE(14);

  const bytesPerSample = Math.ceil(bitsPerSample / 8);
  const decodeSample = SAMPLE_DECODERS[formatTag]?.[bytesPerSample];
  if (!decodeSample) {
    throw new Error(
      `the encoding must be PCM or float, got format tag ${formatTag} with ${bitsPerSample} bits`
    );
  }
  if (channelCount !== 1 && channelCount !== 2) {
    throw new Error(
      `the audio must be mono or stereo, got ${channelCount} channels`
    );
  }
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw new Error(
      `the sample rate must be ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}, got ${sampleRate}`
    );
  }
  if (bytesPerFrame !== channelCount * bytesPerSample) {
    throw new Error(
      `the block alignment must be ${channelCount * bytesPerSample} bytes, got ${bytesPerFrame}`
    );
  }
  return { sampleRate, channelCount, bytesPerSample, decodeSample };
}

async function findAudioData(
  file: FileHandle,
  riffHeader: Buffer
): Promise<Chunk> {
  const { offset, byteCount } = await findChunk(file, 'data');
  const { size: fileByteCount } = await file.stat();
  const availableByteCount = Math.max(0, fileByteCount - offset);
  const isRiffSizeFinal =
    CHUNK_HEADER_BYTE_COUNT + riffHeader.readUInt32LE(4) === fileByteCount;

  let dataByteCount = byteCount;
  if (riffHeader.toString('latin1', 0, 4) !== 'RIFF') {
    const sizes = await readBytes(
      file,
      (await findChunk(file, 'ds64')).offset,
      16
    );
    dataByteCount = Number(sizes.readBigUInt64LE(8)) || availableByteCount;
  } else if (
    !isRiffSizeFinal &&
    (byteCount === 0 || byteCount >= MIN_PLACEHOLDER_BYTE_COUNT)
  ) {
    dataByteCount = availableByteCount;
  }
  if (dataByteCount > availableByteCount) {
    throw new Error(
      `the file is truncated: it has ${availableByteCount} of ${dataByteCount} audio bytes`
    );
  }
  return { offset, byteCount: dataByteCount };
}

/** Reads the header of a RIFF, RF64 or BW64 WAV file. */
export async function readWavLayout(file: FileHandle): Promise<WavLayout> {
  const riffHeader = await readBytes(file, 0, RIFF_HEADER_BYTE_COUNT);
  if (!/^(RIFF|RF64|BW64).{4}WAVE$/s.test(riffHeader.toString('latin1'))) {
    throw new Error('not a WAV file with a RIFF or RF64 header');
  }
  const { offset, byteCount } = await findAudioData(file, riffHeader);
  const format = await readFormat(file);
  const frameCount = Math.floor(
    byteCount / (format.channelCount * format.bytesPerSample)
  );
  if (frameCount === 0) {
    throw new Error('the WAV file has no audio frames');
  }
  return { ...format, frameCount, dataOffset: offset };
}
