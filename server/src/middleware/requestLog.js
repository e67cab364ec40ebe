import morgan from 'morgan';

/** Returns the pattern of the matched route. A URL can hold a search term, so it is never logged. */
export function getRoutePattern(request) {
  return request.route?.path ?? '(unmatched)';
}

morgan.token('route', getRoutePattern);

export const logRequest = morgan(':date[iso] :method :route :status :response-time ms');
