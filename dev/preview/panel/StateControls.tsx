import { useState, type ReactElement } from 'react';

import type { HostConnection } from '../HostConnection';

const ACTIONS = [
  { name: 'saveState', label: 'Save state', result: 'State saved.' },
  { name: 'reloadState', label: 'Reload state', result: 'State reloaded.' },
  {
    name: 'replaceInstance',
    label: 'New instance',
    result: 'New instance created.'
  }
] as const;

export function StateControls({
  connection
}: {
  connection: HostConnection;
}): ReactElement {
  const [statusText, setStatusText] = useState('');

  async function runAction({
    name,
    result
  }: (typeof ACTIONS)[number]): Promise<void> {
    try {
      await connection.callHost((host) => host[name]());
      setStatusText(result);
    } catch (error) {
      setStatusText((error as Error).message);
    }
  }

  return (
    <fieldset>
      <legend>Host session</legend>
      <div className='buttons'>
        {ACTIONS.map((action) => (
          <button key={action.name} onClick={() => void runAction(action)}>
            {action.label}
          </button>
        ))}
      </div>
      <p role='status'>{statusText}</p>
    </fieldset>
  );
}
