import { once } from 'node:events';
import { createServer } from 'node:http';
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
  httpServer.on('request', middlewares).listen(port, LOOPBACK_ADDRESS);
  await once(httpServer, 'listening').catch((error: unknown) => {
    throw new Error(
      `${(error as Error).message}. Choose another port: npm run dev -- --port N`
    );
  });
  const address = httpServer.address() as AddressInfo;
  console.log(
    `Braidlight is running at http://${LOOPBACK_ADDRESS}:${address.port}/`
  );
}

exitOnSignals();
runDevCommand().catch(exitWithError);
