import { createProgram } from './cli/createProgram';
import { readPassword } from './cli/readPassword';
import { exitWithError } from './utils/exitWithError';

createProgram({
  environment: process.env,
  readPassword: () => readPassword(process.stdin),
  printLine: console.log,
})
  .parseAsync()
  .catch(exitWithError);
