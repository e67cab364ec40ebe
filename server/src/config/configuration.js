import {createSecretKey} from 'node:crypto';
import path from 'node:path';
import {number, object, string, ValidationError} from 'yup';

const DEFAULT_HOST = '127.0.0.1';
const DEFAULT_PORT = 4000;
// Below the 30 s after which the app stops waiting for a scan.
const DEFAULT_SCAN_TIMEOUT_SECONDS = 12;
const MIN_JWT_SECRET_LENGTH = 32;

function createWholeNumberVariable(name, max, min = 0) {
  const message = `${name} must be a whole number from ${min} to ${max}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

const databaseSchema = object({
  DATABASE_URL: string()
    .required('DATABASE_URL is required')
    .matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://'),
});

const serverSchema = databaseSchema.shape({
  JWT_SECRET: string()
    .required('JWT_SECRET is required')
    .min(MIN_JWT_SECRET_LENGTH, `JWT_SECRET must have ${MIN_JWT_SECRET_LENGTH} characters or more`),
  MEDIA_DIRECTORY: string().required('MEDIA_DIRECTORY is required'),
  TRUSTED_PROXY_COUNT: createWholeNumberVariable('TRUSTED_PROXY_COUNT', 10).required(
    'TRUSTED_PROXY_COUNT is required',
  ),
  HOST: string().min(1, 'HOST must not be empty').default(DEFAULT_HOST),
  PORT: createWholeNumberVariable('PORT', 65535).default(DEFAULT_PORT),
  SCAN_TIMEOUT_SECONDS: createWholeNumberVariable('SCAN_TIMEOUT_SECONDS', 120, 1).default(
    DEFAULT_SCAN_TIMEOUT_SECONDS,
  ),
  REQUEST_LOG: string().oneOf(['on', 'off'], 'REQUEST_LOG must be on or off').default('on'),
});

function validateEnvironment(schema, environment) {
  try {
    return schema.validateSync({...environment}, {abortEarly: false, stripUnknown: true});
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // The ValidationError holds the whole environment, so it is not kept as the cause.
    throw new Error(error.errors.join('; '));
  }
}

/** Returns DATABASE_URL, the only variable that the administrator commands need. */
export function loadDatabaseUrl(environment) {
  return validateEnvironment(databaseSchema, environment).DATABASE_URL;
}

/** Returns the configuration for `startServer`, or throws an error naming each invalid variable. */
export function loadConfiguration(environment) {
  const variables = validateEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    // jsonwebtoken converts a string secret to a KeyObject on every call.
    jwtKey: createSecretKey(variables.JWT_SECRET, 'utf8'),
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    host: variables.HOST,
    port: variables.PORT,
    scanTimeoutMs: variables.SCAN_TIMEOUT_SECONDS * 1000,
    shouldLogRequests: variables.REQUEST_LOG === 'on',
  };
}
