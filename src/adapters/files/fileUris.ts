const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

/** Returns `uri` unchanged if it is already a path. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURI(uri.slice(FILE_SCHEME.length))
    : uri;
}
