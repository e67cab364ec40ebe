// A blob URI stands in for a file URI. The map makes its content readable synchronously.
const blobByUri = new Map();

export const IS_BROWSER = typeof document !== 'undefined';

export function createBlobUri(blob) {
  const uri = URL.createObjectURL(blob);
  blobByUri.set(uri, blob);
  return uri;
}

export function revokeBlobUri(uri) {
  URL.revokeObjectURL(uri);
  blobByUri.delete(uri);
}

export function getBlob(uri) {
  if (!blobByUri.has(uri)) throw new Error(`No file exists at uri "${uri}"`);
  return blobByUri.get(uri);
}
