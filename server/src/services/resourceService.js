import {createEnumField, validateFields} from '@sunward/domain';
import {object} from 'yup';
import {Resource} from '../models/index.js';
import {listPage, PAGE_FIELDS} from './pagination.js';

const resourceQuerySchema = object({...PAGE_FIELDS, public: createEnumField(['true', 'false'])});

/** Returns a page of resources in the order in which they were added. Only a `user` sees all. */
export function listResources(user, query) {
  const {public: publicFilter, ...page} = validateFields(resourceQuerySchema, query);
  const isPublicOnly = !user || publicFilter === 'true';
  return listPage(Resource, {
    ...page,
    where: isPublicOnly ? {public: true} : {},
    isAscending: true,
  });
}
