const PATH_PREFIX = '/media/';
const NAME_PATTERN = /^[0-9a-f-]{36}\.[a-z0-9]{3,4}$/;

export function buildMediaPath(name) {
  return `${PATH_PREFIX}${name}`;
}

export function isMediaName(name) {
  return NAME_PATTERN.test(name);
}

/** Returns the file name in `mediaPath`, or null if it is not the path of stored media. */
export function parseMediaName(mediaPath) {
  const name = mediaPath?.startsWith(PATH_PREFIX) ? mediaPath.slice(PATH_PREFIX.length) : '';
  return isMediaName(name) ? name : null;
}
