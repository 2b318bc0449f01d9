import { CONTAINER_RULES, findViolations, PLUGIN_RULES } from '../bundleRules';

const CONTAINER_LIBRARY_PATHS = [
  'node_modules/@react-navigation/native/lib/module/index.js',
  'node_modules/@react-native-documents/picker/src/pick.ts',
  'node_modules/@react-native-community/netinfo/src/index.ts',
  'node_modules/react-native-share/src/index.ts'
];

function createBundle(modulePath: string) {
  return { modulePaths: [modulePath], bytecodeBytes: 1 };
}

describe.each([CONTAINER_RULES, PLUGIN_RULES])('$bundleName', (rules) => {
  it.each([
    'dev/preview/main.tsx',
    'packages/client/test/fakeServices.ts',
    'packages/logic/src/__tests__/fixtures.ts',
    'node_modules/react-native-web/dist/index.js'
  ])('rejects the development module %s', (modulePath) => {
    expect(findViolations(createBundle(modulePath), rules)).toEqual([
      `${rules.bundleName} must not contain ${modulePath}`
    ]);
  });
});

describe('the container bundle', () => {
  it.each(CONTAINER_LIBRARY_PATHS)('accepts %s', (modulePath) => {
    expect(findViolations(createBundle(modulePath), CONTAINER_RULES)).toEqual(
      []
    );
  });

  it("rejects the extension's TurboModule", () => {
    const bundle = createBundle('packages/client/src/specs/NativeAudioUnit.ts');

    expect(findViolations(bundle, CONTAINER_RULES)).toHaveLength(1);
  });
});

describe('the plugin bundle', () => {
  it.each(CONTAINER_LIBRARY_PATHS)('rejects %s', (modulePath) => {
    expect(findViolations(createBundle(modulePath), PLUGIN_RULES)).toHaveLength(
      1
    );
  });

  it('accepts 4 MB of bytecode', () => {
    const bundle = { modulePaths: [], bytecodeBytes: 4_000_000 };

    expect(findViolations(bundle, PLUGIN_RULES)).toEqual([]);
  });

  it('rejects more than 4 MB of bytecode', () => {
    const bundle = { modulePaths: [], bytecodeBytes: 4_000_001 };

    expect(findViolations(bundle, PLUGIN_RULES)).toEqual([
      'index.plugin must be at most 4000000 bytes, got 4000001'
    ]);
  });
});
