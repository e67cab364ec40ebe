import {object} from 'yup';
import {createBooleanField, createIdField, createListField, requireValue} from './schemaFields.js';

/** The most leads, and the most deals, that one reassignment names. */
export const MAX_REASSIGNMENT_COUNT = 2000;

const ownerIdField = requireValue(createIdField(), 'Choose the new owner');

const idListField = createListField(
  createIdField(),
  MAX_REASSIGNMENT_COUNT,
  `Reassign at most ${MAX_REASSIGNMENT_COUNT} at a time`,
).typeError('Send a list of ids');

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
