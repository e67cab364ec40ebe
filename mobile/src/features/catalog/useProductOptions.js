import {useState} from 'react';
import {useProducts} from './api';

/**
 * Returns the options of a form's product picker. The product that the form opened with stays
 * among them even if it leaves the catalog, so that the request still names it.
 */
export function useProductOptions({productId, productName}) {
  const {data: products = []} = useProducts();
  const options = products.map(({id, name, category}) => ({
    value: id,
    label: name,
    description: category,
  }));
  const listedOption = options.find(option => option.value === productId);
  const [initialName] = useState(listedOption?.label ?? productName);

  return listedOption || !initialName
    ? options
    : [{value: productId, label: initialName, description: 'No longer listed'}, ...options];
}
