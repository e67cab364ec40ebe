import {allowEmpty, createMoneyField, isUuid, validateFields} from '@sunward/domain';
import {object} from 'yup';
import {NotFoundError} from '../errors.js';
import {Product, ProductPrice} from '../models/index.js';
import {runSharedWrite} from './sync/sharedWrite.js';

const priceSchema = object({price: allowEmpty(createMoneyField()).defined('Send a price or null')});

/**
 * Sets a product's price before tax, in minor units, or clears it with null. It opens its own
 * transaction, so the product must already be committed. The caller checks the permission.
 */
export async function setProductPrice(productId, newPrice) {
  const {price} = validateFields(priceSchema, {price: newPrice});
  if (!isUuid(productId) || !(await Product.findByPk(productId))) throw new NotFoundError();
  const currentRow = await ProductPrice.findByPk(productId, {raw: true});
  if ((currentRow?.price ?? null) === price) return;
  await runSharedWrite(transaction => ProductPrice.upsert({id: productId, price}, {transaction}));
}
