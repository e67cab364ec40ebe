import {buildLead} from '../../../test/builders';
import {prepareLeadSearch, searchLeads} from './leadSearch';

const LEAD = buildLead({firstName: 'Mary-Jo', lastName: "O'Hara", email: 'mjo@gmail.com'});

afterEach(() => jest.useRealTimers());

test.each(['m', 'jo', 'mary o', 'mj', 'gm', 'ary'])('finds the lead by %j', query => {
  expect(searchLeads([LEAD], query)).toEqual([LEAD]);
});

test.each(['ar', 'il'])('does not find the lead by %j inside a word', query => {
  expect(searchLeads([LEAD], query)).toEqual([]);
});

test('finds a name in another script by any two of its characters', () => {
  const lead = buildLead({company: '北京太阳能'});

  expect(searchLeads([LEAD, lead], '阳能')).toEqual([lead]);
});

test('after the preparation, a search reads no field of any lead', () => {
  jest.useFakeTimers();
  const readFirstName = jest.fn(() => 'Ann');
  const leads = Array.from({length: 2500}, () =>
    Object.defineProperty({...LEAD}, 'firstName', {get: readFirstName}),
  );
  prepareLeadSearch(leads);
  jest.runAllTimers();
  readFirstName.mockClear();

  searchLeads(leads, 'ann');

  expect(readFirstName).not.toHaveBeenCalled();
});
