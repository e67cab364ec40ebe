import {createApi} from '@reduxjs/toolkit/query/react';
import {serializeError} from './ApiError';

/** Runs an axios request `config`, with the session's token unless `isPublic` is set. */
async function runRequest({isPublic = false, ...config}, {extra: {session, publicHttp}}) {
  const http = session && !isPublic ? session.client.http : publicHttp;
  try {
    const {data} = await http.request(config);
    return {data};
  } catch (error) {
    return {error: serializeError(error)};
  }
}

/**
 * The routes that screens call directly, outside the outbox. Each feature injects its endpoints
 * from its own `api.js`.
 */
export const remoteApi = createApi({
  reducerPath: 'remoteApi',
  baseQuery: runRequest,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
