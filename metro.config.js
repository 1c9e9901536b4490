const { getDefaultConfig } = require('@react-native/metro-config');
const { getServerUrl } = require('./scripts/getServerUrl');

module.exports = {
  ...getDefaultConfig(__dirname),
  // Babel inlines the server's address, so it must be part of the cache key.
  cacheVersion: getServerUrl(false),
};
