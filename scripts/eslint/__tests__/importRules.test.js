const { Linter } = require('eslint');
const path = require('node:path');

const importRules = require('../importRules');

const REPOSITORY_DIRECTORY = path.join(__dirname, '../../..');
const LOGIC_FILE = '../../logic/src/a.ts';

const linter = new Linter({ cwd: REPOSITORY_DIRECTORY });
const config = [{ files: ['**/*.{ts,tsx}'] }, ...importRules];

/** `filePath` is relative to packages/client/src. */
function findViolatedRules(filePath, code) {
  const filename = path.join(
    REPOSITORY_DIRECTORY,
    'packages/client/src',
    filePath
  );
  return linter.verify(code, config, { filename }).map(({ ruleId }) => ruleId);
}

describe('layers', () => {
  it.each([
    [LOGIC_FILE, '../../client/src/i18n'],
    [LOGIC_FILE, '@braidlight/client/src/i18n'],
    ['components/a.ts', '../screens/Plugin/PluginScreen'],
    ['components/a.ts', '../navigation/routes'],
    ['components/a.ts', '../app/PluginRoot'],
    ['audio/a.ts', '../components/Sheet'],
    ['data/a.ts', '../components/Sheet'],
    ['state/a.ts', '../components/Sheet'],
    ['app/a.ts', '../services/fileSystem'],
    ['app/a.ts', '@braidlight/client/src/services/fileSystem'],
    ['audio/a.ts', '../specs/NativeAudioUnit'],
    ['screens/Plugin/a.ts', '../../navigation/routes'],
    ['screens/Plugin/a.ts', '../Presets/PresetsScreen'],
    ['../index.js', '../../dev/commandLine'],
    ['services/a.ts', '../../../../dev/commandLine'],
    ['data/a.ts', '@braidlight/dev/commandLine'],
    ['data/a.ts', '../../../../scripts/generate/main'],
    ['data/a.ts', '../../test/MemoryFileSystem']
  ])('%s must not import %s', (filePath, source) => {
    expect(findViolatedRules(filePath, `import '${source}';`)).toEqual([
      'import/no-restricted-paths'
    ]);
  });

  it.each([
    ['../index.js', './src/services/fileSystem'],
    ['services/a.ts', '../specs/NativeAudioUnit'],
    ['services/a.ts', 'react-native-mmkv'],
    ['screens/Plugin/a.ts', '../../components/Sheet'],
    ['screens/About/a.ts', '@react-navigation/native'],
    ['components/a.ts', '../audio/AudioUnit'],
    ['data/a.ts', '../app/services'],
    ['data/a.ts', '@braidlight/logic']
  ])('%s may import %s', (filePath, source) => {
    expect(findViolatedRules(filePath, `import '${source}';`)).toEqual([]);
  });
});

describe('libraries', () => {
  it.each([
    [LOGIC_FILE, 'useState', 'react'],
    [LOGIC_FILE, 'createMMKV', 'react-native-mmkv'],
    ['data/a.ts', 'createMMKV', 'react-native-mmkv'],
    ['screens/About/a.ts', 'getVersion', 'react-native-device-info'],
    ['screens/About/a.ts', 'Text', 'react-native'],
    ['screens/Plugin/a.ts', 'TextInput', 'react-native'],
    ['screens/Plugin/a.ts', 'TextInput', 'react-native-gesture-handler'],
    ['screens/Plugin/a.ts', 'Alert', 'react-native'],
    ['screens/Plugin/a.ts', 'useFlingGesture', 'react-native-gesture-handler'],
    ['app/PluginRoot.tsx', 'AppState', 'react-native'],
    ['components/a.ts', 'Modal', 'react-native'],
    ['components/a.ts', 'useReducedMotion', 'react-native-reanimated'],
    ['components/a.ts', 'SafeAreaView', 'react-native-safe-area-context'],
    ['components/a.ts', 'BottomTabBar', '@react-navigation/bottom-tabs'],
    ['components/AppText.tsx', 'useWindowDimensions', 'react-native']
  ])('%s must not import %s from %s', (filePath, name, source) => {
    expect(
      findViolatedRules(filePath, `import { ${name} } from '${source}';`)
    ).toEqual(['no-restricted-imports']);
  });

  it.each([
    ['components/AppText.tsx', 'Text'],
    ['app/ContainerRoot.tsx', 'AppState']
  ])('%s may import %s from react-native', (filePath, name) => {
    expect(
      findViolatedRules(filePath, `import { ${name} } from 'react-native';`)
    ).toEqual([]);
  });

  it.each(['Animated.Text', 'Gesture.Fling'])(
    'the plugin view must not use %s',
    (expression) => {
      expect(findViolatedRules('screens/Plugin/a.ts', expression)).toEqual([
        'no-restricted-properties'
      ]);
    }
  );
});
