import {isUuid, validateFields} from '@sunward/domain';
import {object} from 'yup';
import {getPublicAttributes} from '../database/sqlFragments.js';
import {NotFoundError} from '../errors.js';
import {Product} from '../models/index.js';
import {listPage, PAGE_FIELDS} from './pagination.js';

const productQuerySchema = object(PAGE_FIELDS);

/** Returns a page of products in the order in which they were added. */
export function listProducts(query) {
  return listPage(Product, {...validateFields(productQuerySchema, query), isAscending: true});
}

export async function getProduct(id) {
  const attributes = getPublicAttributes(Product);
  const product = isUuid(id) && (await Product.findByPk(id, {attributes, raw: true}));
  if (!product) throw new NotFoundError();
  return product;
}
