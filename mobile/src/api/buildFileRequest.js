// A 1 MB photo takes about this long on a 70 kbit/s link.
const UPLOAD_TIMEOUT_MS = 120_000;

/** Returns the axios request that posts `filePart`, from `files.createUploadPart`, and `fields`. */
export function buildFileRequest(url, filePart, fields = {}) {
  const data = new FormData();
  Object.entries(fields).forEach(([name, value]) => data.append(name, value));
  data.append('file', filePart);
  // Without this header axios labels a React Native FormData as URL-encoded, which Android refuses.
  return {
    method: 'post',
    url,
    data,
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
  };
}
