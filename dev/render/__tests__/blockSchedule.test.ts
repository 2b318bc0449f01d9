import type { AutomationEvent } from '../argumentValues';
import { scheduleBlocks } from '../blockSchedule';

/** Schedules 10 frames at a sample rate of 1 Hz. */
function getFrameCounts(blockSizes: number[], events: AutomationEvent[] = []) {
  return Array.from(
    scheduleBlocks({ blockSizes, events }, 1, 10),
    ({ startFrameIndex, endFrameIndex }) => endFrameIndex - startFrameIndex
  );
}

it('repeats the list of block sizes up to the last frame', () => {
  expect(getFrameCounts([3, 0, 1])).toEqual([3, 0, 1, 3, 0, 1, 2]);
});

it("ends a block at an event's frame", () => {
  expect(getFrameCounts([8], [{ timeSec: 3, address: 0, value: 1 }])).toEqual([
    3, 7
  ]);
});
