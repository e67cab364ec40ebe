import {array, lazy, object} from 'yup';
import {createBooleanField, createIdField, requireValue} from './schemaFields.js';

/** The most leads, and the most deals, that one reassignment names. */
export const MAX_REASSIGNMENT_COUNT = 2000;

const ownerIdField = requireValue(createIdField(), 'Choose the new owner');

const listField = array()
  .typeError('Send a list of ids')
  .nonNullable('Send a list of ids')
  .max(MAX_REASSIGNMENT_COUNT, `Reassign at most ${MAX_REASSIGNMENT_COUNT} at a time`);

// yup validates each item even of an oversized list, and overflows the stack on enough errors.
const idListField = lazy(ids =>
  ids?.length > MAX_REASSIGNMENT_COUNT ? listField : listField.of(createIdField()),
);

/** What a manager chooses for the selected leads or deals. */
export const reassignmentChoiceSchema = object({
  ownerId: ownerIdField,
  shouldMoveLeads: createBooleanField(),
});

export const reassignmentSchema = object({
  ownerId: ownerIdField,
  leadIds: idListField,
  dealIds: idListField,
});
