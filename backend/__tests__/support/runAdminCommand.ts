import { Readable } from 'node:stream';
import { createProgram } from '../../src/cli/createProgram';
import { readPassword } from '../../src/cli/readPassword';

/** Runs the admin CLI in this process, and returns its output lines. */
export async function runAdminCommand(
  databaseUrl,
  commandLine,
  standardInput = '',
) {
  const lines = [];
  await createProgram({
    environment: { DATABASE_URL: databaseUrl },
    readPassword: () =>
      readPassword(Readable.from([Buffer.from(standardInput)])),
    printLine: text => lines.push(...text.split('\n')),
  }).parseAsync(commandLine.split(' '), { from: 'user' });
  return lines;
}
