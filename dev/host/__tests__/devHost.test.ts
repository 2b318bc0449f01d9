import { PARAMETERS_BY_KEY, serializeMidiMappings } from '@braidlight/logic';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocket } from 'ws';

import {
  AUDIO_SOCKET_PATH,
  createAudioBlock,
  REPLACED_CLOSE_CODE
} from '../../protocol/audioStream';
import {
  createRpc,
  RPC_SOCKET_PATH,
  type HostFunctions,
  type PageFunctions
} from '../../protocol/rpc';
import { openClientSocket } from '../../__tests__/hostClient';
import { setUpTemporaryDirectory } from '../../__tests__/temporaryDirectory';
import { startDevHost } from '../devHost';

const { mix, size } = PARAMETERS_BY_KEY;
const resolvePath = setUpTemporaryDirectory();

async function startServer() {
  const httpServer = createServer();
  const stopDevHost = startDevHost(httpServer, resolvePath());
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (httpServer.address() as AddressInfo).port,
    stop() {
      stopDevHost();
      httpServer.close();
    }
  };
}

describe('the dev host', () => {
  let server: Awaited<ReturnType<typeof startServer>>;

  async function restartServer() {
    server.stop();
    server = await startServer();
  }

  function openSocket(path: string, origin?: string) {
    return openClientSocket(server.port, path, origin);
  }

  async function connectPage(handleStoreChange = jest.fn()) {
    return createRpc<HostFunctions, PageFunctions>(
      await openSocket(RPC_SOCKET_PATH),
      {
        updateViewState: jest.fn(),
        handleStoreChange
      }
    );
  }

  beforeEach(async () => {
    server = await startServer();
  });
  afterEach(() => server.stop());

  describe.each([RPC_SOCKET_PATH, AUDIO_SOCKET_PATH])('%s', (path) => {
    it('refuses a page from another site', async () => {
      await expect(
        openSocket(path, `http://site.example:${server.port}`)
      ).rejects.toThrow('401');
    });

    it('refuses a page from another local port', async () => {
      await expect(
        openSocket(path, `http://127.0.0.1:${server.port + 1}`)
      ).rejects.toThrow('401');
    });

    it('refuses a client with no origin', async () => {
      await expect(openSocket(path, '')).rejects.toThrow('401');
    });

    it('closes the socket after a malformed message', async () => {
      const socket = await openSocket(path);

      socket.send('{');
      await once(socket, 'close');

      expect(socket.readyState).toBe(WebSocket.CLOSED);
    });
  });

  it('returns an audio block unchanged at Mix 0', async () => {
    const page = await connectPage();
    const socket = await openSocket(AUDIO_SOCKET_PATH);
    await page.replaceInstance();
    await page.applyCommand('setParameter', [mix.address, 0]);
    const block = Buffer.from(
      createAudioBlock().map((_, index) => Math.sin(index)).buffer
    );

    socket.send(block);

    expect((await once(socket, 'message'))[0]).toEqual(block);
  });

  it('hands the audio to the page that connected last', async () => {
    const closeEvent = once(await openSocket(AUDIO_SOCKET_PATH), 'close');

    await openSocket(AUDIO_SOCKET_PATH);

    expect((await closeEvent)[0]).toBe(REPLACED_CLOSE_CODE);
  });

  it("passes an error's message to the page", async () => {
    const page = await connectPage();

    await expect(page.reloadState()).rejects.toThrow(
      'No state has been saved.'
    );
  });

  it('tells the other pages about a stored value', async () => {
    const handleStoreChange = jest.fn();
    const otherPage = await connectPage(handleStoreChange);

    await (await connectPage()).setStoredValue('key', 'value');
    // The answer follows every earlier message on the socket.
    await otherPage.getSettings();

    expect(handleStoreChange.mock.calls).toEqual([[{ key: 'value' }]]);
  });

  it('tells the other pages about a shared file', async () => {
    const handleStoreChange = jest.fn();
    const otherPage = await connectPage(handleStoreChange);

    await (await connectPage()).writeTextFile('/shared/a.json', '');
    await otherPage.getSettings();

    expect(handleStoreChange).toHaveBeenCalledTimes(1);
  });

  it('reverts the settings of a page that has closed', async () => {
    const socket = await openSocket(RPC_SOCKET_PATH);
    await createRpc<HostFunctions, object>(socket, {}).setSettings({
      isPlaying: true,
      tempoBpm: null,
      isOffline: true
    });

    socket.close();
    await once(socket, 'close');

    expect(await (await connectPage()).getSettings()).toEqual({
      isPlaying: false,
      tempoBpm: 120,
      isOffline: false
    });
  });

  it('keeps the sound across a restart', async () => {
    await (
      await connectPage()
    ).applyCommand('setParameter', [size.address, 0.25]);

    await restartServer();

    const { snapshot } = await (await connectPage()).subscribeToViewState();
    expect(snapshot?.baseValues[size.address]).toBe(0.25);
  });

  it('applies the stored MIDI mappings before any view opens', async () => {
    const mappings = serializeMidiMappings([
      {
        id: randomUUID(),
        paramKey: 'size',
        channel: 1,
        cc: 21,
        min: 0,
        max: 1,
        controlMode: 'absolute'
      }
    ]);
    await (await connectPage()).setStoredValue('midiMappings', mappings);
    await restartServer();
    const page = await connectPage();

    await page.sendMidi([0xb0, 21, 127]);

    const { snapshot } = await page.subscribeToViewState();
    expect(snapshot?.baseValues[size.address]).toBe(1);
  });

  it('starts with corrupt stored values', async () => {
    writeFileSync(resolvePath('keyValueStorage.json'), '{"settings":');

    await restartServer();

    expect(await (await connectPage()).getStoredValues()).toEqual({});
  });
});
