import {expect, test} from 'vitest';
import {getColumnMappingError} from './leadImports.js';

test('accepts several columns for a field that combines them', () => {
  expect(getColumnMappingError(['lastName', 'phone', 'phone', null, 'notes', 'notes'])).toBeNull();
});

test.each([
  [[null, 'phone'], 'Choose the column that holds the name'],
  [['fullName', null], 'Choose the column that holds the phone or the email'],
  [['fullName', 'lastName', 'phone'], 'Choose either Full name, or First name and Last name'],
  [['fullName', 'phone', 'company', 'company'], 'Choose only one column for Company'],
])('refuses the mapping %j', (columnMapping, message) => {
  expect(getColumnMappingError(columnMapping)).toBe(message);
});
