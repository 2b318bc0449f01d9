import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { Bundle } from './bundleRules';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CLIENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/client');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: CLIENT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit']
  });
}

/** Builds `<bundleName>.js` with the Metro and hermesc options of Xcode's Release configuration. */
export function buildBundle(bundleName: string): Bundle {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const scriptPath = path.join(OUTPUT_DIRECTORY, `${bundleName}.js`);
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${bundleName}.jsbundle`);

  runCommand(process.execPath, [
    path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'),
    'bundle',
    '--platform=ios',
    '--dev=false',
    '--minify=false',
    `--entry-file=${bundleName}.js`,
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    // Moves the debug tables out of the bytecode, as Xcode's SOURCEMAP_FILE setting does.
    '-output-source-map',
    // Hides the warnings about the globals that React Native defines at run time.
    '-w',
    '-out',
    bytecodePath,
    scriptPath
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return {
    modulePaths: sources.map((source) => path.relative(ROOT_DIRECTORY, source)),
    bytecodeBytes: statSync(bytecodePath).size
  };
}
