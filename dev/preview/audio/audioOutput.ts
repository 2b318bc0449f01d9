import { CHANNEL_COUNT, SAMPLE_RATE } from '../../protocol/audioStream';
import { PROCESSOR_NAME } from './messages';
import workletUrl from './remoteEffect.worklet?worker&url';

/** 171 ms, so that a meter polled at 10 Hz misses no peak. */
const METER_FRAME_COUNT = 8192;

export interface AudioOutput {
  /** Loops `buffer` through the effect. Returns the function that stops it; the tail keeps ringing. */
  playLoop: (buffer: AudioBuffer) => () => void;
  measurePeak: () => number;
}

interface AudioOutputListeners {
  onDropout: () => void;
  /** Another page has taken over the host's audio, and this output is closed. */
  onReplaced: () => void;
}

/** Call it from a user gesture, which a browser requires before it plays sound. */
export async function openAudioOutput({
  onDropout,
  onReplaced
}: AudioOutputListeners): Promise<AudioOutput> {
  const context = new AudioContext({
    sampleRate: SAMPLE_RATE,
    latencyHint: 'playback'
  });
  await context.audioWorklet.addModule(workletUrl);
  const effect = new AudioWorkletNode(context, PROCESSOR_NAME, {
    channelCount: CHANNEL_COUNT,
    channelCountMode: 'explicit',
    outputChannelCount: [CHANNEL_COUNT]
  });
  effect.port.onmessage = onDropout;
  const analyser = new AnalyserNode(context, { fftSize: METER_FRAME_COUNT });
  effect.connect(analyser).connect(context.destination);

  const worker = new Worker(
    new URL('./audioSocket.worker.ts', import.meta.url),
    { type: 'module' }
  );
  const { port1, port2 } = new MessageChannel();
  effect.port.postMessage(port1, [port1]);
  worker.postMessage(port2, [port2]);
  await new Promise<void>((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<'connected' | 'replaced'>) => {
      if (data === 'connected') {
        resolve();
      } else {
        worker.terminate();
        void context.close();
        onReplaced();
      }
    };
  });

  return {
    playLoop(buffer) {
      const source = new AudioBufferSourceNode(context, { buffer, loop: true });
      source.connect(effect);
      source.start();
      return () => source.stop();
    },
    measurePeak() {
      const samples = new Float32Array(METER_FRAME_COUNT);
      analyser.getFloatTimeDomainData(samples);
      return Math.max(...samples.map(Math.abs));
    }
  };
}
