import { useEffect, useState, type ReactElement } from 'react';

import type { AudioOutput } from '../audio/audioOutput';

const MIN_LEVEL_DB = -72;
const UPDATE_INTERVAL_MS = 100;

export function LevelMeter({
  output
}: {
  output: AudioOutput | null;
}): ReactElement {
  const [levelDb, setLevelDb] = useState(MIN_LEVEL_DB);

  useEffect(() => {
    const intervalId = setInterval(() => {
      const peakDb = 20 * Math.log10(output?.measurePeak() ?? 0);
      setLevelDb(Math.max(MIN_LEVEL_DB, Math.round(peakDb)));
    }, UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [output]);

  return (
    <div className='level'>
      <meter
        aria-label='Output level'
        min={MIN_LEVEL_DB}
        max={0}
        value={levelDb}
      />
      <span>{levelDb > MIN_LEVEL_DB ? `${levelDb} dB` : 'Silent'}</span>
    </div>
  );
}
