const esModulePackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@exodus',
  'exifreader',
  'image-dimensions',
  'kdbush',
  'polylabel',
  'tinyqueue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './tests/support/setup.js'],
  testPathIgnorePatterns: ['/node_modules/', '/tests/browser/', '/tests/conformance/'],
  testTimeout: 120_000,
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    '\\.[cm]js$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!(${esModulePackages.join('|')})/)`],
};
