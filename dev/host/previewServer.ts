import type { Server } from 'node:http';
import path from 'node:path';
import type { ViteDevServer } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
/** `.web.*` comes first for the libraries' own files. The project has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
/** Every module of the pages is statically imported from one of these. */
const ENTRY_PATHS = [
  'dev/preview/panel/main.tsx',
  'dev/preview/surfaces/appMain.tsx',
  'dev/preview/surfaces/pluginMain.tsx',
  'packages/client/src/app/PluginRoot.tsx'
];

function resolveInRepository(relativePath: string): string {
  return path.join(REPOSITORY_DIRECTORY, relativePath);
}

/** Creates the Vite middleware that serves `/`, `/plugin` and `/app`. Its live reload shares `httpServer`. */
export async function createPreviewServer(
  httpServer: Server
): Promise<ViteDevServer> {
  // Vite is an ES module, and tsx runs this file as CommonJS.
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: false,
    appType: 'mpa',
    logLevel: 'warn',
    root: resolveInRepository('dev/preview'),
    cacheDir: resolveInRepository('node_modules/.vite'),
    publicDir: path.dirname(
      require.resolve('canvaskit-wasm/bin/full/canvaskit.js')
    ),
    define: { global: 'globalThis', __DEV__: 'true' },
    plugins: [createWorkletsPlugin()],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' }
      }
    },
    server: {
      middlewareMode: true,
      ws: { server: httpServer },
      cors: false,
      fs: {
        allow: ['dev/preview', 'dev/protocol', 'node_modules', 'packages'].map(
          resolveInRepository
        )
      }
    }
  });
  // Transforms block the event loop, which also renders the audio, so they finish before a page can play.
  await Promise.all(
    ENTRY_PATHS.map((entryPath) =>
      server.warmupRequest(`/@fs${resolveInRepository(entryPath)}`)
    )
  );
  await server.waitForRequestsIdle();
  return server;
}
