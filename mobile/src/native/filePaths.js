const DOWNLOAD_AREAS = ['public', 'private'];

export function toFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toFilePath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Replaces separators, reserved characters and leading dots, so the name is one path segment. */
export function sanitizeFileName(fileName) {
  if (!fileName) throw new TypeError(`fileName must be a non-empty string, received "${fileName}"`);
  return fileName.replace(/^\.+|[/\\:*?"<>|%#\p{Cc}]/gu, '_');
}

export function getDownloadDirectory(area) {
  if (!DOWNLOAD_AREAS.includes(area)) {
    throw new RangeError(`area must be one of ${DOWNLOAD_AREAS.join(', ')}, received "${area}"`);
  }
  return `downloads/${area}`;
}

export function getDownloadPath({area, fileName}) {
  return `${getDownloadDirectory(area)}/${sanitizeFileName(fileName)}`;
}
