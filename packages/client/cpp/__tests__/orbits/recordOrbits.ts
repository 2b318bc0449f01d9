import type { ParamKey } from '@braidlight/logic';

import type {
  PluginInstance,
  Transport
} from '../../../../../dev/addon/PluginInstance';
import type { Settings } from '../../../test/audio/render';
import { createInstance, getAddress } from '../testInstance';

/** The engine updates the Orbits once per block of 64 frames: 200 times per second at this rate. */
const SAMPLE_RATE = 12_800;
const BLOCK_FRAME_COUNT = 64;
const BLOCK_DURATION_SEC = BLOCK_FRAME_COUNT / SAMPLE_RATE;

export const PLAYING: Transport = {
  tempoBpm: 120,
  beatPosition: 0,
  isPlaying: true
};
export const QUARTER_NOTE_SYNC = {
  orbit1Enabled: true,
  orbit1Mode: 'sync',
  orbit1SyncDivision: '1/4'
};

/** Returns an instance for `recordOrbits`, with Orbit 1 on. */
export function createOrbitInstance(settings: Settings) {
  return createInstance({ orbit1Enabled: true, ...settings }, SAMPLE_RATE);
}

/** Renders silence, advancing `transport` as a host would, and keeps the snapshot of each block. */
export function recordOrbits(
  instance: PluginInstance,
  durationSec: number,
  transport?: Transport
) {
  const channels = [new Float32Array(BLOCK_FRAME_COUNT)];
  const beatsPerBlock = transport?.isPlaying
    ? (BLOCK_DURATION_SEC * transport.tempoBpm) / 60
    : 0;
  const snapshots = Array.from(
    { length: Math.round(durationSec / BLOCK_DURATION_SEC) },
    (_, index) => {
      instance.render(
        channels,
        channels,
        transport && {
          ...transport,
          beatPosition: transport.beatPosition + index * beatsPerBlock
        }
      );
      return instance.getSnapshot()!;
    }
  );
  return {
    orbit1Outputs: snapshots.map(({ orbitOutputs }) => orbitOutputs[0]!),
    orbit2Outputs: snapshots.map(({ orbitOutputs }) => orbitOutputs[1]!),
    getModulatedValues: (key: ParamKey) =>
      snapshots.map(({ modulatedValues }) => modulatedValues[getAddress(key)]!)
  };
}

export function computeSine(phaseCycles: number) {
  return Math.sin(2 * Math.PI * phaseCycles);
}

/** Compares one recorded value per block with a function of the block's start time. */
export function expectWave(
  values: number[],
  computeExpected: (timeSec: number, index: number) => number
) {
  const errors = values.map((value, index) =>
    Math.abs(value - computeExpected(index * BLOCK_DURATION_SEC, index))
  );
  expect(Math.max(...errors)).toBeLessThan(1e-4);
}

export function computeStepSizes(values: number[]) {
  return values
    .slice(1)
    .map((value, index) => Math.abs(value - values[index]!));
}
