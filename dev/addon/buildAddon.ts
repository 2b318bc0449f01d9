import { execFile, type ExecFileException } from 'node:child_process';
import { existsSync, readFileSync, realpathSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  ADDON_BUILD_DIRECTORY,
  ADDON_PATH,
  ADDON_SOURCE_DIRECTORY
} from './addonPaths';

/** What CMake prints when it finds no working compiler, or no `make` to run it. */
const MISSING_COMPILER_PATTERN =
  /CMAKE_CXX_COMPILER|CMAKE_MAKE_PROGRAM|CMakeTestCXXCompiler/;

function describeFailure({ code, stderr = '' }: ExecFileException): string {
  if (code === 'ENOENT') {
    return 'CMake was not found. Install CMake 3.20 or later.';
  }
  if (MISSING_COMPILER_PATTERN.test(stderr)) {
    return 'No C++ toolchain was found. Install a C++20 compiler and make.';
  }
  return `The engine failed to build:\n${stderr}`;
}

async function runCmake(cmakeArguments: string[]): Promise<void> {
  try {
    await promisify(execFile)('cmake', cmakeArguments);
  } catch (error) {
    throw new Error(describeFailure(error as ExecFileException));
  }
}

function getPackageDirectory(packageName: string): string {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

/** CMake's cache holds absolute paths, so it is invalid once the checkout has moved. */
function isConfigured(): boolean {
  const cachePath = path.join(ADDON_BUILD_DIRECTORY, 'CMakeCache.txt');
  if (!existsSync(ADDON_PATH) || !existsSync(cachePath)) {
    return false;
  }
  const [, sourceDirectory = ''] =
    /^CMAKE_HOME_DIRECTORY:INTERNAL=(.*)$/m.exec(
      readFileSync(cachePath, 'utf8')
    ) ?? [];
  return (
    existsSync(sourceDirectory) &&
    realpathSync(sourceDirectory) === ADDON_SOURCE_DIRECTORY
  );
}

async function configureBuild(): Promise<void> {
  const includeDirectories = [
    path.join(getPackageDirectory('node-api-headers'), 'include'),
    getPackageDirectory('node-addon-api')
  ];
  // A failed configuration leaves a cache that still names the missing compiler.
  await rm(ADDON_BUILD_DIRECTORY, { force: true, recursive: true });
  await runCmake([
    ...['-S', ADDON_SOURCE_DIRECTORY],
    ...['-B', ADDON_BUILD_DIRECTORY],
    `-DNODE_API_INCLUDE_DIRS=${includeDirectories.join(';')}`
  ]);
}

/**
 * Compiles whatever has changed since the previous build, and prints nothing.
 * @throws an error whose message is complete without its stack.
 */
export async function buildAddon(): Promise<void> {
  if (!isConfigured()) {
    await configureBuild();
  }
  await runCmake([
    ...['--build', ADDON_BUILD_DIRECTORY],
    ...['--parallel', String(availableParallelism())]
  ]);
}
