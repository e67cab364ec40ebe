import {tmpdir} from 'node:os';
import {FieldValidationError} from '@sunward/domain';
import multer from 'multer';
import {ApiError} from '../errors.js';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

const FORM_LIMITS = {files: 1, fields: 20, fieldSize: 64 * 1024};
const INVALID_FORM_MESSAGE = 'Send one file as the multipart field "file"';

class FileTooLargeError extends ApiError {
  constructor(maxByteCount) {
    super(413, 'too_large', `Use a file under ${maxByteCount / BYTES_PER_MEGABYTE} MB`);
    this.fieldErrors = {file: this.message};
  }
}

/**
 * Returns middleware that reads the required multipart field `file` into `request.file.buffer`,
 * and the text fields into `request.body`. It belongs after `authenticate`.
 * With `isStoredOnDisk` the file is streamed to `request.file.path`, which the handler removes.
 */
export function createUploadMiddleware({maxByteCount, isStoredOnDisk = false}) {
  const parseForm = multer({
    dest: isStoredOnDisk ? tmpdir() : undefined,
    defParamCharset: 'utf8',
    limits: {...FORM_LIMITS, fileSize: maxByteCount},
  }).single('file');

  return function readUpload(request, response, next) {
    parseForm(request, response, error => {
      if (error?.code === 'LIMIT_FILE_SIZE') next(new FileTooLargeError(maxByteCount));
      else if (error?.syscall) next(error);
      // Every other error comes from a malformed or interrupted request.
      else if (error || !request.file) next(new FieldValidationError({file: INVALID_FORM_MESSAGE}));
      else next();
    });
  };
}
