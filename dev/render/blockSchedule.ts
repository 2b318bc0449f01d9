import type { AutomationEvent } from './argumentValues';
import type { RenderOptions } from './renderOptions';

interface FrameRange {
  startFrameIndex: number;
  endFrameIndex: number;
}

/** One render call, and the events to apply before it. */
interface Block extends FrameRange {
  events: AutomationEvent[];
}

/** Consecutive blocks that share one file read and one file write. */
interface Batch extends FrameRange {
  blocks: Block[];
}

/** Large enough that file access costs little per frame, and small enough for the CPU's cache. */
const MIN_BATCH_FRAME_COUNT = 65_536;

/** Repeats `blockSizes`. A block ends early at an event, so that the event applies at its exact frame. */
export function* scheduleBlocks(
  { blockSizes, events }: Pick<RenderOptions, 'blockSizes' | 'events'>,
  sampleRate: number,
  frameCount: number
): Generator<Block> {
  function getEventFrameIndex(index: number): number {
    return Math.round((events[index]?.timeSec ?? Infinity) * sampleRate);
  }

  let startFrameIndex = 0;
  let eventIndex = 0;
  for (let blockIndex = 0; startFrameIndex < frameCount; blockIndex++) {
    const firstEventIndex = eventIndex;
    while (getEventFrameIndex(eventIndex) <= startFrameIndex) {
      eventIndex++;
    }
    const endFrameIndex = Math.min(
      startFrameIndex + (blockSizes[blockIndex % blockSizes.length] ?? 0),
      getEventFrameIndex(eventIndex),
      frameCount
    );
    yield {
      startFrameIndex,
      endFrameIndex,
      events: events.slice(firstEventIndex, eventIndex)
    };
    startFrameIndex = endFrameIndex;
  }
}

export function* groupIntoBatches(blocks: Iterable<Block>): Generator<Batch> {
  let batch: Batch = { startFrameIndex: 0, endFrameIndex: 0, blocks: [] };
  for (const block of blocks) {
    const { startFrameIndex, endFrameIndex } = block;
    if (startFrameIndex - batch.startFrameIndex >= MIN_BATCH_FRAME_COUNT) {
      yield batch;
      batch = { startFrameIndex, endFrameIndex, blocks: [] };
    }
    batch.blocks.push(block);
    batch.endFrameIndex = endFrameIndex;
  }
  yield batch;
}
