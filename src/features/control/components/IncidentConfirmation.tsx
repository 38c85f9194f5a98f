import type { IncidentStatus } from '@wegbaken/contracts/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLine } from '../../../shared/components/StatusLine';
import { useAppStore } from '../../../store/useAppStore';
import { useControllerRecord, useSnapshot } from '../../../store/vehicleHooks';

/** What the vehicle and the incident system have each confirmed, and what is still waiting. */
export function IncidentConfirmation(): ReactElement {
  const { t } = useTranslation();
  const vehicleStatus = useSnapshot(snapshot => snapshot.incidentStatus);
  const recordedStatus = useControllerRecord()?.incidentStatus ?? null;
  const reportCount = useAppStore('reportQueue', state => state.reports.length);
  const hasFailed = useAppStore(
    'reportQueue',
    state => state.failedAttemptCount > 0,
  );

  function describeStatus(status: IncidentStatus | null): string {
    return t(
      status === null ? 'incident.unknown' : `incident.statuses.${status}`,
    ).toLowerCase();
  }

  return (
    <>
      {vehicleStatus === recordedStatus ? (
        <StatusLine
          tone="success"
          text={t('incident.bothConfirmed', {
            status: describeStatus(vehicleStatus),
          })}
        />
      ) : (
        <StatusLine
          tone="neutral"
          text={t('incident.eachConfirmed', {
            vehicleStatus: describeStatus(vehicleStatus),
            recordedStatus: describeStatus(recordedStatus),
          })}
        />
      )}
      {reportCount > 0 && !hasFailed && (
        <StatusLine
          tone="neutral"
          icon="cloud-upload"
          text={t('incident.sending')}
        />
      )}
      {reportCount > 0 && hasFailed && (
        <StatusLine
          tone="warning"
          icon="cloud-clock"
          text={t('incident.waiting', { count: reportCount })}
        />
      )}
    </>
  );
}
