const { parseApiUrl, readApiUrl } = require('./buildSettings.cjs');

module.exports = api => {
  // react-native-dotenv inlines this value into imports from `@env`.
  process.env.API_URL = parseApiUrl(readApiUrl(), { isRelease: api.env('production') });
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module:react-native-dotenv', { allowlist: ['API_URL'], quiet: true }],
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
