import axios from 'axios';
import {ApiError} from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Returns an axios instance for our server that sends no token and rejects with ApiError. */
export function createHttpClient(apiUrl, config) {
  // An absolute `url` is appended to `baseURL`, so a token can never reach another host.
  const client = axios.create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    ...config,
  });
  client.interceptors.response.use(undefined, error => {
    throw Object.assign(new ApiError(error.response), {config: error.config});
  });
  return client;
}
