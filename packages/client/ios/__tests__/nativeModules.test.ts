import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { codegenConfig } from '../../package.json';
import {
  CONTAINER_TARGET,
  EXTENSION_TARGET,
  IOS_DIRECTORY,
  listFilePaths,
  listMatches,
  readTargetSources,
  readText
} from './xcodeProject';

/** The compiler checks this one: see cpp/bridge/CMakeLists.txt. */
const CPP_MODULE_NAME = 'NativeAudioUnit';

const OBJECTIVE_C_MODULES = [
  { moduleName: 'NativeFileStorage', targetName: CONTAINER_TARGET },
  { moduleName: 'NativeFileStorage', targetName: EXTENSION_TARGET },
  { moduleName: 'NativeIncomingFiles', targetName: CONTAINER_TARGET },
  { moduleName: 'NativeShareSheet', targetName: EXTENSION_TARGET },
  { moduleName: 'NativeUuid', targetName: CONTAINER_TARGET },
  { moduleName: 'NativeUuid', targetName: EXTENSION_TARGET }
];

const HEADER_PATH = `${codegenConfig.name}/${codegenConfig.name}.h`;

/** Runs React Native's codegen on src/specs, and returns the Objective-C header. */
function generateHeader() {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), 'braidlight-codegen-')
  );
  const schemaPath = path.join(outputDirectory, 'schema.json');
  execFileSync(process.execPath, [
    require.resolve('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js'),
    schemaPath,
    path.join(IOS_DIRECTORY, '..', codegenConfig.jsSrcsDir)
  ]);
  execFileSync(process.execPath, [
    require.resolve('react-native/scripts/generate-specs-cli.js'),
    '--platform=ios',
    `--libraryType=${codegenConfig.type}`,
    `--libraryName=${codegenConfig.name}`,
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`
  ]);
  const header = readFileSync(path.join(outputDirectory, HEADER_PATH), 'utf8');
  rmSync(outputDirectory, { recursive: true });
  return header;
}

/** Returns the instance method signatures in `code`, without whitespace. */
function listSignatures(code: string) {
  return code
    .match(/^- \([^;{]+/gm)!
    .map((signature) => signature.replace(/\s/g, ''));
}

const generatedHeader = generateHeader();

it('has a native module for every spec', () => {
  const specNames = listFilePaths(['../src/specs'], /\.ts$/).map((specPath) =>
    path.basename(specPath, '.ts')
  );
  const moduleNames = OBJECTIVE_C_MODULES.map(({ moduleName }) => moduleName);

  expect(new Set(specNames)).toEqual(
    new Set([CPP_MODULE_NAME, ...moduleNames])
  );
});

describe.each(OBJECTIVE_C_MODULES)(
  '$moduleName in $targetName',
  ({ moduleName, targetName }) => {
    const source = readTargetSources(targetName).find((text) =>
      text.includes(`RCT_EXPORT_MODULE(${moduleName})`)
    );

    it('imports the generated header', () => {
      expect(source).toContain(`#import <${HEADER_PATH}>`);
    });

    it('creates the generated JSI binding', () => {
      expect(source).toContain(
        `facebook::react::${moduleName}SpecJSI>(params)`
      );
    });

    it('implements every method with the generated signature', () => {
      const [protocol] = new RegExp(`@protocol ${moduleName}Spec [^@]+`).exec(
        generatedHeader
      )!;

      expect(listSignatures(source!)).toEqual(
        expect.arrayContaining(listSignatures(protocol))
      );
    });
  }
);

it('reads the MIDI mappings from the MMKV instance that JavaScript writes', () => {
  const [, storageId] = /createMMKV\(\{ id: '(\w+)'/.exec(
    readText('../src/services/keyValueStorage.ts')
  )!;

  expect(readText('BraidlightAudioUnit/BRLMidiMappingLoader.mm')).toContain(
    `kStorageId = "${storageId!}"`
  );
});

it('opens MMKV in multi-process mode, because the app and each host write to it', () => {
  expect(readText('../src/services/keyValueStorage.ts')).toContain(
    "mode: 'multi-process'"
  );
  expect(readText('BraidlightAudioUnit/BRLMidiMappingLoader.mm')).toContain(
    'mode = mmkv::MMKV_MULTI_PROCESS'
  );
});

it('passes the root props that the plugin entry reads', () => {
  const [entryProps] = listMatches(
    readText('../index.plugin.js'),
    /function PluginEntry\(\{ (.+) \}\)/g
  );

  expect(
    listMatches(
      readText('BraidlightAudioUnit/BRLAudioUnitViewController.mm'),
      /@"(\w+)" :/g
    )
  ).toEqual(entryProps!.split(', '));
});
