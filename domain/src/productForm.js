import {array, object} from 'yup';
import {productSchema, specNameField, specValueField} from './catalog.js';
import {allowEmpty, createMoneyField, createUrlField, requireValue} from './schemaFields.js';
import {createCrossFieldTest} from './validation.js';

/** A product with its optional price, which only signed-in users see. */
export const pricedProductSchema = productSchema.shape({price: allowEmpty(createMoneyField())});

function getRepeatedSpecErrors({specRows}) {
  const names = specRows.map(row => row.name);
  const index = names.findIndex((name, nameIndex) => name && names.indexOf(name) < nameIndex);
  return index === -1 ? {} : {[`specRows[${index}].name`]: 'Another spec has this name'};
}

/** The product form holds `specs` as `specRows`, where a name can be blank or repeated. */
export const productFormSchema = pricedProductSchema
  .omit(['specs'])
  .shape({specRows: array(object({name: specNameField, value: specValueField}))})
  .test('specNames', createCrossFieldTest(getRepeatedSpecErrors));

export const videoLinkSchema = object({url: requireValue(createUrlField(), 'Add a link')});
