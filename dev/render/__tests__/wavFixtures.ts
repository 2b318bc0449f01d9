export function createChunk(
  id: string,
  content: Buffer,
  declaredByteCount = content.length
) {
  const header = Buffer.alloc(8, id);
  header.writeUInt32LE(declaredByteCount, 4);
  return Buffer.concat([header, content, Buffer.alloc(content.length % 2)]);
}

export function createFormatChunk({
  formatTag = 1,
  channelCount = 1,
  sampleRate = 8000,
  bitsPerSample = 16,
  isExtensible = false
} = {}) {
  const bytesPerFrame = (channelCount * bitsPerSample) / 8;
  const format = Buffer.alloc(isExtensible ? 40 : 16);
  format.writeUInt16LE(isExtensible ? 0xfffe : formatTag, 0);
  format.writeUInt16LE(channelCount, 2);
  format.writeUInt32LE(sampleRate, 4);
  format.writeUInt32LE(sampleRate * bytesPerFrame, 8);
  format.writeUInt16LE(bytesPerFrame, 12);
  format.writeUInt16LE(bitsPerSample, 14);
  if (isExtensible) {
    format.writeUInt16LE(formatTag, 24);
  }
  return createChunk('fmt ', format);
}

export function createDataChunk(hex: string, declaredByteCount?: number) {
  return createChunk('data', Buffer.from(hex, 'hex'), declaredByteCount);
}

export function createWav(
  chunks: Buffer[],
  declaredByteCount?: number,
  id = 'RIFF'
) {
  return createChunk(
    id,
    Buffer.concat([Buffer.from('WAVE'), ...chunks]),
    declaredByteCount
  );
}

/** 32-bit float at 8 kHz, from interleaved `samples`. */
export function createFloatWav(samples: Float32Array, channelCount = 1) {
  return createWav([
    createFormatChunk({ formatTag: 3, channelCount, bitsPerSample: 32 }),
    createChunk('data', Buffer.from(samples.buffer))
  ]);
}
