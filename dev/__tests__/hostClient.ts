import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Connects to a dev host as one of its own pages does, unless `origin` is given. */
export async function openClientSocket(
  port: number,
  path: string,
  origin = `http://127.0.0.1:${port}`
) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}${path}`, { origin });
  await once(socket, 'open');
  return socket;
}
