import {
  type ChangeResponse,
  getReportAgeMs,
  type IncidentStatusRequest,
} from '@wegbaken/contracts/api';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { findRetryResponse, rethrowInsertError } from './changes';

/**
 * Records a report in one statement, so that no lock is held across a round trip.
 *
 * It stores nothing and returns undefined if `changeId` is already recorded, or
 * if `report_count` shows that another report for the controller committed
 * after this statement's snapshot, which makes `is_superseded` unreliable.
 */
async function insertReport(
  database: Database,
  controllerId: string,
  report: IncidentStatusRequest,
): Promise<ChangeResponse | undefined> {
  const { changeId, userId, incidentStatus, gpsPosition } = report;
  const occurredAt = sql`now() - ${getReportAgeMs(report)} * interval '1 ms'`;
  const statement = sql<ChangeResponse>`
    with snapshot as (
      select
        (select report_count from controllers where id = ${controllerId}),
        exists (
          select from changes
          where controller_id = ${controllerId}
            and occurred_at > ${occurredAt}
            and type = 'incidentStatus'
            and user_id <> ${userId}
        ) as is_superseded
      where not exists (select from changes where change_id = ${changeId})
    ),
    controller as (
      insert into controllers (id, incident_status, report_count)
      select ${controllerId}, ${incidentStatus}, 1 from snapshot
      on conflict (id) do update set
        report_count = controllers.report_count + 1,
        incident_status = case
          when (select is_superseded from snapshot) then controllers.incident_status
          else excluded.incident_status
        end
      where controllers.report_count = (select report_count from snapshot)
      returning id, linked_plate, incident_status
    )
    insert into changes (
      change_id, type, controller_id, user_id, incident_status, linked_plate,
      latitude, longitude, occurred_at, is_superseded
    )
    select
      ${changeId}, 'incidentStatus', id, ${userId}, ${incidentStatus}, linked_plate,
      ${gpsPosition?.latitude ?? null}, ${gpsPosition?.longitude ?? null},
      ${occurredAt}, is_superseded
    from controller, snapshot
    returning
      change_id as "changeId",
      controller_id as "controllerId",
      linked_plate as "linkedPlate",
      (select incident_status from controller) as "incidentStatus",
      is_superseded as "isSuperseded"
  `;
  const { rows } = await statement.execute(database).catch(rethrowInsertError);
  return rows[0];
}

export async function recordIncidentReport(
  database: Database,
  controllerId: string,
  report: IncidentStatusRequest,
): Promise<ChangeResponse> {
  const response =
    (await insertReport(database, controllerId, report)) ??
    (await findRetryResponse(database, {
      ...report,
      type: 'incidentStatus',
      controllerId,
      value: report.incidentStatus,
    }));
  // No response means that a concurrent change committed, so every round makes progress.
  return response ?? recordIncidentReport(database, controllerId, report);
}
