import {
  BLOCK_FRAME_COUNT,
  createAudioBlock,
  type AudioBlock
} from '../../protocol/audioStream';
import { PROCESSOR_NAME, type BlockMessage } from './messages';

/** 192 ms for a block's round trip to the host. */
const LATENCY_BLOCK_COUNT = 12;

/**
 * Sends its input to the host and plays the answer at a fixed latency, so the audio device clocks the
 * engine. Its port receives the port of the socket worker, and posts a message for each dropout.
 */
class RemoteEffectProcessor extends AudioWorkletProcessor {
  private workerPort: MessagePort | undefined;
  private readonly outputBlocksByIndex = new Map<number, AudioBlock>();
  private readonly inputBlock = createAudioBlock();
  private outputBlock: AudioBlock | undefined;
  private inputBlockIndex = 0;
  private frameOffset = 0;

  constructor() {
    super();
    this.port.onmessage = ({ data: port }: MessageEvent<MessagePort>) => {
      this.workerPort = port;
      port.onmessage = ({ data }: MessageEvent<BlockMessage>) => {
        if (data.blockIndex > this.inputBlockIndex - LATENCY_BLOCK_COUNT) {
          this.outputBlocksByIndex.set(data.blockIndex, data.block);
        }
      };
    };
  }

  process(
    [input = []]: Float32Array[][],
    [output = []]: Float32Array[][]
  ): boolean {
    output.forEach((samples, channelIndex) => {
      const startIndex = channelIndex * BLOCK_FRAME_COUNT + this.frameOffset;
      // The input has no channels while no source is connected.
      this.inputBlock.set(input[channelIndex] ?? [], startIndex);
      if (this.outputBlock) {
        samples.set(
          this.outputBlock.subarray(startIndex, startIndex + samples.length)
        );
      }
    });
    this.frameOffset += output[0]?.length ?? 0;
    if (this.frameOffset === BLOCK_FRAME_COUNT) {
      this.advanceBlock();
    }
    return true;
  }

  private advanceBlock(): void {
    this.workerPort?.postMessage({
      blockIndex: this.inputBlockIndex,
      block: this.inputBlock
    } satisfies BlockMessage);
    this.inputBlock.fill(0);
    this.inputBlockIndex++;
    this.frameOffset = 0;

    const outputBlockIndex = this.inputBlockIndex - LATENCY_BLOCK_COUNT;
    const nextBlock = this.outputBlocksByIndex.get(outputBlockIndex);
    this.outputBlocksByIndex.delete(outputBlockIndex);
    if (this.outputBlock && !nextBlock) {
      this.port.postMessage('dropout');
    }
    this.outputBlock = nextBlock;
  }
}

registerProcessor(PROCESSOR_NAME, RemoteEffectProcessor);
