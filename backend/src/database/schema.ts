import type { Change, IncidentStatus } from '@wegbaken/contracts/api';
import type { Generated, GeneratedAlways, Kysely } from 'kysely';

/** pg returns a bigint as a decimal string. */
type Int8 = string;

export interface Tables {
  users: {
    id: Generated<string>;
    email: string;
    password_hash: string;
    is_admin: boolean;
    is_disabled: Generated<boolean>;
  };
  sessions: {
    token_hash: Buffer;
    user_id: string;
    expires_at: Date;
  };
  api_keys: {
    name: string;
    key_hash: Buffer;
  };
  controllers: {
    id: string;
    linked_plate: string | null;
    plate_without_hyphens: GeneratedAlways<string | null>;
    incident_status: Generated<IncidentStatus>;
    /** The user who reported `incident_status`. */
    status_user_id: string | null;
    /** The latest `occurred_at` of any report. */
    latest_report_at: Date | null;
  };
  changes: {
    row_id: GeneratedAlways<Int8>;
    change_id: string;
    type: Change['type'];
    controller_id: string;
    user_id: string;
    incident_status: IncidentStatus;
    linked_plate: string | null;
    latitude: number | null;
    longitude: number | null;
    occurred_at: Generated<Date>;
    recorded_at: Generated<Date>;
    is_superseded: Generated<boolean>;
  };
  unpublished_changes: {
    change_row_id: Int8;
  };
  feed_entries: {
    position: GeneratedAlways<Int8>;
    nonce: Generated<string>;
    change_row_id: Int8;
  };
}

export type Database = Kysely<Tables>;
