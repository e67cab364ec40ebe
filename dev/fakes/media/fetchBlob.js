import {DownloadError} from '../../../mobile/src/native/DownloadError.js';

export async function fetchBlob(url, headers) {
  const response = await fetch(url, {headers});
  if (!response.ok) throw new DownloadError(response.status);
  return response.blob();
}
