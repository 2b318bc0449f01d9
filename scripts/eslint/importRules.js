const importPlugin = require('eslint-plugin-import');

const CLIENT = 'packages/client';
const SOURCE = `${CLIENT}/src`;
const TEST_FILES = ['**/__tests__/**'];

const SERVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-device-info',
  'react-native-mmkv',
  'react-native-share'
].map((name) => ({
  name,
  message: 'Only src/services imports a native service library.'
}));

const RAW_TEXT = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Button'],
  allowTypeImports: true,
  message: 'Scaled text vanishes in an extension. Use AppText or AppTextInput.'
};

const EXTENSION_MESSAGE = 'This fails in an app extension. See docs/ios.md.';
const EXTENSION_FAILURES = [
  {
    name: 'react-native',
    importNames: [
      'ActionSheetIOS',
      'Alert',
      'AppState',
      'Dimensions',
      'Keyboard',
      'KeyboardAvoidingView',
      'Linking',
      'Modal',
      'Share',
      'StatusBar',
      'useWindowDimensions'
    ]
  },
  {
    name: 'react-native-reanimated',
    importNames: [
      'useAnimatedKeyboard',
      'useAnimatedSensor',
      'useReducedMotion'
    ]
  },
  {
    name: 'react-native-gesture-handler',
    importNames: ['useFlingGesture', 'FlingGestureHandler']
  },
  { name: 'react-native-safe-area-context' },
  { name: 'react-native-screens' },
  { name: '@react-navigation/native' }
].map((restriction) => ({ ...restriction, message: EXTENSION_MESSAGE }));

const CONTAINER_ONLY_FILES = [
  `${SOURCE}/app/Container*`,
  `${SOURCE}/navigation/**`,
  `${SOURCE}/screens/{About,Guide,Presets}/**`
];

/** Each `target` must not import `from`. */
const LAYER_ZONES = [
  { target: 'packages/logic', from: [CLIENT, 'dev'] },
  { target: CLIENT, from: ['dev', `${CLIENT}/test`] },
  {
    target: `${SOURCE}/!(services)/**`,
    from: [`${SOURCE}/services`, `${SOURCE}/specs`]
  },
  {
    target: `${SOURCE}/!(app|navigation|screens)/**`,
    from: [`${SOURCE}/screens`, `${SOURCE}/navigation`]
  },
  {
    target: `${SOURCE}/!(app|navigation|screens|components)/**`,
    from: `${SOURCE}/components`
  }
];

/**
 * @param {string[]} files
 * @param {object[]} paths
 * @param {string[]} ignores
 * @returns {import('eslint').Linter.Config}
 */
function restrictImports(files, paths, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, `${SOURCE}/services/**`, ...ignores],
    rules: { 'no-restricted-imports': ['error', { paths }] }
  };
}

// A later entry replaces an earlier entry's restricted paths for the files that both match.
module.exports = [
  {
    files: ['packages/logic/src/**', `${SOURCE}/**`, `${CLIENT}/index*.js`],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } }
    },
    rules: { 'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }] }
  },
  restrictImports(
    ['packages/logic/src/**'],
    [{ name: 'react' }, { name: 'react-native' }]
  ),
  restrictImports([`${SOURCE}/**`], [...SERVICE_LIBRARIES, RAW_TEXT]),
  restrictImports(
    [`${SOURCE}/**`],
    [...SERVICE_LIBRARIES, RAW_TEXT, ...EXTENSION_FAILURES],
    CONTAINER_ONLY_FILES
  ),
  restrictImports(
    [`${SOURCE}/components/AppText{,Input}.tsx`],
    [...SERVICE_LIBRARIES, ...EXTENSION_FAILURES]
  )
];
