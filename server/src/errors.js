import {INACTIVE_ACCOUNT_MESSAGE} from '@sunward/domain';

/** An expected failure. The error handler sends it with `status` as `{error: {code, message}}`. */
export class ApiError extends Error {
  constructor(status, code, message) {
    super(message);
    this.name = new.target.name;
    this.status = status;
    this.code = code;
  }
}

export class UnauthorizedError extends ApiError {
  constructor(message = 'Sign in to continue') {
    super(401, 'unauthorized', message);
  }
}

export class InactiveAccountError extends ApiError {
  constructor() {
    super(403, 'inactive', INACTIVE_ACCOUNT_MESSAGE);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message) {
    super(403, 'forbidden', message);
  }
}

/** The id in `fieldName` names no record, or one outside the caller's scope. */
export class NotFoundError extends ApiError {
  constructor(fieldName = 'id') {
    super(404, 'not_found', 'Record not available');
    this.fieldErrors = {[fieldName]: this.message};
  }
}

export class ConflictError extends ApiError {
  constructor(currentRecord, message = 'Someone else changed this record') {
    super(409, 'conflict', message);
    this.currentRecord = currentRecord;
  }
}

export class RateLimitError extends ApiError {
  constructor(retryAfterSeconds) {
    super(429, 'rate_limited', 'Too many attempts – try again later');
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export class UnavailableError extends ApiError {
  constructor() {
    super(503, 'unavailable', 'The service is unavailable – try again');
  }
}
