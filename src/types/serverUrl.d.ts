/** babel.config.js replaces this identifier when the bundle is built. */
declare const TILTH_SERVER_URL: string;
