import {buildDeal, buildLead} from '../../../test/builders';
import {buildDealSearchIndex, searchDeals} from './dealSearch';

function findTitles({deals, leads}, query) {
  return searchDeals(deals, buildDealSearchIndex(deals, leads), query).map(deal => deal.title);
}

test('matches one term in the title and another in the lead', () => {
  const lead = buildLead({firstName: 'Zoë'});
  const deals = [buildDeal({lead, title: 'Shed'}), buildDeal({lead, title: 'Winery'})];

  expect(findTitles({deals, leads: [lead]}, 'zoe shed')).toEqual(['Shed']);
});

test('matches a local phone number against the lead', () => {
  const lead = buildLead({phone: '+61491570156'});
  const deals = [buildDeal({lead, title: 'Shed'})];

  expect(findTitles({deals, leads: [lead]}, '0491 570')).toEqual(['Shed']);
});

test('matches the title of a deal whose lead belongs to someone else', () => {
  const deals = [buildDeal({lead: buildLead(), title: 'Shed'})];

  expect(findTitles({deals, leads: []}, 'shed')).toEqual(['Shed']);
});
