import { encodeWavFrames, encodeWavHeader } from '../../dev/render/wavEncoding';

/** Differs from the host's rate, so the page has to resample. */
const SAMPLE_RATE = 44_100;
const FREQUENCY_HZ = 330;

/** Returns a WAV file with one second of a tone in a singer's range. */
export function createVocalFile() {
  const samples = new Float32Array(SAMPLE_RATE).map(
    (_, index) =>
      0.2 * Math.sin((2 * Math.PI * FREQUENCY_HZ * index) / SAMPLE_RATE)
  );
  return {
    name: 'vocal.wav',
    mimeType: 'audio/wav',
    buffer: Buffer.concat([
      encodeWavHeader(SAMPLE_RATE, samples.length),
      encodeWavFrames([samples, samples])
    ])
  };
}
