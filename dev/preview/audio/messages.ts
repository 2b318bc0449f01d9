import type { AudioBlock } from '../../protocol/audioStream';

export const PROCESSOR_NAME = 'remote-effect';

/** Passed between the audio thread and the socket worker. An output block has its input block's index. */
export interface BlockMessage {
  blockIndex: number;
  block: AudioBlock;
}
