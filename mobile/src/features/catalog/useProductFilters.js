import {filterProducts, listProductCategories} from '@sunward/domain';
import {useMemo, useState} from 'react';

const NO_FILTERS = {query: '', category: null};

/** Holds the search text and category of the catalog, and returns the products that match. */
export function useProductFilters(products) {
  const [{query, category: selectedCategory}, setFilters] = useState(NO_FILTERS);
  const categories = useMemo(() => listProductCategories(products ?? []), [products]);
  // A refresh can remove the selected category, and its chip with it.
  const category = categories.includes(selectedCategory) ? selectedCategory : null;
  const matchingProducts = useMemo(
    () => filterProducts(products ?? [], {query, category}),
    [category, products, query],
  );

  return {
    categories,
    matchingProducts,
    filters: {query, category},
    setFilters,
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
