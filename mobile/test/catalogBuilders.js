import {PRODUCT_DEFAULTS} from '@sunward/domain';
import {v4 as createUuid} from 'uuid';

export function buildProduct(values) {
  return {...PRODUCT_DEFAULTS, id: createUuid(), name: 'Halo 440', category: 'Panels', ...values};
}

export function buildResource(values) {
  return {
    id: createUuid(),
    title: 'Halo 440 datasheet',
    group: 'products',
    kind: 'pdf',
    url: `/media/${createUuid()}.pdf`,
    public: true,
    ...values,
  };
}

/** Returns the body of a list response with one page. */
export function buildPage(items) {
  return {items, nextCursor: null};
}
