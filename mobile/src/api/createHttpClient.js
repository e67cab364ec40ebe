import axios from 'axios';
import {ApiError} from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** A captive portal or a proxy's maintenance page answers 200, though our server saw no request. */
function requireJsonBody(response) {
  if (response.status !== 204 && typeof response.data !== 'object') throw new ApiError();
  return response;
}

/** Returns an axios instance for our server that sends no token and rejects with ApiError. */
export function createHttpClient(apiUrl, config) {
  // An absolute `url` is appended to `baseURL`, so a token can never reach another host.
  const client = axios.create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    ...config,
  });
  client.interceptors.response.use(requireJsonBody, error => {
    throw Object.assign(new ApiError(error.response), {config: error.config});
  });
  return client;
}
