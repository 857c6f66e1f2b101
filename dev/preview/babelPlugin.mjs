import { transformAsync } from '@babel/core';
import { transformWithOxc } from 'vite';

/** Libraries that publish uncompiled worklets. */
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@shopify\/react-native-skia)\//;

/** Matches a worklet directive, or a call whose callbacks become worklets without one. */
const WORKLET_SOURCE_PATTERN =
  /['"]worklet['"]|[rR]eanimated|useAnimated|useDerived|Gesture|worklets/;

async function compileWorklets(source, filePath, isLibrary) {
  const { code, map } = await transformAsync(source, {
    filename: filePath,
    babelrc: false,
    configFile: false,
    compact: false,
    sourceMaps: !isLibrary,
    plugins: [
      ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
      ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
    ],
  });
  return { code, map };
}

/**
 * Compiles JSX in `.js` files, and worklets, as Metro does for the phone. Babel is slow, so it sees
 * only the files that can hold a worklet.
 */
export function createBabelPlugin() {
  return {
    name: 'react-native-babel',
    enforce: 'pre',
    transform(source, filePath) {
      const isLibrary = filePath.includes('/node_modules/');
      if (!filePath.endsWith('.js') || (isLibrary && !WORKLET_LIBRARY_PATTERN.test(filePath))) {
        return null;
      }
      if (WORKLET_SOURCE_PATTERN.test(source) || filePath.includes('react-native-reanimated/')) {
        return compileWorklets(source, filePath, isLibrary);
      }
      return isLibrary ? null : transformWithOxc(source, filePath, { lang: 'jsx' });
    },
  };
}
