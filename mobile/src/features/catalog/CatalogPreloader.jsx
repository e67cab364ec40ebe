import {useProducts} from './api';

/** Stores the products on the device, so that search and proposals have them offline. */
export function CatalogPreloader() {
  useProducts();
  return null;
}
