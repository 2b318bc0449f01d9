import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

it('reports a port in use in one line, before it builds anything', async () => {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import=tsx', require.resolve('../main'), `--port=${port}`],
    { encoding: 'utf8' }
  );
  server.close();

  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toMatch(/^.*already in use.*--port N\n$/);
});
