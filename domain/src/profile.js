import {object} from 'yup';
import {createNewPasswordField, createPasswordField} from './credentials.js';
import {createBooleanField} from './schemaFields.js';
import {createCrossFieldTest} from './validation.js';

/** The alert toggles, each optional. */
export const alertTogglesSchema = object({
  notifyNewLeads: createBooleanField(),
  notifyDealUpdates: createBooleanField(),
});

function getPasswordChangeErrors({currentPassword, newPassword}) {
  return newPassword && newPassword === currentPassword
    ? {newPassword: 'Choose a password that differs from your current one'}
    : {};
}

export const passwordChangeSchema = object({
  currentPassword: createPasswordField('Enter your current password'),
  newPassword: createNewPasswordField(),
}).test('rules', createCrossFieldTest(getPasswordChangeErrors));
