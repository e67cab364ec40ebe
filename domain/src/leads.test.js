import {describe, expect, test} from 'vitest';
import {findDuplicateLeads, leadPatchSchema, leadSchema, splitFullName} from './leads.js';
import {validateFields} from './validation.js';

function getFieldErrors(input) {
  try {
    validateFields(leadSchema, input, {regions: ['AU']});
    return {};
  } catch (error) {
    return error.fieldErrors;
  }
}

describe('leadSchema', () => {
  test('requires a phone or an email', () => {
    expect(getFieldErrors({firstName: 'Sam', email: ' '})).toEqual({phone: 'Add a phone or email'});
  });

  test('requires a first or a last name', () => {
    expect(getFieldErrors({email: 'sam@example.com'})).toEqual({
      firstName: 'Add a first or last name',
    });
  });

  test.each([
    ['email', 'sam@example'],
    ['company', 5],
    ['notes', 'a\0b'],
    ['notes', 'a'.repeat(5001)],
    ['systemSizeKw', -1],
    ['nextFollowUpAt', '2027-02-30T09:00:00Z'],
  ])('names %s when its value is invalid', (name, value) => {
    expect(
      Object.keys(getFieldErrors({lastName: 'Li', phone: '0491570156', [name]: value})),
    ).toEqual([name]);
  });

  test('keeps the leading zero of a postcode', () => {
    expect(validateFields(leadPatchSchema, {postcode: '0800'})).toEqual({postcode: '0800'});
  });

  test('drops fields that it does not declare', () => {
    expect(validateFields(leadPatchSchema, {notes: 'a', teamId: 'b'})).toEqual({notes: 'a'});
  });
});

describe('findDuplicateLeads', () => {
  test('matches an email in another case', () => {
    const lead = {id: '1', phone: null, email: 'Sam@Example.com'};

    expect(findDuplicateLeads([lead], {email: 'sam@example.com'})).toEqual([
      {lead, matchedField: 'email'},
    ]);
  });

  test('does not match two empty emails', () => {
    const lead = {id: '1', phone: '+61491570156', email: ''};

    expect(findDuplicateLeads([lead], {phone: '+61491570157', email: ''})).toEqual([]);
  });

  test('does not match a deleted lead', () => {
    const lead = {id: '1', email: 'sam@example.com', deleted: true};

    expect(findDuplicateLeads([lead], {email: 'sam@example.com'})).toEqual([]);
  });

  test('does not match the lead being edited', () => {
    const lead = {id: '1', phone: '+61491570156'};

    expect(findDuplicateLeads([lead], lead)).toEqual([]);
  });
});

test('splits a full name before its last word', () => {
  expect(splitFullName(' Mary Jane  Watson ')).toEqual({
    firstName: 'Mary Jane',
    lastName: 'Watson',
  });
});
