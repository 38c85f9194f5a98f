import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type incident_status as enum ('none', 'onScene', 'working', 'cleared');
    create type change_type as enum ('incidentStatus', 'plate');

    create table controllers (
      id text collate "C" primary key,
      linked_plate text,
      plate_without_hyphens text unique
        generated always as (replace(linked_plate, '-', '')) stored,
      incident_status incident_status not null default 'none',
      status_user_id uuid references users,
      latest_report_at timestamptz
    );

    create table changes (
      row_id bigint generated always as identity primary key,
      change_id uuid not null constraint changes_change_id_key unique,
      type change_type not null,
      controller_id text collate "C" not null references controllers,
      user_id uuid not null references users,
      incident_status incident_status not null,
      linked_plate text,
      latitude double precision,
      longitude double precision,
      occurred_at timestamptz not null default statement_timestamp(),
      recorded_at timestamptz not null default statement_timestamp(),
      is_superseded boolean not null default false
    );

    create table unpublished_changes (
      change_row_id bigint primary key
    );

    create table feed_entries (
      position bigint generated always as identity primary key,
      nonce uuid not null default gen_random_uuid(),
      change_row_id bigint not null
    );

    create function queue_change_for_feed() returns trigger language plpgsql as $$
    begin
      insert into unpublished_changes values (new.row_id);
      return null;
    end $$;

    create trigger queue_for_feed after insert on changes
      for each row execute function queue_change_for_feed();

    create function reject_modification() returns trigger language plpgsql as $$
    begin
      raise exception 'table % is append-only; % is not allowed', tg_table_name, tg_op;
    end $$;

    create trigger append_only before update or delete or truncate on changes
      for each statement execute function reject_modification();
    create trigger append_only before update or delete or truncate on feed_entries
      for each statement execute function reject_modification();
  `.execute(database);
}
