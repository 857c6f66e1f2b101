const FILE_SCHEME = 'file://';

/** Percent-encodes each segment, since a file name can contain spaces, `#`, `?` or `%`. */
export function toFileUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toPlainPath(fileUri) {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
