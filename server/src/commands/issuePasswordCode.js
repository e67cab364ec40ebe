import {Command} from 'commander';
import {issuePasswordCode} from '../services/administration/passwordCodes.js';
import {createAdminAction} from './actions.js';
import {getUserByEmail} from './getUserByEmail.js';

async function printPasswordCode({email}) {
  const {code, expiresAt} = await issuePasswordCode(await getUserByEmail(email));
  console.log(`Code ${code} works once, until ${expiresAt}`);
}

export const issuePasswordCodeCommand = new Command('issue-password-code')
  .description('print a single-use code with which a user sets a password from Sign In')
  .requiredOption('--email <email>', 'email of the user')
  .action(createAdminAction(printPasswordCode));
