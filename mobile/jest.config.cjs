const ESM_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'color',
  'flatbush',
  'flatqueue',
  'robust-predicates',
  'suncalc',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};
