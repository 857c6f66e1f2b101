import { transformAsync } from '@babel/core';

/** Libraries that publish JSX or uncompiled worklets. */
const SOURCE_LIBRARY_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@shopify\/react-native-skia)\//;

function needsBabel(filePath) {
  const isLibrary = filePath.includes('/node_modules/');
  return filePath.endsWith('.js') && (!isLibrary || SOURCE_LIBRARY_PATTERN.test(filePath));
}

/** Compiles JSX in `.js` files, and worklets, as Metro does for the phone. */
export function createBabelPlugin() {
  return {
    name: 'react-native-babel',
    enforce: 'pre',
    async transform(source, filePath) {
      if (!needsBabel(filePath)) {
        return null;
      }
      const { code, map } = await transformAsync(source, {
        filename: filePath,
        babelrc: false,
        configFile: false,
        compact: false,
        sourceMaps: !filePath.includes('/node_modules/'),
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code, map };
    },
  };
}
