import { describeViolation } from '../support/trace';
import {
  describeCommandEvent,
  findMatchingEvents,
  findMatchingEventsUpTo,
} from './commandEvents';

const COMMAND_TIMEOUT_MS = 5000;

function isStop({ command }) {
  return command.payload.action === 'stop';
}

function isUpload({ command }) {
  return command.payload.action === 'show';
}

/** An upload's timeout restarts at each acknowledged progress. */
function checkDuration(trace, start, end) {
  const progressEvents = trace
    .getEvents('uploadProgressed')
    .filter(({ index }) => index > start.index && index < end.index);
  const events = [start, ...(isUpload(start) ? progressEvents : []), end];
  const longestWaitMs = Math.max(
    ...events
      .slice(1)
      .map(({ timeMs }, index) => timeMs - events[index].timeMs),
  );
  return longestWaitMs > COMMAND_TIMEOUT_MS
    ? `was pending for ${longestWaitMs} ms`
    : null;
}

/** Overlapping Stops share one execution. Every other ok needs its own. */
function checkConfirmation(trace, start, end) {
  if (end.result !== 'ok') {
    return null;
  }
  const executions = findMatchingEventsUpTo(trace, 'commandExecuted', end);
  const okCount = findMatchingEventsUpTo(trace, 'commandEnded', end).filter(
    ({ result }) => result === 'ok',
  ).length;
  const isExecuted =
    executions.some(({ index }) => index > start.index) &&
    (isStop(start) || executions.length >= okCount);
  return isExecuted ? null : 'ended as ok without running';
}

/** A newer display command can cancel an upload that is complete but not yet acknowledged. */
function isDefiniteRefusal(end) {
  return (
    end.result === 'refused' &&
    !(isUpload(end) && end.reasonCode === 'CANCELLED')
  );
}

function checkExecutionCount(trace, start) {
  const findEvents = type => findMatchingEvents(trace, type, start);
  const requestCount = findEvents('commandRequested').length;
  const refusalCount =
    findEvents('commandEnded').filter(isDefiniteRefusal).length;
  const executionCount = findEvents('commandExecuted').length;
  // A preset's step can be refused after the link of its request has closed.
  const maxExecutionCount = Math.max(0, requestCount - refusalCount);
  return !isStop(start) && executionCount > maxExecutionCount
    ? `has ${executionCount} executions for ${requestCount} requests and ${refusalCount} refusals`
    : null;
}

function checkCommand(trace, start) {
  const ends = trace
    .getEvents('commandEnded')
    .filter(({ entryId }) => entryId === start.entryId);
  if (ends.length !== 1) {
    return `has ${ends.length} outcomes`;
  }
  return (
    checkDuration(trace, start, ends[0]) ??
    checkConfirmation(trace, start, ends[0]) ??
    checkExecutionCount(trace, start)
  );
}

export function findCommandOutcomeViolations(trace) {
  return trace.getEvents('commandStarted').flatMap(start => {
    const error = checkCommand(trace, start);
    return error === null
      ? []
      : describeViolation(start, `${describeCommandEvent(start)} ${error}`);
  });
}
