import {expect, test} from 'vitest';
import {object} from 'yup';
import {
  createIdField,
  createListField,
  createObjectField,
  createTextField,
} from './schemaFields.js';
import {validateFields} from './validation.js';

test('refuses a very long list of invalid items for its length', () => {
  const schema = object({ids: createListField(createIdField(), 2)});

  expect(() => validateFields(schema, {ids: Array(125_000).fill(0)})).toThrow(
    expect.objectContaining({fieldErrors: {ids: 'Add at most 2'}}),
  );
});

test.each(['constructor', 'toString', '__proto__'])('drops the key %s of a nested object', key => {
  const schema = object({
    line: createObjectField({description: createTextField(20)}, 'Send a line'),
  });

  expect(validateFields(schema, {line: {description: 'Panel', [key]: 1}})).toEqual({
    line: {description: 'Panel'},
  });
});
