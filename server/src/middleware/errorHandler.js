import {FieldValidationError} from '@sunward/domain';
import {ConnectionError} from 'sequelize';
import {ApiError, UnavailableError} from '../errors.js';
import {logError} from '../logger.js';
import {getRoutePattern} from './requestLog.js';

function describeInvalidInput(fieldErrors, message = Object.values(fieldErrors)[0]) {
  return {status: 400, code: 'validation_failed', message, fieldErrors};
}

function describeError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof FieldValidationError) return describeInvalidInput(error.fieldErrors);
  if (error instanceof ConnectionError) return new UnavailableError();
  // Express and its body parser mark the errors that a request causes with a 4xx status.
  if (error.status === 413) {
    const message = 'The request is too large';
    return {status: 413, code: 'too_large', message, fieldErrors: {body: message}};
  }
  if (error instanceof URIError) return describeInvalidInput({path: 'Use valid percent-encoding'});
  if (error.status >= 400 && error.status < 500) {
    return {...describeInvalidInput({body: 'Send a JSON object in UTF-8'}), status: error.status};
  }
  return {status: 500, code: 'internal_error', message: 'Something went wrong – try again'};
}

export function handleUnknownRoute() {
  throw new ApiError(404, 'unknown_route', 'No route matches this method and path');
}

export function handleError(error, request, response, _next) {
  const {status, code, message, fieldErrors, currentRecord, retryAfterSeconds} =
    describeError(error);
  if (status >= 500) logError(`${request.method} ${getRoutePattern(request)}`, error);
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).json({error: {code, message, fieldErrors}, currentRecord});
}
