import {
  type ChangeResponse,
  getReportAgeMs,
  type IncidentStatusRequest,
} from '@wegbaken/contracts/api';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { recordChangeOnce } from './changes';

// A user's own status never supersedes a report: one user's reports keep their order of arrival.
const IS_SUPERSEDED = sql`
  controllers.status_user_id <> excluded.status_user_id
  and controllers.latest_report_at > excluded.latest_report_at
`;

/** One statement, so that the controller's row lock is never held across a round trip. */
async function insertReport(
  database: Database,
  controllerId: string,
  report: IncidentStatusRequest,
): Promise<ChangeResponse> {
  const { changeId, userId, incidentStatus, gpsPosition } = report;
  const occurredAt = sql`statement_timestamp() - ${getReportAgeMs(report)} * interval '1 ms'`;
  const { rows } = await sql<ChangeResponse>`
    with controller as (
      insert into controllers (id, incident_status, status_user_id, latest_report_at)
      values (${controllerId}, ${incidentStatus}, ${userId}, ${occurredAt})
      on conflict (id) do update set
        incident_status = case when ${IS_SUPERSEDED}
          then controllers.incident_status else excluded.incident_status end,
        status_user_id = case when ${IS_SUPERSEDED}
          then controllers.status_user_id else excluded.status_user_id end,
        latest_report_at = greatest(controllers.latest_report_at, excluded.latest_report_at)
      returning id, linked_plate, incident_status, status_user_id
    )
    insert into changes (
      change_id, type, controller_id, user_id, incident_status, linked_plate,
      latitude, longitude, occurred_at, is_superseded
    )
    select
      ${changeId}, 'incidentStatus', id, ${userId}, ${incidentStatus}, linked_plate,
      ${gpsPosition?.latitude ?? null}, ${gpsPosition?.longitude ?? null},
      ${occurredAt}, status_user_id <> ${userId}
    from controller
    returning
      change_id as "changeId",
      controller_id as "controllerId",
      linked_plate as "linkedPlate",
      (select incident_status from controller) as "incidentStatus",
      is_superseded as "isSuperseded"
  `.execute(database);
  return rows[0];
}

export function recordIncidentReport(
  database: Database,
  controllerId: string,
  report: IncidentStatusRequest,
): Promise<ChangeResponse> {
  return recordChangeOnce(
    database,
    {
      ...report,
      type: 'incidentStatus',
      controllerId,
      value: report.incidentStatus,
    },
    () => insertReport(database, controllerId, report),
  );
}
