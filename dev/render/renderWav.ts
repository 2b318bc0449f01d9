import { createPluginInstance } from '../addon/createPluginInstance';
import type { PluginInstance, Transport } from '../addon/PluginInstance';
import type { Assignment } from './argumentValues';
import { groupIntoBatches, scheduleBlocks } from './blockSchedule';
import type { RenderOptions } from './renderOptions';
import {
  encodeWavFrames,
  encodeWavHeader,
  type StereoSamples
} from './wavEncoding';
import type { WavReader } from './WavReader';

function applyAssignments(
  instance: PluginInstance,
  assignments: Assignment[]
): void {
  for (const { address, value } of assignments) {
    instance.setHostParameter(address, value);
  }
}

/** Returns the engine's tail time at the end of the input, or after a later event if that is longer. */
function computeTailSec(
  { assignments, events }: RenderOptions,
  inputDurationSec: number
): number {
  const instance = createPluginInstance();
  applyAssignments(instance, assignments);
  let tailSec = instance.getTailSec();
  for (const event of events) {
    applyAssignments(instance, [event]);
    tailSec = Math.max(
      instance.getTailSec(),
      event.timeSec < inputDurationSec ? 0 : tailSec
    );
  }
  instance.destroy();
  return tailSec;
}

function createTransport(
  tempoBpm: number | undefined,
  timeSec: number
): Transport | undefined {
  return tempoBpm === undefined
    ? undefined
    : { tempoBpm, beatPosition: (timeSec * tempoBpm) / 60, isPlaying: true };
}

/** Yields the bytes of the output file one batch at a time, so memory does not grow with the input. */
export async function* renderWav(
  reader: WavReader,
  options: RenderOptions
): AsyncGenerator<Buffer> {
  const { sampleRate, frameCount: inputFrameCount } = reader.layout;
  const tailSec =
    options.tailSec ?? computeTailSec(options, inputFrameCount / sampleRate);
  const frameCount = inputFrameCount + Math.round(tailSec * sampleRate);
  yield encodeWavHeader(sampleRate, frameCount);

  const instance = createPluginInstance();
  applyAssignments(instance, options.assignments);
  instance.allocate(sampleRate);
  for (const batch of groupIntoBatches(
    scheduleBlocks(options, sampleRate, frameCount)
  )) {
    const batchFrameCount = batch.endFrameIndex - batch.startFrameIndex;
    const inputs = await reader.readFrames(
      batch.startFrameIndex,
      batchFrameCount
    );
    const outputs: StereoSamples = [
      new Float32Array(batchFrameCount),
      new Float32Array(batchFrameCount)
    ];
    for (const { startFrameIndex, endFrameIndex, events } of batch.blocks) {
      const selectBlock = (samples: Float32Array): Float32Array =>
        samples.subarray(
          startFrameIndex - batch.startFrameIndex,
          endFrameIndex - batch.startFrameIndex
        );
      applyAssignments(instance, events);
      instance.render(
        inputs.map(selectBlock),
        outputs.map(selectBlock),
        createTransport(options.tempoBpm, startFrameIndex / sampleRate)
      );
    }
    yield encodeWavFrames(outputs);
  }
  instance.destroy();
}
