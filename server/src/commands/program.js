import {FieldValidationError} from '@sunward/domain';
import {Command} from 'commander';
import * as commands from './index.js';

export function createProgram() {
  const program = new Command('npm run admin --').description('Administers a Sunward server');
  for (const command of Object.values(commands)) program.addCommand(command);
  return program;
}

export function formatCommandError(error) {
  if (!(error instanceof FieldValidationError)) return `error: ${error.message}`;
  return Object.entries(error.fieldErrors)
    .map(([fieldName, message]) => `error: ${fieldName}: ${message}`)
    .join('\n');
}
