import {describe, expect, test} from 'vitest';
import {
  filterProducts,
  findProductResources,
  getProductSummary,
  groupResources,
  listProductCategories,
  productSchema,
  resourceSchema,
} from './catalog.js';
import {validateFields} from './validation.js';

const MEDIA_PATH = '/media/0b6f7c0e-6f0c-4a3e-9a51-3f2f1c9d8e7a.pdf';
const PANEL = {name: 'Halo 440', category: 'Panels', description: '', specs: {Power: '440 W'}};
const INVERTER = {
  name: 'Éclair',
  category: 'Inverters',
  description: '',
  specs: {Output: '6.6 kW'},
};
const RESOURCE = {title: 'Guide', group: 'projects', kind: 'pdf', url: MEDIA_PATH};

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

describe('productSchema', () => {
  test.each([
    ['specs', {10: 'years'}],
    ['specs', {Power: 440}],
    ['specs', ['440 W']],
    ['imagePaths', ['https://example.com/panel.jpg']],
    ['videoUrls', ['file:///video.mp4']],
  ])('rejects %s of %j', (name, value) => {
    expect(() => validateFields(productSchema, {...PANEL, [name]: value})).toThrow(name);
  });
});

describe('resourceSchema', () => {
  test('accepts an uploaded PDF', () => {
    expect(validateFields(resourceSchema, RESOURCE)).toEqual(RESOURCE);
  });

  test('rejects an upload as a web page', () => {
    expect(() => validateFields(resourceSchema, {...RESOURCE, kind: 'link'})).toThrow('url');
  });
});
