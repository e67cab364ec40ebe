import {Command} from 'commander';
import {updateUser} from '../services/userService.js';
import {createAdminAction} from './actions.js';
import {getUserByEmail} from './getUserByEmail.js';

async function deactivateUser({email, successor: successorEmail}) {
  const user = await getUserByEmail(email);
  const successor = successorEmail ? await getUserByEmail(successorEmail, 'successor') : null;
  await updateUser(user.id, {active: false}, {successorId: successor?.id});
  console.log(`Deactivated ${user.email}`);
}

export const deactivateUserCommand = new Command('deactivate-user')
  .description('refuse a user from now on; their records stay with the team')
  .requiredOption('--email <email>', 'email of the user')
  .option('--successor <email>', 'teammate who takes over their leads and open deals')
  .action(createAdminAction(deactivateUser));
