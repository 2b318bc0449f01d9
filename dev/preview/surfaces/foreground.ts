import { flushSync } from 'react-dom';

import type { HostConnection } from '../HostConnection';

/** Longer than the gap between the writes of one import. */
const RETURN_DELAY_MS = 250;

/**
 * On a phone, a surface is in the background while the other one writes to the store, and reads the
 * store when it returns. The preview shows both at once, so it reports that switch around each write.
 */
export function observeForeground(
  connection: HostConnection,
  setForeground: (isForeground: boolean) => void
): void {
  let timeoutId: number | undefined;
  connection.subscribe('storeChange', () => {
    flushSync(() => setForeground(false));
    window.clearTimeout(timeoutId);
    timeoutId = window.setTimeout(() => setForeground(true), RETURN_DELAY_MS);
  });
}
