import {text} from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import {ROLES} from '@sunward/domain';
import {Command, Option} from 'commander';
import {createUser} from '../services/userService.js';
import {createAdminAction} from './actions.js';

async function readPassword({passwordStdin}) {
  if (passwordStdin) return (await text(process.stdin)).replace(/\r?\n$/, '');
  if (!process.stdin.isTTY) throw new Error('stdin is not a terminal; pass --password-stdin');
  const password = await promptPassword({message: 'Password:', mask: true});
  if (password !== (await promptPassword({message: 'Repeat the password:', mask: true}))) {
    throw new Error('The passwords differ');
  }
  return password;
}

async function createUserFromOptions(options) {
  const {email, name, role, team: teamName, admin: isAdmin} = options;
  const password = await readPassword(options);
  const user = await createUser({email, name, role, teamName, isAdmin, password});
  console.log(`Created ${user.email} as ${user.role} in ${teamName}`);
}

export const createUserCommand = new Command('create-user')
  .description('create a user, and the team if it is missing')
  .requiredOption('--email <email>', 'email with which the user signs in')
  .requiredOption('--name <name>', 'full name')
  .addOption(new Option('--role <role>', 'role').choices(ROLES).makeOptionMandatory())
  .requiredOption('--team <name>', 'team name')
  .option('--admin', 'make the user an administrator')
  .option('--password-stdin', 'read the password from standard input instead of prompting')
  .action(createAdminAction(createUserFromOptions));
