import {createTextField, isMediaPath, requireValue} from '@sunward/domain';

const PATH_PREFIX = '/media/';

export const uploadPathField = requireValue(
  createTextField(200),
  'Send the path that POST /media returned',
);

export function buildMediaPath(name) {
  return `${PATH_PREFIX}${name}`;
}

export function isMediaName(name) {
  return isMediaPath(buildMediaPath(name));
}

/** Returns the file name in `mediaPath`, or null if it is not the path of stored media. */
export function parseMediaName(mediaPath) {
  return isMediaPath(mediaPath) ? mediaPath.slice(PATH_PREFIX.length) : null;
}
