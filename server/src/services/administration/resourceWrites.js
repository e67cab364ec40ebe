import {createIdField, resourceSchema, validateFields} from '@sunward/domain';
import {Resource} from '../../models/index.js';
import {
  assertMediaKind,
  getCatalogItem,
  runCatalogWrite,
  updateMediaAccess,
} from './catalogWrite.js';

const createResourceSchema = resourceSchema.shape({id: createIdField()});

async function saveResource(write, resource, values) {
  const previousUrl = resource.url;
  assertMediaKind([values.url], values.kind, 'url');
  await resource.set(values).save({transaction: write.transaction});
  await updateMediaAccess(write, [previousUrl, values.url], 'url');
  return resource;
}

/** A repeated `id` overwrites that resource, so that a retry after a lost reply creates one. */
export function createResource(context, input) {
  const {id, ...values} = validateFields(createResourceSchema, input);
  return runCatalogWrite(context, async write => {
    const existingResource = await Resource.findByPk(id, {transaction: write.transaction});
    const resource = existingResource ?? Resource.build({id, createdAt: new Date()});
    return saveResource(write, resource, {public: false, ...values});
  });
}

export function updateResource(context, id, input) {
  return runCatalogWrite(context, async write => {
    const resource = await getCatalogItem(write, Resource, id);
    const values = validateFields(resourceSchema, {...resource.toJSON(), ...input});
    return saveResource(write, resource, values);
  });
}

export function deleteResource(context, id) {
  return runCatalogWrite(context, async write => {
    const resource = await getCatalogItem(write, Resource, id);
    await resource.destroy({transaction: write.transaction});
    await updateMediaAccess(write, [resource.url], 'url');
  });
}
