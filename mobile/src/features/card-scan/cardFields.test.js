import {buildLead} from '../../../test/builders';
import {getCardUpdates, toCardValues} from './cardFields';

const formatPhone = phone => `formatted ${phone}`;

test('splits the name and leaves missing fields empty', () => {
  const result = {name: 'Mary Jane Park', company: null, phone: '+61491570156', email: null};

  expect(toCardValues(result, formatPhone)).toEqual({
    firstName: 'Mary Jane',
    lastName: 'Park',
    company: '',
    phone: 'formatted +61491570156',
    email: '',
  });
});

test('shows a phone that the server could not parse as it was read', () => {
  expect(toCardValues({phone: '570 156'}, formatPhone).phone).toBe('570 156');
});

test('an update has only the filled fields that differ', () => {
  const lead = buildLead({firstName: 'Tom', lastName: 'Whelan', company: 'Whelan Dairy'});
  const fields = {firstName: 'Tom', lastName: '', company: null, email: 'tom@example.com'};

  expect(getCardUpdates(lead, fields)).toEqual({email: 'tom@example.com'});
});
