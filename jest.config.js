const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@bacons',
  '@gorhom',
  '@dr.pogodin',
  '@op-engineering',
  'exifreader',
  'lucide-react-native',
  'standard-navigation',
  'three',
  'uuid',
];

const sharedOptions = {
  // three's CommonJS entry only prints a deprecation warning and re-exports this file.
  moduleNameMapper: { '^three$': '<rootDir>/node_modules/three/build/three.module.js' },
  transform: { '\\.(m?js|jsx|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src/domain,src/data,dev,test}/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/src/data/hooks/'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/setupCanvasKit.js'],
      setupFilesAfterEnv: ['<rootDir>/test/setupApp.js'],
      testMatch: [
        '<rootDir>/src/{components,data/hooks,i18n,navigation,platform,screens,theme}/**/*.test.js',
        '<rootDir>/src/*.test.js',
      ],
    },
  ],
};
