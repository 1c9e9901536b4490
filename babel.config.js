const { getServerUrl } = require('./scripts/getServerUrl');

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-define',
      { TILTH_SERVER_URL: getServerUrl(api.env('production')) },
    ],
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
});
