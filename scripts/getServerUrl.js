const DEVELOPMENT_SERVER_URL = 'http://127.0.0.1:8000';

/**
 * Returns the server address for a bundle, without a trailing slash.
 *
 * @param {boolean} isRelease
 * @param {string | undefined} configuredUrl
 * @returns {string}
 */
function getServerUrl(isRelease, configuredUrl = process.env.TILTH_SERVER_URL) {
  const url = configuredUrl || DEVELOPMENT_SERVER_URL;
  // Both platforms block cleartext traffic in a release build.
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  if (!URL.canParse(url) || !protocols.includes(new URL(url).protocol)) {
    throw new Error(
      `TILTH_SERVER_URL must be a URL with protocol ${protocols.join(' or ')}, but is ${configuredUrl || 'unset'}`,
    );
  }
  return new URL(url).href.replace(/\/$/, '');
}

module.exports = { getServerUrl };
