import {
  alertTogglesSchema,
  FieldValidationError,
  passwordChangeSchema,
  validateFields,
} from '@sunward/domain';
import {Op} from 'sequelize';
import {User} from '../models/index.js';
import {hashPassword, verifyPassword} from './passwords.js';
import {createRateLimiter} from './rateLimiter.js';
import {revokeSessions} from './sessionService.js';
import {updateUser} from './userService.js';

const toggleLimiter = createRateLimiter({name: 'profile', maxCount: 120, windowSeconds: 60});
const passwordLimiter = createRateLimiter({
  name: 'password-change',
  maxCount: 10,
  windowSeconds: 15 * 60,
});

/** Sets the caller's alert toggles, and returns the profile. */
export async function updateProfile({user}, input) {
  const toggles = validateFields(alertTogglesSchema, input);
  await toggleLimiter.consume(user.id);
  return updateUser(user.id, toggles);
}

/** Replaces the caller's password and ends every session of theirs except this one. */
export async function changePassword({user, sessionId}, input) {
  const {currentPassword, newPassword} = validateFields(passwordChangeSchema, input);
  await passwordLimiter.consume(user.id);
  const {passwordHash} = await User.findByPk(user.id, {attributes: ['passwordHash'], raw: true});
  // A 401 would make the app refresh its token and repeat the attempt.
  if (!(await verifyPassword(currentPassword, passwordHash))) {
    throw new FieldValidationError({currentPassword: 'This is not your current password'});
  }
  await updateUser(user.id, {passwordHash: await hashPassword(newPassword)});
  await revokeSessions({userId: user.id, id: {[Op.ne]: sessionId}});
}
