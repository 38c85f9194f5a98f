import { describeError } from './describeError';

export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
