// The page sends input blocks over a WebSocket, and the host answers each with its output block.
// A block is 32-bit floats: the left channel's samples, then the right channel's.

export const AUDIO_SOCKET_PATH = '/host/audio';
export const SAMPLE_RATE = 48_000;
export const CHANNEL_COUNT = 2;
/** A multiple of Web Audio's 128-frame quantum that is shorter than one 60 Hz video frame. */
export const BLOCK_FRAME_COUNT = 768;
/** The host closes an audio socket with this code when another page opens one. */
export const REPLACED_CLOSE_CODE = 4000;

export type AudioBlock = Float32Array<ArrayBuffer>;

export function createAudioBlock(): AudioBlock {
  return new Float32Array(CHANNEL_COUNT * BLOCK_FRAME_COUNT);
}
