// Relays blocks between the audio thread and the host, so that a busy main thread delays none.
// It receives the audio thread's port, and posts 'connected' and 'replaced'.
import {
  AUDIO_SOCKET_PATH,
  REPLACED_CLOSE_CODE
} from '../../protocol/audioStream';
import { openHostSocket } from '../hostSocket';
import type { BlockMessage } from './messages';

/** Resolves to the close code of `socket`. */
function relayBlocks(port: MessagePort, socket: WebSocket): Promise<number> {
  const pendingBlockIndices: number[] = [];
  port.onmessage = ({ data }: MessageEvent<BlockMessage>) => {
    if (socket.readyState === WebSocket.OPEN) {
      pendingBlockIndices.push(data.blockIndex);
      socket.send(data.block);
    }
  };
  socket.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => {
    const blockIndex = pendingBlockIndices.shift();
    port.postMessage({ blockIndex, block: new Float32Array(data) }, [data]);
  };
  return new Promise((resolve) => {
    socket.onclose = ({ code }) => resolve(code);
  });
}

async function relayUntilReplaced(port: MessagePort): Promise<void> {
  let closeCode: number;
  do {
    const socket = await openHostSocket(AUDIO_SOCKET_PATH);
    postMessage('connected');
    closeCode = await relayBlocks(port, socket);
  } while (closeCode !== REPLACED_CLOSE_CODE);
  postMessage('replaced');
}

addEventListener('message', ({ data: port }: MessageEvent<MessagePort>) => {
  void relayUntilReplaced(port);
});
