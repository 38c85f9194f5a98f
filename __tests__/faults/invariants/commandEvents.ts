import { isEqualJson } from './comparison';

export function describeCommandEvent({ command, linkId }) {
  return `${command.type} ${JSON.stringify(command.payload)} on link ${linkId}`;
}

/**
 * Returns the events of `type` that have the command and link of `event`.
 * Two equal commands cannot be told apart at the vehicle, so the invariants compare their counts.
 */
export function findMatchingEvents(trace, type, { command, linkId }) {
  return trace
    .getEvents(type)
    .filter(
      event => event.linkId === linkId && isEqualJson(event.command, command),
    );
}

/** As `findMatchingEvents`, up to and including `lastEvent`. */
export function findMatchingEventsUpTo(trace, type, lastEvent) {
  return findMatchingEvents(trace, type, lastEvent).filter(
    event => event.index <= lastEvent.index,
  );
}
