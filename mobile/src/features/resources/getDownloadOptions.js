import {v5 as createNameUuid} from 'uuid';

const MAX_TITLE_LENGTH = 50;
const URL_HASH_LENGTH = 8;

/**
 * Returns where a PDF resource is kept on the device. A share target sees the file name; its hash
 * of the URL makes a replaced file download again.
 */
export function getDownloadOptions(resource) {
  const title = [...resource.title].slice(0, MAX_TITLE_LENGTH).join('');
  const urlHash = createNameUuid(resource.url, createNameUuid.URL).slice(0, URL_HASH_LENGTH);
  return {area: resource.public ? 'public' : 'private', fileName: `${title} ${urlHash}.pdf`};
}
