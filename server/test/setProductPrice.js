import {updateProduct} from '../src/services/administration/productWrites.js';
import {createUser} from './factories.js';

/** Sets the price of the product `id`, in minor units, as an administrator does. */
export async function setProductPrice(id, price) {
  await updateProduct({user: await createUser({isAdmin: true})}, id, {price});
}
