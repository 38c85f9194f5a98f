import { describeViolation } from '../support/trace';
import { describeCommandEvent, findMatchingEventsUpTo } from './commandEvents';

/** A link leads to one vehicle and ends at a disconnect, so a command must run on the link of its request. */
export function findLinkIsolationViolations(trace) {
  return trace
    .getEvents('commandExecuted')
    .filter(
      event =>
        findMatchingEventsUpTo(trace, 'commandRequested', event).length === 0,
    )
    .map(event =>
      describeViolation(
        event,
        `${describeCommandEvent(event)} ran without a request on that link`,
      ),
    );
}
