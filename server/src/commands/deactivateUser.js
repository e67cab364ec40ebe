import {FieldValidationError, normalizeEmail} from '@sunward/domain';
import {Command} from 'commander';
import {findUser, updateUser} from '../services/userService.js';
import {createAdminAction} from './actions.js';

async function deactivateUser({email}) {
  const user = await findUser({email: normalizeEmail(email)});
  if (!user) throw new FieldValidationError({email: 'No user has this email'});
  await updateUser(user.id, {active: false});
  console.log(`Deactivated ${user.email}`);
}

export const deactivateUserCommand = new Command('deactivate-user')
  .description('refuse a user from now on; their records stay with the team')
  .requiredOption('--email <email>', 'email of the user')
  .action(createAdminAction(deactivateUser));
