import {FieldValidationError, normalizeEmail} from '@sunward/domain';
import {findUser} from '../services/userService.js';

/** Returns the user with `email`, or throws an error that names the option `optionName`. */
export async function getUserByEmail(email, optionName = 'email') {
  const user = await findUser({email: normalizeEmail(email)});
  if (!user) throw new FieldValidationError({[optionName]: 'No user has this email'});
  return user;
}
