import { describeViolation } from '../support/trace';
import { findDifferentFields } from './comparison';

export function findConvergenceViolations(trace) {
  const [event] = trace.getEvents('refreshElapsed');
  const { snapshot, connectionState, isLive, previewFrames } =
    trace.findPreviousEvent('stateShown', event);
  const fieldNames = findDifferentFields(
    { ...snapshot, connectionState, isLive, previewFrames },
    {
      ...event.status,
      connectionState: 'connected',
      isLive: true,
      previewFrames: event.frames,
    },
  );
  return fieldNames
    .filter(name => name !== 'sequenceNumber')
    .map(name =>
      describeViolation(event, `${name} is wrong one refresh after the faults`),
    );
}
