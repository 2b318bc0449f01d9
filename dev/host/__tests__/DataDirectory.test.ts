import { symlinkSync } from 'node:fs';

import { setUpTemporaryDirectory } from '../../__tests__/temporaryDirectory';
import { DataDirectory } from '../DataDirectory';

const resolvePath = setUpTemporaryDirectory();
let dataDirectory: DataDirectory;

beforeEach(() => {
  dataDirectory = new DataDirectory(resolvePath('data'));
});

it('creates the parent directories of a file', async () => {
  await dataDirectory.writeTextFile('/shared/Presets/a.json', 'text');

  expect(await dataDirectory.readTextFile('/shared/Presets/a.json')).toBe(
    'text'
  );
});

it('lists a missing directory as empty', async () => {
  expect(await dataDirectory.listFiles('/shared')).toEqual([]);
});

it.each([
  'listFiles',
  'getFileSizeBytes',
  'readTextFile',
  'writeTextFile',
  'deleteFile'
] as const)(
  'rejects a path above the data directory in %s',
  async (methodName) => {
    await expect(
      dataDirectory[methodName]('/shared/../../a', '')
    ).rejects.toThrow('outside the data directory');
  }
);

it("rejects a sibling whose name starts with the data directory's", async () => {
  await expect(dataDirectory.writeTextFile('/../data-2/a', '')).rejects.toThrow(
    'outside the data directory'
  );
});

it('rejects a path through a symbolic link that leaves the data directory', async () => {
  symlinkSync(resolvePath(), resolvePath('data/link'));

  await expect(dataDirectory.writeTextFile('/link/new/a', '')).rejects.toThrow(
    'outside the data directory'
  );
});
