/** Returns the name under which the device keeps its copy of the file at `mediaPath`. */
export function getMediaFileName(mediaPath) {
  return mediaPath.split('/').at(-1);
}
