import type { ControllerRecord } from '@wegbaken/contracts/api';
import type { Database } from '../database/schema';
import { RefusalError } from '../utils/refusalError';

export const CONTROLLER_COLUMNS = [
  'id as controllerId',
  'linked_plate as linkedPlate',
  'incident_status as incidentStatus',
] as const;

export function getController(
  database: Database,
  controllerId: string,
): Promise<ControllerRecord> {
  return database
    .selectFrom('controllers')
    .select(CONTROLLER_COLUMNS)
    .where('id', '=', controllerId)
    .executeTakeFirstOrThrow(
      () =>
        new RefusalError(
          'NOT_FOUND',
          `controllerId ${controllerId} has no recorded change`,
        ),
    );
}
