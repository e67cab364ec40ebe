import {object} from 'yup';
import {ACTIVITY_PARENT_TYPES, ACTIVITY_TYPES} from './enums.js';
import {
  createDateTimeField,
  createEnumField,
  createIdField,
  createTextField,
  requireValue,
} from './schemaFields.js';
import {createCrossFieldTest} from './validation.js';

const MAX_ACTIVITY_TEXT_LENGTH = 5000;

function getActivityRuleErrors({type, text}) {
  return type === 'note' && !text ? {text: 'Write a note'} : {};
}

/** What a user enters for an activity. */
export const activityContentSchema = object({
  type: requireValue(createEnumField(ACTIVITY_TYPES), 'Choose a type'),
  text: createTextField(MAX_ACTIVITY_TEXT_LENGTH),
}).test('rules', createCrossFieldTest(getActivityRuleErrors));

export const activitySchema = activityContentSchema.shape({
  parentType: requireValue(createEnumField(ACTIVITY_PARENT_TYPES), 'Choose a lead or a deal'),
  parentId: requireValue(createIdField(), 'Choose a lead or a deal'),
  at: createDateTimeField(),
});
