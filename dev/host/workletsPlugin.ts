import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_FILE_PATTERNS = [
  /\/packages\/(client|logic)\/src\/.*\.tsx?$/,
  /\/react-native-(reanimated|worklets|gesture-handler|skia)\/.*\.js$/
];
/** A file has worklets only if it has the directive or uses an API that workletizes its callbacks. */
const WORKLET_CODE_PATTERN =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)|useAnimated|useDerivedValue|OnUI/;

/** Runs the Babel plugin that Metro runs for the phone. Reanimated needs its closure data in a browser too. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_FILE_PATTERNS, code: WORKLET_CODE_PATTERN },
      async handler(code, path) {
        const result = await transformAsync(code, {
          filename: path,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: path.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx']
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }]
          ]
        });
        return result?.code;
      }
    }
  };
}
