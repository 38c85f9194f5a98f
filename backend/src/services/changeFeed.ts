import type { ChangeFeedResponse } from '@wegbaken/contracts/api';
import { sql } from 'kysely';
import { withAdvisoryLock } from '../database/advisoryLock';
import type { Database } from '../database/schema';
import { RefusalError } from '../utils/refusalError';

export const START_CURSOR = '0';

// `<position>.<nonce>`. A restore from a backup reuses positions; the nonce
// tells the reader so, where a bare position would silently skip changes.
export const ENTRY_CURSOR = sql<string>`position || '.' || nonce`;
const ENTRY_CURSOR_PATTERN = /^(\d{1,18})\.[0-9a-f-]{36}$/;

function createCursorError(): RefusalError {
  return new RefusalError(
    'INVALID_CURSOR',
    'cursor is not a nextCursor of this feed; omit it to read from the start',
  );
}

async function getCursorPosition(
  database: Database,
  cursor: string,
): Promise<string> {
  if (cursor === START_CURSOR) {
    return '0';
  }
  const match = ENTRY_CURSOR_PATTERN.exec(cursor);
  if (!match) {
    throw createCursorError();
  }
  const { position } = await database
    .selectFrom('feed_entries')
    .select('position')
    .where('position', '=', match[1])
    .where(ENTRY_CURSOR, '=', cursor)
    .executeTakeFirstOrThrow(() => createCursorError());
  return position;
}

/**
 * Writers commit out of `row_id` order, so a cursor on `row_id` would skip a
 * slow transaction. A change gets its feed position only after it has
 * committed, here, under a lock that writers never take.
 */
async function publishChanges(
  database: Database,
  limit: number,
): Promise<void> {
  await withAdvisoryLock(database, 'feedPublication', transaction =>
    sql`
      with batch as (
        delete from unpublished_changes
        where change_row_id = any (array(
          select change_row_id from unpublished_changes
          order by change_row_id limit ${limit}
        ))
        returning change_row_id
      )
      insert into feed_entries (change_row_id)
      select change_row_id from batch order by change_row_id
    `.execute(transaction),
  );
}

export async function readChangeFeed(
  database: Database,
  cursor: string,
  limit: number,
): Promise<ChangeFeedResponse> {
  const position = await getCursorPosition(database, cursor);
  await publishChanges(database, limit);
  const pageQuery = database
    .selectFrom('feed_entries')
    .select(['position', 'change_row_id', ENTRY_CURSOR.as('cursor')])
    .where('position', '>', position)
    .orderBy('position')
    .limit(limit);
  const rows = await database
    .selectFrom(pageQuery.as('page'))
    .innerJoin('changes', 'changes.row_id', 'page.change_row_id')
    .select([
      'change_id as changeId',
      'type',
      'controller_id as controllerId',
      'user_id as userId',
      'incident_status as incidentStatus',
      'linked_plate as linkedPlate',
      'is_superseded as isSuperseded',
      'latitude',
      'longitude',
      'occurred_at',
      'recorded_at',
      'cursor',
    ])
    .orderBy('position')
    .execute();

  return {
    changes: rows.map(({ latitude, longitude, ...row }) => ({
      ...row,
      gpsPosition:
        latitude === null || longitude === null
          ? null
          : { latitude, longitude },
      occurredAt: row.occurred_at.toISOString(),
      recordedAt: row.recorded_at.toISOString(),
    })),
    nextCursor: rows.at(-1)?.cursor ?? cursor,
  };
}
