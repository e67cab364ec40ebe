/** A file that cannot be imported at all. `message` is for the user: the cause and the fix. */
export class ImportFileError extends Error {
  constructor(message, {fieldName = 'file', isTooLarge = false, cause} = {}) {
    super(message, {cause});
    this.name = 'ImportFileError';
    this.fieldName = fieldName;
    this.isTooLarge = isTooLarge;
  }
}
