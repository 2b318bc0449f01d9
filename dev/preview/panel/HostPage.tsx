import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement
} from 'react';

import { DEFAULT_HOST_SETTINGS } from '../../protocol/rpc';
import { BUILT_IN_SOURCES } from '../audio/sources';
import type { HostConnection } from '../HostConnection';
import { CheckboxField } from './CheckboxField';
import { LevelMeter } from './LevelMeter';
import { MidiControls } from './MidiControls';
import { SelectField } from './SelectField';
import { SourceControls } from './SourceControls';
import { StateControls } from './StateControls';
import { usePlayback } from './usePlayback';

const PANE_NAMES = ['Effect', 'App', 'Host'];
const TEMPOS_BPM = [null, 60, 75, 90, 100, 110, 120, 128, 140, 160, 174, 240];
/** Null fills the pane, which has the size of a phone. */
const VIEW_SIZES = [
  null,
  { width: 320, height: 240 },
  { width: 667, height: 170 },
  { width: 390, height: 600 },
  { width: 1024, height: 335 },
  { width: 1366, height: 900 }
];

export function HostPage({
  connection
}: {
  connection: HostConnection;
}): ReactElement {
  const [paneName, setPaneName] = useState('Effect');
  const [source, setSource] = useState(BUILT_IN_SOURCES[0]);
  const [tempoBpm, setTempoBpm] = useState(DEFAULT_HOST_SETTINGS.tempoBpm);
  const [isOffline, setOffline] = useState(false);
  const [isViewOpen, setViewOpen] = useState(true);
  const [viewSize, setViewSize] = useState<(typeof VIEW_SIZES)[number]>(null);
  const { isPlaying, output, dropoutCount, togglePlayback } =
    usePlayback(source);
  const isConnected = useSyncExternalStore(
    (listener) => connection.subscribe('connectionChange', listener),
    () => connection.isConnected
  );

  useEffect(() => {
    if (isConnected) {
      void connection.callHost((host) =>
        host.setSettings({ isPlaying, tempoBpm, isOffline })
      );
    }
  }, [connection, isConnected, isPlaying, tempoBpm, isOffline]);

  return (
    <>
      <header>
        <h1>Braidlight dev host</h1>
        <button
          className='play'
          disabled={!isConnected}
          onClick={togglePlayback}>
          {isPlaying ? 'Stop' : 'Play'}
        </button>
        {isConnected ? (
          <LevelMeter output={output} />
        ) : (
          <p role='alert'>Connecting…</p>
        )}
        <nav>
          {PANE_NAMES.map((name) => (
            <button
              key={name}
              aria-pressed={name === paneName}
              onClick={() => setPaneName(name)}>
              {name}
            </button>
          ))}
        </nav>
      </header>
      <main>
        <section
          className='surface'
          data-selected={paneName === 'Effect'}
          style={viewSize ?? undefined}>
          {isViewOpen ? (
            <iframe title='Effect' src='/plugin' />
          ) : (
            <button onClick={() => setViewOpen(true)}>Open the view</button>
          )}
        </section>
        <section className='surface' data-selected={paneName === 'App'}>
          <iframe title='App' src='/app' />
        </section>
        <section className='controls' data-selected={paneName === 'Host'}>
          <fieldset>
            <legend>Track</legend>
            <SourceControls source={source} onChange={setSource} />
            <SelectField
              label='Tempo'
              options={TEMPOS_BPM}
              value={tempoBpm}
              formatOption={(bpm) => (bpm === null ? 'None' : `${bpm} BPM`)}
              onChange={setTempoBpm}
            />
            <p>Dropouts: {dropoutCount}</p>
          </fieldset>
          <MidiControls connection={connection} />
          <fieldset>
            <legend>Device</legend>
            <SelectField
              label='View size'
              options={VIEW_SIZES}
              value={viewSize}
              formatOption={(size) =>
                size ? `${size.width} × ${size.height}` : 'Phone'
              }
              onChange={setViewSize}
            />
            <CheckboxField
              label='View open'
              isChecked={isViewOpen}
              onChange={setViewOpen}
            />
            <CheckboxField
              label='Offline'
              isChecked={isOffline}
              onChange={setOffline}
            />
          </fieldset>
          <StateControls connection={connection} />
        </section>
      </main>
    </>
  );
}
