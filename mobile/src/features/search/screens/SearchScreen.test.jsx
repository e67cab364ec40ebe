import {randomUUID} from 'node:crypto';
import {PRODUCT_DEFAULTS} from '@sunward/domain';
import {fireEvent, screen} from '@testing-library/react-native';
import {buildDeal, buildLead} from '../../../../test/builders';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {SearchScreen} from './SearchScreen';

async function searchFor(text, {records, products = []} = {}) {
  const routes = {'GET /products': {items: products, nextCursor: null}};
  const runtime = await renderWithProviders(SearchScreen, {records, routes});
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
  return runtime;
}

test('finds a deal by the name of its lead, whatever the accents', async () => {
  const lead = buildLead({firstName: 'Zoë', lastName: "O'Hara"});
  const deal = buildDeal({lead, title: 'Shed'});

  await searchFor('zoe ohara', {records: {leads: [lead], deals: [deal]}});

  expect(await screen.findByText('Shed')).toBeOnTheScreen();
});

test('opens a lead found by a part of its phone number', async () => {
  const lead = buildLead();
  const {navigationActions} = await searchFor('0491 570', {records: {leads: [lead]}});

  fireEvent.press(await screen.findByText('Tom Whelan'));

  expect(navigationActions).toMatchObject([
    {payload: {name: 'LeadDetail', params: {leadId: lead.id}}},
  ]);
});

test('finds a product', async () => {
  const product = {...PRODUCT_DEFAULTS, id: randomUUID(), name: 'Halo 440', category: 'Panels'};

  await searchFor('halo', {products: [product]});

  expect(await screen.findByText('Halo 440')).toBeOnTheScreen();
});

test('lists every match of one type on request', async () => {
  const leads = Array.from({length: 4}, () => buildLead());
  await searchFor('tom', {records: {leads, deals: [buildDeal({lead: leads[0]})]}});

  fireEvent.press(await screen.findByRole('button', {name: 'See all 4'}));

  expect(screen.getAllByText('0491 570 156')).toHaveLength(4);
});

test('lists no lead for a query without searchable characters', async () => {
  await searchFor('’', {records: {leads: [buildLead()]}});

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test('clears the query on "Search again"', async () => {
  await searchFor('zzz');

  fireEvent.press(await screen.findByRole('button', {name: 'Search again'}));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('says when nothing matches', async () => {
  await searchFor('zzz');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});
