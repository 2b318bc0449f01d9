import type { KeyValueStorage } from '@braidlight/client/src/app/services';

import type { HostConnection } from '../HostConnection';

/** The interface is synchronous, so it reads a copy that the host keeps current. */
export async function createRemoteKeyValueStorage(
  connection: HostConnection
): Promise<KeyValueStorage> {
  const values = await connection.callHost((host) => host.getStoredValues());
  connection.subscribe('storeChange', (changedValues) => {
    Object.assign(values, changedValues);
  });
  return {
    getString: (key) => values[key],
    setString(key, value) {
      values[key] = value;
      void connection.callHost((host) => host.setStoredValue(key, value));
    }
  };
}
