import {mixed, object} from 'yup';
import {RESOURCE_GROUPS, RESOURCE_KINDS} from './enums.js';
import {
  createBooleanField,
  createEnumField,
  createListField,
  createTextField,
  createUrlField,
  requireValue,
} from './schemaFields.js';
import {matchesSearchTerms, normalizeSearchText} from './search.js';
import {createCrossFieldTest, isJsonObject} from './validation.js';

export const MAX_PRODUCT_NAME_LENGTH = 120;
export const MAX_SPEC_COUNT = 40;
export const MAX_PRODUCT_IMAGE_COUNT = 10;
export const MAX_PRODUCT_VIDEO_COUNT = 5;

export const RESOURCE_GROUP_LABELS = {products: 'Products', projects: 'Projects'};
export const RESOURCE_KIND_LABELS = {pdf: 'PDF', link: 'Web page', video: 'Video'};

/** The value of each field that a new product omits. */
export const PRODUCT_DEFAULTS = {description: '', specs: {}, imagePaths: [], videoUrls: []};

const MEDIA_PATH_PATTERN = /^\/media\/[0-9a-f-]{36}\.[a-z0-9]{2,5}$/;
const SUMMARY_SPEC_COUNT = 2;
const MAX_SIMILAR_PRODUCT_COUNT = 3;

/** Tells a file on our own server, given as a path, from an address elsewhere. */
export function isMediaPath(url) {
  return typeof url === 'string' && MEDIA_PATH_PATTERN.test(url);
}

const webUrlField = createUrlField();

function createMediaUrlField() {
  return createTextField(2000).test(
    'url',
    'Upload a file, or enter a link that starts with https://',
    url => !url || isMediaPath(url) || webUrlField.isValidSync(url),
  );
}

// A JSON object cannot keep the position of a key that is an integer.
export const specNameField = requireValue(createTextField(60), 'Add a name').test(
  'notInteger',
  'Include a letter in the name',
  name => !/^\d+$/.test(name),
);
export const specValueField = requireValue(createTextField(200), 'Add a value');

const specsField = mixed(isJsonObject)
  .typeError('Send an object of names and values')
  .nonNullable('Send an object of names and values')
  .test(
    'count',
    `Add at most ${MAX_SPEC_COUNT} specs`,
    (specs = {}) => Object.keys(specs).length <= MAX_SPEC_COUNT,
  )
  .test(
    'entries',
    'Give each spec a name of up to 60 characters and a value of up to 200',
    (specs = {}) =>
      Object.entries(specs).every(
        ([name, value]) => specNameField.isValidSync(name) && specValueField.isValidSync(value),
      ),
  );

/** A whole product. An update validates the merged product. */
export const productSchema = object({
  name: requireValue(createTextField(MAX_PRODUCT_NAME_LENGTH), 'Add a name'),
  category: requireValue(createTextField(60), 'Add a category'),
  description: createTextField(2000),
  specs: specsField,
  imagePaths: createListField(
    createTextField(100).test('path', 'Upload the image first', isMediaPath),
    MAX_PRODUCT_IMAGE_COUNT,
  ),
  videoUrls: createListField(
    requireValue(createMediaUrlField(), 'Add a file or a link'),
    MAX_PRODUCT_VIDEO_COUNT,
  ),
});

function getResourceRuleErrors({kind, url}) {
  return kind === 'link' && isMediaPath(url) ? {url: 'Enter a link that starts with https://'} : {};
}

/** A whole resource. An update validates the merged resource. */
export const resourceSchema = object({
  title: requireValue(createTextField(200), 'Add a title'),
  group: requireValue(createEnumField(RESOURCE_GROUPS), 'Choose a group'),
  kind: requireValue(createEnumField(RESOURCE_KINDS), 'Choose a type'),
  url: requireValue(createMediaUrlField(), 'Add a file or a link'),
  public: createBooleanField(),
}).test('rules', createCrossFieldTest(getResourceRuleErrors));

/** Returns the categories of `products`, in the order of their first appearance. */
export function listProductCategories(products) {
  return [...new Set(products.map(product => product.category))];
}

/** Returns the values of the first specs, such as "440 W · 22.5%". */
export function getProductSummary({specs}) {
  return Object.values(specs).slice(0, SUMMARY_SPEC_COUNT).join(' · ');
}

/** Returns the first other `products` in the category of `product`. */
export function findSimilarProducts(products, product) {
  return products
    .filter(({id, category}) => category === product.category && id !== product.id)
    .slice(0, MAX_SIMILAR_PRODUCT_COUNT);
}

function buildProductSearchText({name, category, description, specs}) {
  return normalizeSearchText([name, category, description, ...Object.values(specs)].join(' '));
}

// `parseSearchTerms` reads "6.6" as a phone number and drops its point; a catalog has no phones.
function parseCatalogTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Returns the products that match the search `query`, within `category` unless it is null. */
export function filterProducts(products, {query = '', category = null}) {
  const terms = parseCatalogTerms(query);
  return products.filter(
    product =>
      (category === null || product.category === category) &&
      matchesSearchTerms(buildProductSearchText(product), terms),
  );
}

/** Returns `{group, resources}` for each group with a resource whose title matches `query`. */
export function groupResources(resources, query = '') {
  const terms = parseCatalogTerms(query);
  const matches = resources.filter(({title}) =>
    matchesSearchTerms(normalizeSearchText(title), terms),
  );
  return RESOURCE_GROUPS.map(group => ({
    group,
    resources: matches.filter(resource => resource.group === group),
  })).filter(section => section.resources.length > 0);
}

function startsWithWords(text, words) {
  return `${normalizeSearchText(text)} `.startsWith(`${normalizeSearchText(words)} `);
}

/**
 * Returns the resources of the Products group whose title begins with the name of `product`, and
 * not with a longer name in `products`: "Halo 440 Pro datasheet" belongs only to "Halo 440 Pro".
 */
export function findProductResources(resources, product, products) {
  const longerNames = products
    .map(({name}) => name)
    .filter(name => startsWithWords(name, product.name) && !startsWithWords(product.name, name));
  return resources.filter(
    ({group, title}) =>
      group === 'products' &&
      startsWithWords(title, product.name) &&
      !longerNames.some(name => startsWithWords(title, name)),
  );
}
