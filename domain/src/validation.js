import {ValidationError} from 'yup';

/** Invalid input. `fieldErrors` maps each field's path to a message for the user. */
export class FieldValidationError extends Error {
  constructor(fieldErrors) {
    super(`Invalid value for ${Object.keys(fieldErrors).join(', ')}`);
    this.name = 'FieldValidationError';
    this.fieldErrors = fieldErrors;
  }
}

/** Throws a FieldValidationError unless `fieldErrors` is empty. */
export function assertNoFieldErrors(fieldErrors) {
  if (Object.keys(fieldErrors).length > 0) throw new FieldValidationError(fieldErrors);
}

export function isJsonObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the fields that the object `schema` declares and `input` holds. */
export function pickSchemaFields(schema, input) {
  return Object.fromEntries(
    Object.keys(schema.fields)
      .filter(name => input[name] !== undefined)
      .map(name => [name, input[name]]),
  );
}

/**
 * Returns the normalised fields of `input` that the object `schema` declares. An absent field
 * stays absent, so a partial update resets nothing.
 * `context` may hold `regions` (phones), `decimalSeparator` (numbers) and `currency` (money).
 */
export function validateFields(schema, input, context = {}) {
  if (!isJsonObject(input)) {
    throw new FieldValidationError({body: 'Send a JSON object'});
  }
  try {
    return schema.validateSync(pickSchemaFields(schema, input), {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
      context,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fieldErrors = {};
    for (const {path, message} of error.inner) fieldErrors[path] ??= message;
    throw new FieldValidationError(fieldErrors);
  }
}

/** Returns a yup object test that reports the field errors of `getFieldErrors(values)`. */
export function createCrossFieldTest(getFieldErrors) {
  return (values, {createError}) => {
    const errors = Object.entries(getFieldErrors(values)).map(([path, message]) =>
      createError({path, message}),
    );
    return errors.length === 0 || new ValidationError(errors);
  };
}
