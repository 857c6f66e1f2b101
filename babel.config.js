module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`; three uses static class blocks.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  // Jest runs CommonJS, where `import()` is not available.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
