import type { Change, ChangeResponse } from '@wegbaken/contracts/api';
import { DatabaseError } from 'pg';
import type { Database } from '../database/schema';
import { RefusalError } from '../utils/refusalError';
import { getController } from './controllers';

/** What a retry has in common with the first request. Its `sentAt` differs. */
interface ChangeIdentity extends Pick<
  Change,
  'changeId' | 'type' | 'controllerId' | 'userId'
> {
  /** The incident status or the plate, according to `type`. */
  value: string;
}

async function getRetryResponse(
  database: Database,
  identity: ChangeIdentity,
): Promise<ChangeResponse> {
  const { changeId, type, controllerId, userId, value } = identity;
  const { isSuperseded } = await database
    .selectFrom('changes')
    .select('is_superseded as isSuperseded')
    .where('change_id', '=', changeId)
    .where('type', '=', type)
    .where('controller_id', '=', controllerId)
    .where('user_id', '=', userId)
    .where(type === 'plate' ? 'linked_plate' : 'incident_status', '=', value)
    .executeTakeFirstOrThrow(
      () =>
        new RefusalError(
          'CHANGE_ID_CONFLICT',
          `changeId ${changeId} is recorded for a different change`,
        ),
    );
  const controller = await getController(database, controllerId);
  return { ...controller, changeId, isSuperseded };
}

/** `insertChange` must be atomic: the unique constraint on `change_id` rolls a retry back. */
export async function recordChangeOnce(
  database: Database,
  identity: ChangeIdentity,
  insertChange: () => Promise<ChangeResponse>,
): Promise<ChangeResponse> {
  try {
    return await insertChange();
  } catch (error) {
    if (
      error instanceof DatabaseError &&
      error.constraint === 'changes_change_id_key'
    ) {
      return getRetryResponse(database, identity);
    }
    throw error;
  }
}
