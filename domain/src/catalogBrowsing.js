import {RESOURCE_GROUPS} from './enums.js';
import {matchesSearchTerms, normalizeSearchText} from './search.js';

const SUMMARY_SPEC_COUNT = 2;
const MAX_SIMILAR_PRODUCT_COUNT = 3;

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
