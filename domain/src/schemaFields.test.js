import {expect, test} from 'vitest';
import {object} from 'yup';
import {createIdField, createListField} from './schemaFields.js';
import {validateFields} from './validation.js';

test('refuses a very long list of invalid items for its length', () => {
  const schema = object({ids: createListField(createIdField(), 2)});

  expect(() => validateFields(schema, {ids: Array(125_000).fill(0)})).toThrow(
    expect.objectContaining({fieldErrors: {ids: 'Add at most 2'}}),
  );
});
