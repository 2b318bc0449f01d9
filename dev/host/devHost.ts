import type { Server } from 'node:http';

import { AUDIO_SOCKET_PATH } from '../protocol/audioStream';
import { RPC_SOCKET_PATH } from '../protocol/rpc';
import { AudioDriver } from './AudioDriver';
import { DataDirectory } from './DataDirectory';
import { RpcServer } from './RpcServer';
import { Session } from './Session';
import { routeSockets } from './socketRoutes';

/** One 60 Hz video frame. */
const VIEW_UPDATE_INTERVAL_MS = 16;
const AUTOSAVE_INTERVAL_MS = 250;

/** Runs one instance of the effect behind the WebSockets of `httpServer`. Returns the function that stops it. */
export function startDevHost(
  httpServer: Server,
  dataDirectory: string
): () => void {
  const session = new Session(new DataDirectory(dataDirectory));
  const audioDriver = new AudioDriver(session.track);
  const rpcServer = new RpcServer(session);
  const closeSockets = routeSockets(
    httpServer,
    new Map([
      [AUDIO_SOCKET_PATH, (socket) => audioDriver.attachSocket(socket)],
      [RPC_SOCKET_PATH, (socket) => rpcServer.attachSocket(socket)]
    ])
  );
  const viewTimer = setInterval(() => {
    audioDriver.renderElapsedSilence();
    rpcServer.publishViewState();
  }, VIEW_UPDATE_INTERVAL_MS);
  const autosaveTimer = setInterval(
    () => session.autosaveState(),
    AUTOSAVE_INTERVAL_MS
  );

  return () => {
    clearInterval(viewTimer);
    clearInterval(autosaveTimer);
    closeSockets();
    session.autosaveState();
  };
}
