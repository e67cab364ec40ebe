import {useProducts} from '../catalog/api';

/** Stores the products on the device, so that a first proposal can use them offline. */
export function CatalogPreloader() {
  useProducts();
  return null;
}
