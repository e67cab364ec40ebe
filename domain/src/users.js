import {object} from 'yup';
import {createNewPasswordField} from './credentials.js';
import {ROLES} from './enums.js';
import {
  allowEmpty,
  createBooleanField,
  createEmailField,
  createEnumField,
  createIdField,
  createTextField,
  requireValue,
} from './schemaFields.js';

export const PASSWORD_CODE_LIFETIME_HOURS = 48;
export const MISSING_SUCCESSOR_MESSAGE = 'Choose who takes over their leads and open deals';

export const userSchema = object({
  name: requireValue(createTextField(100), 'Add a name'),
  email: requireValue(createEmailField(), 'Add an email'),
  role: requireValue(createEnumField(ROLES), 'Choose a role'),
  teamName: requireValue(createTextField(100), 'Add a team'),
  isAdmin: createBooleanField(),
});

/** `successorId` is the teammate who receives a user's leads and open deals. */
export const handoverSchema = object({successorId: allowEmpty(createIdField())});

export const userPatchSchema = userSchema.concat(handoverSchema).partial();

export const setPasswordSchema = object({
  email: requireValue(createEmailField(), 'Enter your email'),
  code: requireValue(createTextField(40), 'Enter the code from your administrator'),
  password: createNewPasswordField(),
});

/** Returns a typed password code without its separators, in upper case. */
export function normalizePasswordCode(code) {
  return code.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function isSameTeamName(left, right) {
  return left.trim().toLowerCase() === right.trim().toLowerCase();
}

/** Returns whether a handover from `user` would move anything. */
export function ownsActiveRecords({leadCount, openDealCount}) {
  return leadCount + openDealCount > 0;
}

/** Records never leave their team, so only an active teammate can take them over. */
export function canSucceedUser(candidate, user) {
  return candidate.active && candidate.teamId === user.teamId && candidate.id !== user.id;
}
