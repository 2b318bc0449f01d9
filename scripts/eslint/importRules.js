const importPlugin = require('eslint-plugin-import');
const path = require('node:path');

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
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

const RAW_TEXT_MESSAGE =
  'Scaled text vanishes in an extension. Use AppText or AppTextInput.';
const RAW_TEXT = ['react-native', 'react-native-gesture-handler'].map(
  (name) => ({
    name,
    importNames: ['Text', 'TextInput', 'Button'],
    allowTypeImports: true,
    message: RAW_TEXT_MESSAGE
  })
);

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
  { name: '@react-navigation/bottom-tabs' },
  { name: '@react-navigation/native' },
  { name: '@react-navigation/native-stack' }
].map((restriction) => ({ ...restriction, message: EXTENSION_MESSAGE }));

const CONTAINER_ONLY_FILES = [
  `${SOURCE}/app/Container*`,
  `${SOURCE}/navigation/**`,
  `${SOURCE}/screens/{About,Guide,Presets}/**`
];

/** Each `target` must not import `from`. */
const LAYER_ZONES = [
  { target: 'packages', from: ['dev', 'e2e', 'scripts', `${CLIENT}/test`] },
  { target: 'packages/logic', from: CLIENT },
  {
    target: `${SOURCE}/!(services)/**`,
    from: [`${SOURCE}/services`, `${SOURCE}/specs`]
  },
  {
    target: `${SOURCE}/!(app|navigation|screens)/**`,
    from: [`${SOURCE}/{navigation,screens}/**`, `${SOURCE}/app/*Root.tsx`]
  },
  {
    target: `${SOURCE}/!(app|navigation|screens|components)/**`,
    from: `${SOURCE}/components`
  },
  {
    target: [`${SOURCE}/app/PluginRoot.tsx`, `${SOURCE}/screens/Plugin`],
    from: CONTAINER_ONLY_FILES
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
      'import/resolver': {
        // A workspace is a symbolic link in node_modules, and the zones match only its real path.
        node: { extensions: ['.ts', '.tsx', '.js'], preserveSymlinks: false }
      }
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: REPOSITORY_DIRECTORY, zones: LAYER_ZONES }
      ]
    }
  },
  restrictImports(
    ['packages/logic/src/**'],
    [...SERVICE_LIBRARIES, { name: 'react' }, { name: 'react-native' }]
  ),
  restrictImports([`${SOURCE}/**`], [...SERVICE_LIBRARIES, ...RAW_TEXT]),
  restrictImports(
    [`${SOURCE}/**`],
    [...SERVICE_LIBRARIES, ...RAW_TEXT, ...EXTENSION_FAILURES],
    CONTAINER_ONLY_FILES
  ),
  restrictImports(
    [`${SOURCE}/components/AppText{,Input}.tsx`],
    [...SERVICE_LIBRARIES, ...EXTENSION_FAILURES]
  ),
  {
    files: [`${SOURCE}/**`],
    ignores: [...TEST_FILES, ...CONTAINER_ONLY_FILES],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Animated', property: 'Text', message: RAW_TEXT_MESSAGE },
        { object: 'Gesture', property: 'Fling', message: EXTENSION_MESSAGE }
      ]
    }
  }
];
