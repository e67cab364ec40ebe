import {mixed, object} from 'yup';
import {createEmailField, requireValue} from './schemaFields.js';

export const MIN_PASSWORD_LENGTH = 10;
// bcrypt ignores every byte after the 72nd.
const MAX_PASSWORD_BYTE_COUNT = 72;

export const WRONG_CREDENTIALS_MESSAGE = 'Wrong email or password';
export const INACTIVE_ACCOUNT_MESSAGE = 'Account inactive – contact your administrator';

function countUtf8Bytes(text) {
  const UTF8_LIMITS = [0, 0x80, 0x800, 0x10000];
  return Array.from(text).reduce(
    (byteCount, character) =>
      byteCount + UTF8_LIMITS.filter(limit => character.codePointAt(0) >= limit).length,
    0,
  );
}

/** A password as typed: it is never trimmed. */
export function createPasswordField(message = 'Enter your password') {
  return mixed(value => typeof value === 'string' && value !== '')
    .typeError(message)
    .required(message);
}

export function createNewPasswordField() {
  return createPasswordField('Choose a password')
    .test(
      'minimum',
      `Use at least ${MIN_PASSWORD_LENGTH} characters`,
      password => password.length >= MIN_PASSWORD_LENGTH,
    )
    .test(
      'maximum',
      'Use a shorter password',
      password => countUtf8Bytes(password) <= MAX_PASSWORD_BYTE_COUNT,
    );
}

export const signInSchema = object({
  email: requireValue(createEmailField(), 'Enter your email'),
  password: createPasswordField(),
});
