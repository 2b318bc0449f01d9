import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildAddon } from '../addon/buildAddon';
import {
  exitOnSignals,
  exitWithError,
  resolveArgumentPath
} from '../commandLine';
import { startDevHost } from './devHost';
import { createPreviewServer } from './previewServer';
import { LOOPBACK_ADDRESS } from './socketRoutes';

const DEFAULT_PORT = 5173;
const MAX_PORT = 65_535;

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new Error(`--port must be 0 to ${MAX_PORT}, got "${text}"`);
  }
  return Number(text);
}

async function listenOnPort(httpServer: Server, port: number): Promise<void> {
  try {
    await once(httpServer.listen(port, LOOPBACK_ADDRESS), 'listening');
  } catch (error) {
    throw new Error(
      `${(error as Error).message}. Choose another port: npm run dev -- --port N`
    );
  }
}

/** Releases `port` again, because a page that reconnected during the build would get no answer. */
async function checkPortIsFree(port: number): Promise<void> {
  const httpServer = createServer();
  await listenOnPort(httpServer, port);
  httpServer.close();
}

async function runDevCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: String(DEFAULT_PORT) },
      'data-directory': {
        type: 'string',
        default: path.join(__dirname, '../.data')
      }
    }
  });
  const port = parsePort(values.port);
  await checkPortIsFree(port);

  console.log('Building the engine and the preview…');
  const httpServer = createServer();
  const [{ middlewares }] = await Promise.all([
    createPreviewServer(httpServer),
    buildAddon()
  ]);
  process.on(
    'exit',
    startDevHost(httpServer, resolveArgumentPath(values['data-directory']))
  );
  await listenOnPort(httpServer.on('request', middlewares), port);
  const address = httpServer.address() as AddressInfo;
  console.log(
    `Braidlight is running at http://${LOOPBACK_ADDRESS}:${address.port}/`
  );
}

exitOnSignals();
runDevCommand().catch(exitWithError);
