import { WebSocket } from 'ws';

import {
  BLOCK_FRAME_COUNT,
  createAudioBlock,
  REPLACED_CLOSE_CODE,
  SAMPLE_RATE
} from '../protocol/audioStream';
import type { Track } from './Track';

const BLOCK_DURATION_MS = (1000 * BLOCK_FRAME_COUNT) / SAMPLE_RATE;
const BLOCK_BYTE_COUNT = createAudioBlock().byteLength;
/** Time beyond this, such as while the computer sleeps, is skipped and not rendered. */
const MAX_BACKLOG_MS = 1000;
/** RFC 6455, section 7.4.1. */
const UNSUPPORTED_DATA_CLOSE_CODE = 1003;

/** Renders the track in real time: a page's blocks as they arrive, or silence while no page plays. */
export class AudioDriver {
  private socket: WebSocket | undefined;
  private renderedTimeMs = performance.now();

  constructor(private readonly track: Track) {}

  /** Makes `socket` the audio device, in place of any earlier one. */
  attachSocket(socket: WebSocket): void {
    this.socket?.close(REPLACED_CLOSE_CODE);
    this.socket = socket;
    socket.on('message', (bytes: Buffer) => {
      if (bytes.length !== BLOCK_BYTE_COUNT) {
        socket.close(UNSUPPORTED_DATA_CLOSE_CODE);
        return;
      }
      const block = createAudioBlock();
      bytes.copy(new Uint8Array(block.buffer));
      this.track.renderBlock(block);
      socket.send(block);
    });
  }

  /** Keeps the Orbits and the tail moving without an audio device. */
  renderElapsedSilence(): void {
    const timeMs = performance.now();
    const hasDevice = this.socket?.readyState === WebSocket.OPEN;
    this.renderedTimeMs = hasDevice
      ? timeMs
      : Math.max(this.renderedTimeMs, timeMs - MAX_BACKLOG_MS);
    while (this.renderedTimeMs + BLOCK_DURATION_MS <= timeMs) {
      this.track.renderBlock(createAudioBlock());
      this.renderedTimeMs += BLOCK_DURATION_MS;
    }
  }
}
