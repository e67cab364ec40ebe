import {v5 as createNameUuid} from 'uuid';

const MAX_TITLE_LENGTH = 50;
const URL_HASH_LENGTH = 8;

function truncateTitle(title) {
  return [...title].slice(0, MAX_TITLE_LENGTH).join('');
}

/** Returns where a PDF resource is stored. The hash of its URL makes a replaced file download again. */
export function getDownloadOptions(resource) {
  const urlHash = createNameUuid(resource.url, createNameUuid.URL).slice(0, URL_HASH_LENGTH);
  const fileName = `${truncateTitle(resource.title)} ${urlHash}.pdf`;
  return {area: resource.public ? 'public' : 'private', fileName};
}

/** Returns the name under which a share target receives a PDF resource. */
export function getSharedFileName(resource) {
  return `${truncateTitle(resource.title).trimEnd()}.pdf`;
}
