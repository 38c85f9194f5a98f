import { MAX_PASSWORD_LENGTH, passwordSchema } from '@wegbaken/contracts/api';
import type { Updateable } from 'kysely';
import type { Database, Tables } from '../database/schema';
import { hashPassword } from './passwords';

const MIN_PASSWORD_LENGTH = 12;

export const USER_COLUMNS = [
  'users.id as userId',
  'users.email',
  'users.is_admin as isAdmin',
] as const;

export interface User {
  userId: string;
  email: string;
  isAdmin: boolean;
}

interface NewUser {
  email: string;
  password: string;
  isAdmin: boolean;
}

function hashNewPassword(password: string): Promise<string> {
  if (/\p{Cc}/u.test(password)) {
    throw new Error(
      'password must not contain a line break or another control character',
    );
  }
  if (!passwordSchema.min(MIN_PASSWORD_LENGTH).safeParse(password).success) {
    throw new Error(
      `password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`,
    );
  }
  return hashPassword(password);
}

/** Returns the userId. */
async function updateUser(
  database: Database,
  email: string,
  values: Updateable<Tables['users']>,
): Promise<string> {
  const { id } = await database
    .updateTable('users')
    .set(values)
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`No user has email ${email}`));
  return id;
}

function updateUserAndRevokeSessions(
  database: Database,
  email: string,
  values: Updateable<Tables['users']>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const userId = await updateUser(transaction, email, values);
    await transaction
      .deleteFrom('sessions')
      .where('user_id', '=', userId)
      .execute();
  });
}

export async function createUser(
  database: Database,
  { email, password, isAdmin }: NewUser,
): Promise<User> {
  return database
    .insertInto('users')
    .values({
      email,
      password_hash: await hashNewPassword(password),
      is_admin: isAdmin,
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow(
      () => new Error(`A user with email ${email} already exists`),
    );
}

export function listUsers(
  database: Database,
): Promise<(User & { isDisabled: boolean })[]> {
  return database
    .selectFrom('users')
    .select([...USER_COLUMNS, 'is_disabled as isDisabled'])
    .orderBy('email')
    .execute();
}

export async function resetPassword(
  database: Database,
  email: string,
  password: string,
): Promise<void> {
  await updateUserAndRevokeSessions(database, email, {
    password_hash: await hashNewPassword(password),
  });
}

export async function setAdmin(
  database: Database,
  email: string,
  isAdmin: boolean,
): Promise<void> {
  await updateUser(database, email, { is_admin: isAdmin });
}

export function disableUser(database: Database, email: string): Promise<void> {
  return updateUserAndRevokeSessions(database, email, { is_disabled: true });
}

export async function enableUser(
  database: Database,
  email: string,
): Promise<void> {
  await updateUser(database, email, { is_disabled: false });
}
