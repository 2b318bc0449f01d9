import type { IncomingMessage, Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Compares with fixed names and not with the Host header, which DNS rebinding controls. */
function hasOwnOrigin({ headers, socket }: IncomingMessage): boolean {
  return [LOOPBACK_ADDRESS, 'localhost'].some(
    (hostname) =>
      headers.origin === `http://${hostname}:${String(socket.localPort)}`
  );
}

/** Accepts WebSockets from the server's own pages only. Returns the function that closes them all. */
export function routeSockets(
  httpServer: Server,
  handlersByPath: Map<string | undefined, (socket: WebSocket) => void>
): () => void {
  const socketServer = new WebSocketServer({
    noServer: true,
    verifyClient: ({ req }: { req: IncomingMessage }) => hasOwnOrigin(req)
  });
  httpServer.on('upgrade', (request, stream, head) => {
    const handleSocket = handlersByPath.get(request.url);
    // Vite handles the upgrade of its own socket.
    if (!handleSocket) {
      return;
    }
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', () => socket.terminate());
      handleSocket(socket);
    });
  });
  return () => socketServer.clients.forEach((socket) => socket.terminate());
}
