const NO_CONNECTION_MESSAGE = 'No connection';
const SERVER_FAILURE_MESSAGE = 'The server is having trouble. Try again in a moment.';
const TOO_LARGE_MESSAGE = 'This is too large to send';
const TRANSIENT_STATUSES = [408, 429];

/** A failed request. `message` is fit to show; `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor(response) {
    const status = response?.status ?? null;
    const body = response?.data?.error;
    super(getMessage(status, body));
    this.name = 'ApiError';
    this.status = status;
    this.code = body?.code ?? null;
    this.fieldErrors = body?.fieldErrors ?? {};
    this.currentRecord = response?.data?.currentRecord ?? body?.currentRecord ?? null;
    this.retryAfterMs = (Number(response?.headers?.['retry-after']) || 0) * 1000;
    // A response without our error body came from a proxy, which has not judged the request.
    const isFromProxy = this.code === null && status !== 413;
    this.isTransient = isFromProxy || status >= 500 || TRANSIENT_STATUSES.includes(status);
  }
}

function getMessage(status, body) {
  if (status === null) return NO_CONNECTION_MESSAGE;
  if (status < 500 && body?.message) return body.message;
  return status === 413 ? TOO_LARGE_MESSAGE : SERVER_FAILURE_MESSAGE;
}

/** Returns the members of `error` that are kept in the store or on disk. */
export function serializeError({
  status = null,
  code = null,
  message,
  fieldErrors = {},
  isTransient = true,
}) {
  return {status, code, message, fieldErrors, isTransient};
}
