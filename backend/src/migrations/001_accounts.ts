import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique check (email = lower(email)),
      password_hash text not null,
      is_admin boolean not null,
      is_disabled boolean not null default false,
      created_at timestamptz not null default now()
    );

    create table sessions (
      token_hash bytea primary key,
      user_id uuid not null references users,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table api_keys (
      name text primary key,
      key_hash bytea not null unique,
      created_at timestamptz not null default now()
    );

    -- rate-limiter-flexible requires these columns, in this order.
    create table sign_in_attempts (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
