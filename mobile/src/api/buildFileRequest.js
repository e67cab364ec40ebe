// A 1 MB photo takes about this long on a 70 kbit/s link.
const UPLOAD_TIMEOUT_MS = 120_000;

/** Returns the axios request that posts `filePart`, from `files.createUploadPart`, and `fields`. */
export function buildFileRequest(url, filePart, fields = {}) {
  const data = new FormData();
  Object.entries(fields).forEach(([name, value]) => data.append(name, value));
  data.append('file', filePart);
  // axios leaves the content type of a FormData to the platform, which adds the boundary.
  return {method: 'post', url, data, timeout: UPLOAD_TIMEOUT_MS};
}
