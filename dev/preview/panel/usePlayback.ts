import { useEffect, useRef, useState } from 'react';

import { openAudioOutput, type AudioOutput } from '../audio/audioOutput';
import type { AudioSource } from '../audio/sources';

interface Playback {
  isPlaying: boolean;
  /** Null until the first Play. */
  output: AudioOutput | null;
  dropoutCount: number;
  togglePlayback: () => void;
}

export function usePlayback(source: AudioSource): Playback {
  const [isPlaying, setPlaying] = useState(false);
  const [output, setOutput] = useState<AudioOutput | null>(null);
  const [dropoutCount, setDropoutCount] = useState(0);
  const isOutputRequested = useRef(false);

  useEffect(
    () => (isPlaying ? output?.playLoop(source.createBuffer()) : undefined),
    [isPlaying, output, source]
  );

  function discardOutput(): void {
    isOutputRequested.current = false;
    setOutput(null);
    setPlaying(false);
  }

  function togglePlayback(): void {
    setPlaying(!isPlaying);
    if (!isOutputRequested.current) {
      isOutputRequested.current = true;
      openAudioOutput({
        onDropout: () => setDropoutCount((count) => count + 1),
        onReplaced: discardOutput
      }).then(setOutput, (error: unknown) => {
        discardOutput();
        reportError(error);
      });
    }
  }

  return { isPlaying, output, dropoutCount, togglePlayback };
}
