const ESM_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'flatbush',
  'flatqueue',
  'robust-predicates',
  'suncalc',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  clearMocks: true,
  // With a cold cache, the first render also transforms React Native's lazily loaded modules.
  testTimeout: 180_000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    '<rootDir>/test/support/setup.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};
