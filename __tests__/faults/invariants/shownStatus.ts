import { describeViolation } from '../support/trace';
import { findDifferentFields } from './comparison';

const MAX_LIVE_AGE_MS = 15_000;

function describeStatus({ controllerId, sequenceNumber }) {
  return `status ${sequenceNumber} of ${controllerId}`;
}

function checkOrigin({ snapshot, controllerId }, report) {
  if (report === undefined) {
    return 'was never reported';
  }
  const fieldNames = findDifferentFields(snapshot, report.status);
  if (fieldNames.length > 0) {
    return `differs from its report in ${fieldNames}`;
  }
  return controllerId !== null && controllerId !== snapshot.controllerId
    ? `is shown for ${controllerId}`
    : null;
}

function checkOrder({ snapshot }, earlierEvents) {
  const previousSnapshot = earlierEvents.findLast(
    event => event.snapshot.controllerId === snapshot.controllerId,
  )?.snapshot;
  return previousSnapshot?.sequenceNumber > snapshot.sequenceNumber
    ? `replaced ${describeStatus(previousSnapshot)}`
    : null;
}

function checkLiveness(trace, event, report, nextEvent = event) {
  if (!event.isLive) {
    return null;
  }
  if (event.connectionState !== 'connected') {
    return `is live while ${event.connectionState}`;
  }
  const change = trace.findPreviousEvent('foregroundChanged', event);
  if (change?.isForeground === false || change?.index > report.index) {
    return 'is live, but was not read after the background';
  }
  const ageMs =
    trace.startTimeMs + nextEvent.timeMs - Date.parse(event.snapshot.takenAt);
  return ageMs > MAX_LIVE_AGE_MS ? `stays live for ${ageMs} ms` : null;
}

export function findShownStatusViolations(trace) {
  const reportsByStatus = new Map(
    trace
      .getEvents('statusReported')
      .map(report => [describeStatus(report.status), report]),
  );
  const events = trace
    .getEvents('stateShown')
    .filter(event => event.snapshot !== null);

  return events.flatMap((event, index) => {
    const status = describeStatus(event.snapshot);
    const report = reportsByStatus.get(status);
    const error =
      checkOrigin(event, report) ??
      checkOrder(event, events.slice(0, index)) ??
      checkLiveness(trace, event, report, events[index + 1]);
    return error === null ? [] : describeViolation(event, `${status} ${error}`);
  });
}
