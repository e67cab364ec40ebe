import {expect, test} from 'vitest';
import {chooseEnquiryPhone, enquirySchema} from './enquiries.js';
import {validateFields} from './validation.js';

const ENQUIRY = {kind: 'enquiry', name: 'Ann Park', email: 'ann@example.com'};
const QUOTE = {...ENQUIRY, kind: 'quote', quantity: '2', postcode: '0800'};

test('an enquiry needs only a name and an email', () => {
  expect(validateFields(enquirySchema, ENQUIRY)).toEqual(ENQUIRY);
});

test('a quote gets a numeric quantity and keeps the zero of its postcode', () => {
  expect(validateFields(enquirySchema, QUOTE)).toMatchObject({quantity: 2, postcode: '0800'});
});

test.each([
  [{name: ' '}, {name: 'Add your name'}],
  [{email: ''}, {phone: 'Add a phone or email'}],
  [{quantity: ''}, {quantity: 'Add a quantity of 1 or more'}],
  [{quantity: '0'}, {quantity: 'Enter a whole number from 1 to 100000'}],
  [{postcode: ''}, {postcode: 'Add the site postcode'}],
])('a quote with %j is rejected', (changes, fieldErrors) => {
  expect(() => validateFields(enquirySchema, {...QUOTE, ...changes})).toThrow(
    expect.objectContaining({fieldErrors}),
  );
});

test.each([
  ['as typed when no known region fits it', '+10491570156', undefined, '0491 570 156'],
  ["in E.164 when it is valid in the device's region", '+61491570156', undefined, '+61491570156'],
  ["in E.164 when the organisation's region is known", '+10491570156', 'NZ', '+10491570156'],
])('a phone is sent %s', (_description, phone, organizationRegion, expectedPhone) => {
  const typedPhone = '0491 570 156';

  expect(chooseEnquiryPhone({phone, typedPhone, organizationRegion})).toBe(expectedPhone);
});
