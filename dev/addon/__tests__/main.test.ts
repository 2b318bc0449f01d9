import { spawnSync } from 'node:child_process';

it('reports a missing CMake in one line, with exit status 1', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', require.resolve('../main')],
    { env: { ...process.env, PATH: '' }, encoding: 'utf8' }
  );

  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: 'CMake was not found. Install CMake 3.20 or later.\n'
  });
});
