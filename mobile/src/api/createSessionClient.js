import {ApiError} from './ApiError';
import {createHttpClient} from './createHttpClient';

/**
 * Returns the HTTP client of one signed-in session. It sends the access token and shares one
 * refresh between all requests that find it expired. `onRejected(error)` is called only when the
 * server rejects the session; a refresh that gets no answer leaves the user signed in.
 */
export function createSessionClient({apiUrl, tokens: initialTokens, onTokensChange, onRejected}) {
  const abortController = new AbortController();
  const http = createHttpClient(apiUrl, {signal: abortController.signal});
  const refreshHttp = createHttpClient(apiUrl, {signal: abortController.signal});
  let tokens = initialTokens;
  let activeRefresh = null;

  /** Reports the end of the session. The returned error is transient, so no change is failed. */
  function rejectSession(error) {
    onRejected(error);
    return new ApiError();
  }

  async function requestNewTokens() {
    try {
      const {data} = await refreshHttp.post('/auth/refresh', {refreshToken: tokens.refreshToken});
      tokens = {accessToken: data.accessToken, refreshToken: data.refreshToken};
    } catch (error) {
      throw error.isTransient ? error : rejectSession(error);
    }
    await onTokensChange(tokens);
  }

  function refreshTokens() {
    activeRefresh ??= requestNewTokens().finally(() => {
      activeRefresh = null;
    });
    return activeRefresh;
  }

  const getAuthorization = () => `Bearer ${tokens.accessToken}`;

  http.interceptors.request.use(config => {
    config.headers.Authorization = getAuthorization();
    return config;
  });

  http.interceptors.response.use(undefined, async error => {
    if (error.code === 'inactive') throw rejectSession(error);
    if (error.status !== 401) throw error;
    if (error.config.isRetry) throw new ApiError();
    if (error.config.headers.Authorization === getAuthorization()) await refreshTokens();
    return http.request({...error.config, isRetry: true});
  });

  return {
    http,
    refreshTokens,
    getTokens: () => tokens,
    /** Cancels the requests in flight and refuses new ones. */
    close: () => abortController.abort(),
  };
}
