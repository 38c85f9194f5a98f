import type { Change, ChangeResponse } from '@wegbaken/contracts/api';
import { DatabaseError } from 'pg';
import type { Database } from '../database/schema';
import { RefusalError } from '../utils/refusalError';
import { getController } from './controllers';

export const CHANGE_COLUMNS = [
  'change_id as changeId',
  'type',
  'controller_id as controllerId',
  'user_id as userId',
  'incident_status as incidentStatus',
  'linked_plate as linkedPlate',
  'is_superseded as isSuperseded',
] as const;

/** What a retry has in common with the first request. Its `sentAt` differs. */
interface ChangeIdentity extends Pick<
  Change,
  'changeId' | 'type' | 'controllerId' | 'userId'
> {
  /** The incident status or the plate, according to `type`. */
  value: string;
}

function createConflictError(): RefusalError {
  return new RefusalError(
    'CHANGE_ID_CONFLICT',
    'changeId is already recorded for a different change',
  );
}

/** Returns the response to a retry, or undefined if `changeId` is not recorded. */
export async function findRetryResponse(
  database: Database,
  identity: ChangeIdentity,
): Promise<ChangeResponse | undefined> {
  const { changeId, type, controllerId, userId, value } = identity;
  const change = await database
    .selectFrom('changes')
    .select(CHANGE_COLUMNS)
    .where('change_id', '=', changeId)
    .executeTakeFirst();
  if (!change) {
    return undefined;
  }
  const recordedValue =
    type === 'plate' ? change.linkedPlate : change.incidentStatus;
  if (
    change.type !== type ||
    change.controllerId !== controllerId ||
    change.userId !== userId ||
    recordedValue !== value
  ) {
    throw createConflictError();
  }
  const controller = await getController(database, controllerId);
  return { ...controller, changeId, isSuperseded: change.isSuperseded };
}

/**
 * Retries of one change wait for the same lock, so only different changes with
 * one `changeId` can reach the unique constraint.
 */
export function rethrowInsertError(error: unknown): never {
  const isDuplicate =
    error instanceof DatabaseError &&
    error.constraint === 'changes_change_id_key';
  throw isDuplicate ? createConflictError() : error;
}
