import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { openClientSocket } from '../../dev/__tests__/hostClient';
import {
  createRpc,
  RPC_SOCKET_PATH,
  type HostFunctions
} from '../../dev/protocol/rpc';

const PORT = Number(process.env.E2E_PORT ?? 5319);
const MAIN_PATH = path.join(__dirname, '../../dev/host/main.ts');

export const DEV_HOST_URL = `http://127.0.0.1:${PORT}`;

/** The process that `npm run dev` starts. */
export class DevHostProcess {
  private child: ChildProcess | undefined;

  constructor(readonly dataDirectory: string) {}

  /** Resolves when the host prints its address. */
  start(): Promise<void> {
    const child = spawn(
      process.execPath,
      [
        '--import=tsx',
        MAIN_PATH,
        `--port=${PORT}`,
        `--data-directory=${this.dataDirectory}`
      ],
      { stdio: ['ignore', 'pipe', 'inherit'] }
    );
    this.child = child;
    return new Promise((resolve, reject) => {
      child.stdout.on('data', (output: Buffer) => {
        if (output.includes(DEV_HOST_URL)) {
          resolve();
        }
      });
      child.on('exit', (exitCode) => {
        this.child = undefined;
        reject(
          new Error(`The dev host exited with status ${String(exitCode)}`)
        );
      });
    });
  }

  /** Returns the running host to the state of a new installation. */
  async reset(): Promise<void> {
    await rm(this.dataDirectory, {
      recursive: true,
      force: true,
      maxRetries: 3
    });
    const socket = await openClientSocket(PORT, RPC_SOCKET_PATH);
    await createRpc<HostFunctions, object>(socket, {}).replaceInstance();
    socket.close();
  }

  async stop(): Promise<void> {
    if (this.child?.kill('SIGINT')) {
      await once(this.child, 'exit');
    }
  }
}
