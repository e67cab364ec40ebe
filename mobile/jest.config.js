const path = require('node:path');

// These packages publish ES modules, JSX or Flow, which Jest cannot run untransformed.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@shopify',
  '@standard-schema',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/{src,test}/**/*.test.{js,jsx}', '<rootDir>/*.test.{js,jsx}'],
  testTimeout: 60_000,
  transform: {
    '^.+\\.(js|jsx|mjs|ts|tsx)$': [
      'babel-jest',
      {configFile: path.join(__dirname, 'babel.config.js')},
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  // Metro loads these two from source; their compiled builds lack the worklet transform.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
};
