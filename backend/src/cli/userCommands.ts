import { emailSchema } from '@wegbaken/contracts/api';
import { type Command, InvalidArgumentError } from 'commander';
import type { Database } from '../database/schema';
import {
  createUser,
  disableUser,
  enableUser,
  listUsers,
  resetPassword,
  setAdmin,
} from '../services/users';
import { type CommandContext, createDatabaseAction } from './commandContext';

interface UserOptions {
  email: string;
  admin: boolean;
}

function parseEmail(input: string): string {
  const email = emailSchema.safeParse(input);
  if (!email.success) {
    throw new InvalidArgumentError('It must be an e-mail address.');
  }
  return email.data;
}

function getRoleName(isAdmin: boolean): string {
  return isAdmin ? 'admin' : 'inspector';
}

async function formatUserTable(database: Database): Promise<string> {
  const users = await listUsers(database);
  const rows = users.map(user => [
    user.userId,
    user.email,
    getRoleName(user.isAdmin),
    user.isDisabled ? 'disabled' : 'enabled',
  ]);
  return [['userId', 'email', 'role', 'state'], ...rows]
    .map(row => row.join('\t'))
    .join('\n');
}

export function addUserCommands(
  program: Command,
  context: CommandContext,
): void {
  function addUserCommand(
    name: string,
    runCommand: (database: Database, options: UserOptions) => Promise<string>,
  ): Command {
    return program
      .command(name)
      .requiredOption(
        '--email <email>',
        "the user's e-mail address",
        parseEmail,
      )
      .action(createDatabaseAction(context, runCommand));
  }

  addUserCommand('create-user', async (database, { email, admin }) => {
    const password = await context.readPassword();
    const { userId } = await createUser(database, {
      email,
      password,
      isAdmin: admin,
    });
    return `Created ${getRoleName(admin)} ${email} with userId ${userId}`;
  })
    .description(
      'create a user; the password comes from a prompt or standard input',
    )
    .option('--admin', 'allow the user to change plates', false);

  program
    .command('list-users')
    .description('print all users as tab-separated values')
    .action(createDatabaseAction(context, formatUserTable));

  addUserCommand('reset-password', async (database, { email }) => {
    await resetPassword(database, email, await context.readPassword());
    return `Reset the password of ${email} and revoked the user's sessions`;
  }).description("set a new password and revoke the user's sessions");

  addUserCommand('set-admin', async (database, { email, admin }) => {
    await setAdmin(database, email, admin);
    return `${email} is an ${getRoleName(admin)}`;
  })
    .description('set or clear the admin flag')
    .option('--admin', 'set the flag', true)
    .option('--no-admin', 'clear the flag');

  addUserCommand('disable-user', async (database, { email }) => {
    await disableUser(database, email);
    return `Disabled ${email} and revoked the user's sessions`;
  }).description("block sign-in and revoke the user's sessions");

  addUserCommand('enable-user', async (database, { email }) => {
    await enableUser(database, email);
    return `Enabled ${email}`;
  }).description('allow a disabled user to sign in again');
}
