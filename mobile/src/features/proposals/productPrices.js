import {selectRecord} from '../../sync/recordSelectors';

/** Returns a product's price before tax in minor units, or null when it has none. */
export function selectProductPrice(state, productId) {
  return selectRecord(state, 'productPrices', productId)?.price ?? null;
}
