import {getKeptFields, listConflictingFields} from './conflicts';

const LEAD_ENTRY = {
  baseRecord: {notes: 'Base', company: 'Base', status: 'new'},
  fields: {notes: 'Mine', company: 'Mine', status: 'contacted'},
  currentRecord: {notes: 'Theirs', company: 'Base', status: 'contacted'},
};

test('lists only the touched fields that differ from the server', () => {
  expect(listConflictingFields(LEAD_ENTRY).map(({name}) => name)).toEqual(['notes', 'company']);
});

test("preselects the user's value only where the other side left the field alone", () => {
  expect(listConflictingFields(LEAD_ENTRY).map(field => field.isLocalPreselected)).toEqual([
    false,
    true,
  ]);
});

test('keeps the lost reason with the stage that needs it', () => {
  const entry = {
    fields: {stage: 'lost', lostReason: 'Price'},
    currentRecord: {stage: 'negotiation', lostReason: null},
  };

  expect(getKeptFields(entry, ['stage'])).toEqual({stage: 'lost', lostReason: 'Price'});
});
