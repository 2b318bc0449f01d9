import type { Page } from '@playwright/test';

/** 48 kHz in render quanta of 128 frames. */
const LEVELS_PER_SEC = 375;
/** -60 dBFS. */
const AUDIBLE_LEVEL = 0.001;

interface RecordingOptions {
  durationSec: number;
  triggerLevel?: number;
  action?: () => Promise<unknown>;
}

declare global {
  interface Window {
    recordedLevels: number[];
  }
}

const RECORDER_SOURCE = `
  registerProcessor('level-recorder', class extends AudioWorkletProcessor {
    levels = [];
    process([[samples = [0]]]) {
      this.levels.push(Math.hypot(...samples) / Math.sqrt(samples.length));
      if (this.levels.length === 32) this.port.postMessage(this.levels.splice(0));
      return true;
    }
  });`;

/** Runs in the page. It connects the recorder to the input of every context's destination. */
function installRecorder(recorderSource: string) {
  async function recordNode(node: AudioNode) {
    const module = new Blob([recorderSource], { type: 'text/javascript' });
    await node.context.audioWorklet.addModule(URL.createObjectURL(module));
    const recorder = new AudioWorkletNode(node.context, 'level-recorder', {
      numberOfOutputs: 0
    });
    recorder.port.onmessage = ({ data }: MessageEvent<number[]>) =>
      window.recordedLevels.push(...data);
    node.connect(recorder);
  }

  window.recordedLevels = [];
  window.AudioContext = class extends AudioContext {
    constructor(options?: AudioContextOptions) {
      super(options);
      const destination = new GainNode(this);
      destination.connect(this.destination);
      Object.defineProperty(this, 'destination', { value: destination });
      void recordNode(destination);
    }
  };
}

/** Records the RMS level of every 128 frames that the page sends to its left speaker. */
export class AudioProbe {
  private constructor(private readonly page: Page) {}

  /** Call it before the page loads. */
  static async attachToPage(page: Page) {
    await page.addInitScript(installRecorder, RECORDER_SOURCE);
    return new AudioProbe(page);
  }

  /** Runs `action`, and returns at least `durationSec` of levels, from the first one above `triggerLevel`. */
  async recordLevels({
    durationSec,
    triggerLevel = AUDIBLE_LEVEL,
    action
  }: RecordingOptions) {
    const startIndex = await this.page.evaluate(
      () => window.recordedLevels.length
    );
    await action?.();
    const levels = await this.page.waitForFunction(
      ({ startIndex, triggerLevel, levelCount }) => {
        const levels = window.recordedLevels.slice(startIndex);
        const triggerIndex = levels.findIndex((level) => level > triggerLevel);
        return (
          triggerIndex >= 0 &&
          levels.length >= triggerIndex + levelCount &&
          levels.slice(triggerIndex)
        );
      },
      { startIndex, triggerLevel, levelCount: durationSec * LEVELS_PER_SEC },
      { polling: 100 }
    );
    return (await levels.jsonValue()) as number[];
  }
}

export function computeLevelDb(
  levels: number[],
  startSec: number,
  endSec: number
) {
  const selectedLevels = levels.slice(
    startSec * LEVELS_PER_SEC,
    endSec * LEVELS_PER_SEC
  );
  return (
    20 *
    Math.log10(Math.hypot(...selectedLevels) / Math.sqrt(selectedLevels.length))
  );
}
