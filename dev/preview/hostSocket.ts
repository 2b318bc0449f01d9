import { waitForDelay } from './waitForDelay';

const RETRY_DELAY_MS = 500;

/** Opens a WebSocket to the dev host, retrying until the host answers. */
export async function openHostSocket(path: string): Promise<WebSocket> {
  for (;;) {
    const socket = new WebSocket(`ws://${location.host}${path}`);
    socket.binaryType = 'arraybuffer';
    await new Promise((resolve) => {
      socket.addEventListener('open', resolve);
      socket.addEventListener('close', resolve);
    });
    if (socket.readyState === WebSocket.OPEN) {
      return socket;
    }
    await waitForDelay(RETRY_DELAY_MS);
  }
}
