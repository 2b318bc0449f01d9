import { SAMPLE_RATE } from '../../protocol/audioStream';

export interface AudioSource {
  name: string;
  createBuffer: () => AudioBuffer;
}

/** Returns a sound's sample at `timeSec` after its start. */
type Voice = (timeSec: number) => number;

/** An eighth note at 120 BPM. */
const STEP_FRAME_COUNT = SAMPLE_RATE / 4;
/** Every voice is below -80 dBFS by then. */
const VOICE_FRAME_COUNT = 1.5 * SAMPLE_RATE;

/** MIDI note numbers of Am9 and Fmaj7 arpeggios. Each 0 is a rest, in which the tail is heard. */
// prettier-ignore
const KEYS_PATTERN = [
  57, 64, 67, 71, 72, 0, 76, 0, 71, 0, 0, 0, 0, 0, 0, 0,
  53, 60, 64, 69, 72, 0, 67, 0, 64, 0, 0, 0, 0, 0, 0, 0
];
const DRUM_PATTERN = 'khshkkshk.s.....';

function computeSine(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

function computeNoiseBurst(decaySec: number, timeSec: number): number {
  return (2 * Math.random() - 1) * Math.exp(-timeSec / decaySec);
}

/** A two-operator FM electric piano. */
function createKeysVoice(noteNumber: number): Voice {
  const frequencyHz = 440 * 2 ** ((noteNumber - 69) / 12);
  return (timeSec) => {
    const phase = 2 * Math.PI * frequencyHz * timeSec;
    const modulation = 2.5 * Math.exp(-10 * timeSec) * Math.sin(phase);
    const envelope = Math.min(1, timeSec / 0.003) * Math.exp(-5.5 * timeSec);
    return 0.3 * envelope * Math.sin(phase + modulation);
  };
}

/** Kick, snare and hi-hat, by their letter in `DRUM_PATTERN`. */
const DRUM_VOICES: Record<string, Voice> = {
  k: (timeSec) =>
    0.5 *
    Math.exp(-14 * timeSec) *
    computeSine(50, timeSec + 0.05 * (1 - Math.exp(-40 * timeSec))),
  s: (timeSec) =>
    0.3 * computeNoiseBurst(0.05, timeSec) +
    0.2 * Math.exp(-30 * timeSec) * computeSine(190, timeSec),
  h: (timeSec) => 0.12 * computeNoiseBurst(0.012, timeSec)
};

function createMonoBuffer(samples: Float32Array<ArrayBuffer>): AudioBuffer {
  const buffer = new AudioBuffer({
    length: samples.length,
    sampleRate: SAMPLE_RATE
  });
  buffer.copyToChannel(samples, 0);
  return buffer;
}

/** Starts one voice per step. A voice that outlasts the loop wraps to its start. */
function renderLoop(voicesByStep: (Voice | undefined)[]): AudioBuffer {
  const samples = new Float32Array(voicesByStep.length * STEP_FRAME_COUNT);
  voicesByStep.forEach((voice, stepIndex) => {
    for (let offset = 0; voice && offset < VOICE_FRAME_COUNT; offset++) {
      const index = (stepIndex * STEP_FRAME_COUNT + offset) % samples.length;
      samples[index] = (samples[index] ?? 0) + voice(offset / SAMPLE_RATE);
    }
  });
  return createMonoBuffer(samples);
}

function renderVoice(durationSec: number, voice: Voice): AudioBuffer {
  return createMonoBuffer(
    new Float32Array(durationSec * SAMPLE_RATE).map((_, frameIndex) =>
      voice(frameIndex / SAMPLE_RATE)
    )
  );
}

export const BUILT_IN_SOURCES: readonly [AudioSource, ...AudioSource[]] = [
  {
    name: 'Keys loop',
    createBuffer: () =>
      renderLoop(
        KEYS_PATTERN.map((noteNumber) =>
          noteNumber === 0 ? undefined : createKeysVoice(noteNumber)
        )
      )
  },
  {
    name: 'Drum loop',
    createBuffer: () =>
      renderLoop(Array.from(DRUM_PATTERN, (letter) => DRUM_VOICES[letter]))
  },
  {
    name: 'Impulse every 8 s',
    createBuffer: () => renderVoice(8, (timeSec) => (timeSec === 0 ? 1 : 0))
  },
  {
    name: '220 Hz sine',
    createBuffer: () =>
      renderVoice(1, (timeSec) => 0.2 * computeSine(220, timeSec))
  }
];

/** Rejects if the browser cannot decode `file`. */
export async function decodeAudioFile(file: File): Promise<AudioSource> {
  const context = new OfflineAudioContext({
    length: 1,
    sampleRate: SAMPLE_RATE
  });
  const buffer = await context.decodeAudioData(await file.arrayBuffer());
  return { name: file.name, createBuffer: () => buffer };
}
