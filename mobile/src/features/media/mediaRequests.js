import {getMediaFileName} from '../../api/getMediaFileName';

const ABSOLUTE_URL_PATTERN = /^https?:\/\//i;

/**
 * Returns `{uri, headers}` for `path`, a path on our server or an absolute URL.
 * Only a path on our server gets the token, so it never reaches another host.
 */
export function getMediaSource(path) {
  return (_dispatch, _getState, {adapters, session}) => {
    if (ABSOLUTE_URL_PATTERN.test(path)) return {uri: path};
    const uri = `${adapters.environment.apiUrl}${path}`;
    if (!session || !path.startsWith('/')) return {uri};
    return {uri, headers: {Authorization: `Bearer ${session.client.getTokens().accessToken}`}};
  };
}

/**
 * Resolves with the local URI of `path`, which is downloaded unless the device has it. An expired
 * access token is renewed. The options are those of `files.downloadFile`, and `shouldReplace`,
 * which downloads over a damaged copy.
 */
export function loadMediaFile(
  path,
  {area = 'private', fileName = getMediaFileName(path), onProgress, shouldReplace = false} = {},
) {
  return async (dispatch, _getState, services) => {
    const {files} = services.adapters;
    const {session} = services;

    function downloadFile() {
      if (services.session !== session) throw new Error(`The session ended while loading ${path}`);
      const {uri, headers} = dispatch(getMediaSource(path));
      return files.downloadFile({url: uri, headers, area, fileName, onProgress});
    }

    try {
      if (shouldReplace) return await downloadFile();
      return (await files.findDownload({area, fileName})) ?? (await downloadFile());
    } catch (error) {
      if (error.status !== 401 || !session) throw error;
      await session.client.refreshTokens();
      return downloadFile();
    }
  };
}
