import {
  createIdField,
  PRODUCT_DEFAULTS,
  pricedProductSchema,
  validateFields,
} from '@sunward/domain';
import {Product} from '../../models/index.js';
import {setProductPrice} from '../productPriceService.js';
import {
  assertMediaKind,
  getCatalogItem,
  runCatalogWrite,
  updateMediaAccess,
} from './catalogWrite.js';

const createProductSchema = pricedProductSchema.shape({id: createIdField()});
const MEDIA_KIND_BY_FIELD_NAME = {imagePaths: 'image', videoUrls: 'video'};

async function updateProductMedia(write, previousProduct, product) {
  for (const [fieldName, kind] of Object.entries(MEDIA_KIND_BY_FIELD_NAME)) {
    assertMediaKind(product[fieldName], kind, fieldName);
    const urls = [...previousProduct[fieldName], ...product[fieldName]];
    await updateMediaAccess(write, urls, fieldName);
  }
}

async function saveProduct(write, product, values) {
  const previousProduct = {...PRODUCT_DEFAULTS, ...product.toJSON()};
  product.set(values);
  // Sequelize compares JSON without regard to key order, and would not save reordered specs.
  product.changed('specs', true);
  await product.save({transaction: write.transaction});
  await updateProductMedia(write, previousProduct, product);
  return product;
}

/** A repeated `id` overwrites that product, so that a retry after a lost reply creates one. */
export async function createProduct(context, input) {
  const {id, price = null, ...values} = validateFields(createProductSchema, input);
  const product = await runCatalogWrite(context, async write => {
    const existingProduct = await Product.findByPk(id, {transaction: write.transaction});
    const baseProduct = existingProduct ?? Product.build({id, createdAt: new Date()});
    return saveProduct(write, baseProduct, {...PRODUCT_DEFAULTS, ...values});
  });
  await setProductPrice(product.id, price);
  return product;
}

export async function updateProduct(context, id, input) {
  const {price, ...values} = validateFields(pricedProductSchema.partial(), input);
  const product = await runCatalogWrite(context, async write =>
    saveProduct(write, await getCatalogItem(write, Product, id), values),
  );
  if (price !== undefined) await setProductPrice(id, price);
  return product;
}

export function deleteProduct(context, id) {
  return runCatalogWrite(context, async write => {
    const product = await getCatalogItem(write, Product, id);
    await product.destroy({transaction: write.transaction});
    await updateProductMedia(write, product, PRODUCT_DEFAULTS);
  });
}
