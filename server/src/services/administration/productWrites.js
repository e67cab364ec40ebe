import {
  createIdField,
  PRODUCT_DEFAULTS,
  pricedProductSchema,
  validateFields,
} from '@sunward/domain';
import {Product, ProductPrice} from '../../models/index.js';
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

async function saveProduct(write, product, {price, ...values}) {
  const previousProduct = {...PRODUCT_DEFAULTS, ...product.toJSON()};
  product.set(values);
  // Sequelize compares JSON without regard to key order, and would not save reordered specs.
  product.changed('specs', true);
  await product.save({transaction: write.transaction});
  if (price !== undefined) {
    await ProductPrice.upsert({id: product.id, price}, {transaction: write.transaction});
  }
  await updateProductMedia(write, previousProduct, product);
  return product;
}

/** A repeated `id` overwrites that product, so that a retry after a lost reply creates one. */
export function createProduct(context, input) {
  const {id, ...values} = validateFields(createProductSchema, input);
  async function upsertProduct(write) {
    const existingProduct = await Product.findByPk(id, {transaction: write.transaction});
    const baseProduct = existingProduct ?? Product.build({id, createdAt: new Date()});
    return saveProduct(write, baseProduct, {...PRODUCT_DEFAULTS, price: null, ...values});
  }
  return runCatalogWrite(context, upsertProduct, {isPriceWrite: true});
}

export function updateProduct(context, id, input) {
  const values = validateFields(pricedProductSchema.partial(), input);
  return runCatalogWrite(
    context,
    async write => saveProduct(write, await getCatalogItem(write, Product, id), values),
    {isPriceWrite: values.price !== undefined},
  );
}

export function deleteProduct(context, id) {
  return runCatalogWrite(context, async write => {
    const product = await getCatalogItem(write, Product, id);
    await product.destroy({transaction: write.transaction});
    await updateProductMedia(write, product, PRODUCT_DEFAULTS);
  });
}
