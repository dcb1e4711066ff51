const FILE_SCHEME = 'file://';

/** Percent-encodes each path segment: iOS cannot parse a URL with a space or an accent. */
export function encodeFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function decodeFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
