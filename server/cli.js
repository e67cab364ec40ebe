import {createProgram, formatCommandError} from './src/commands/program.js';

try {
  await createProgram().parseAsync();
} catch (error) {
  console.error(formatCommandError(error));
  process.exitCode = 1;
}
