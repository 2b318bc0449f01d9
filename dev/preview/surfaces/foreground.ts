import { flushSync } from 'react-dom';

import type { HostConnection } from '../HostConnection';

// The delay grows with the recent writes, so that an import of many files causes one reload.
const DELAY_PER_WRITE_MS = 250;
const MAX_DELAY_MS = 3000;
const RECENT_WRITE_WINDOW_MS = 10_000;

/**
 * On a phone, a surface is in the background while the other one writes to the store, and reads the
 * store when it returns. The preview shows both at once, so it reports that switch around each write.
 */
export function observeForeground(
  connection: HostConnection,
  setForeground: (isForeground: boolean) => void
): void {
  let timeoutId: number | undefined;
  let recentWriteCount = 0;
  connection.subscribe('storeChange', () => {
    recentWriteCount++;
    setTimeout(() => recentWriteCount--, RECENT_WRITE_WINDOW_MS);
    if (timeoutId === undefined) {
      flushSync(() => setForeground(false));
    }
    window.clearTimeout(timeoutId);
    timeoutId = window.setTimeout(
      () => {
        timeoutId = undefined;
        setForeground(true);
      },
      Math.min(MAX_DELAY_MS, DELAY_PER_WRITE_MS * recentWriteCount)
    );
  });
}
