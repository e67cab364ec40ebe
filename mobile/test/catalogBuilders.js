import {randomUUID} from 'node:crypto';
import {PRODUCT_DEFAULTS} from '@sunward/domain';

export function buildProduct(values) {
  return {...PRODUCT_DEFAULTS, id: randomUUID(), name: 'Halo 440', category: 'Panels', ...values};
}

export function buildResource(values) {
  return {
    id: randomUUID(),
    title: 'Halo 440 datasheet',
    group: 'products',
    kind: 'pdf',
    url: `/media/${randomUUID()}.pdf`,
    public: true,
    ...values,
  };
}

/** Returns the body of a list response with one page. */
export function buildPage(items) {
  return {items, nextCursor: null};
}
