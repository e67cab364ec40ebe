import {describe, expect, test} from 'vitest';
import {
  filterProducts,
  findProductResources,
  getProductSummary,
  groupResources,
  listProductCategories,
} from './catalogBrowsing.js';

const PANEL = {name: 'Halo 440', category: 'Panels', description: '', specs: {Power: '440 W'}};
const INVERTER = {
  name: 'Éclair',
  category: 'Inverters',
  description: '',
  specs: {Output: '6.6 kW'},
};
const RESOURCE = {title: 'Guide', group: 'projects'};

describe('filterProducts', () => {
  test.each([
    ['a name without its accent', 'eclair'],
    ['a decimal in a spec', '6.6'],
    ['words from different fields', 'inverter KW'],
  ])('matches %s', (_description, query) => {
    expect(filterProducts([PANEL, INVERTER], {query})).toEqual([INVERTER]);
  });

  test('searches only within the category', () => {
    expect(filterProducts([PANEL, INVERTER], {query: 'w', category: 'Panels'})).toEqual([PANEL]);
  });
});

test('categories are listed once, in order of appearance', () => {
  expect(listProductCategories([PANEL, INVERTER, PANEL])).toEqual(['Panels', 'Inverters']);
});

test('the summary holds the first two specs', () => {
  const specs = {Power: '440 W', Efficiency: '22.5%', Weight: '21 kg'};

  expect(getProductSummary({specs})).toBe('440 W · 22.5%');
});

test('a search leaves out the groups without a match', () => {
  const resources = [RESOURCE, {title: 'Datasheet', group: 'products'}];

  expect(groupResources(resources, 'guide')).toEqual([{group: 'projects', resources: [RESOURCE]}]);
});

test('a product does not get the resources of a longer model number', () => {
  const resources = ['Reserve 1 manual', 'Reserve 13 manual'].map(title => ({
    title,
    group: 'products',
  }));

  expect(findProductResources(resources, {name: 'Reserve 1'}, [])).toEqual([resources[0]]);
});

test('a product does not get the resources of a product whose name extends its own', () => {
  const products = [{name: 'Halo 440'}, {name: 'Halo 440 Pro'}];
  const resources = ['Halo 440 datasheet', 'Halo 440 Pro datasheet'].map(title => ({
    title,
    group: 'products',
  }));

  expect(findProductResources(resources, products[0], products)).toEqual([resources[0]]);
});
