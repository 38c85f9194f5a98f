import { text } from 'node:stream/consumers';
import promptForPassword from '@inquirer/password';

/** Prompts on a terminal, and otherwise reads `input` without its final line break. */
export async function readPassword(input: NodeJS.ReadStream): Promise<string> {
  if (!input.isTTY) {
    return (await text(input)).replace(/[\r\n]+$/, '');
  }
  const streams = { input, output: process.stderr };
  const password = await promptForPassword({ message: 'Password:' }, streams);
  const repeatedPassword = await promptForPassword(
    { message: 'Repeat password:' },
    streams,
  );
  if (password !== repeatedPassword) {
    throw new Error('The two passwords differ');
  }
  return password;
}
