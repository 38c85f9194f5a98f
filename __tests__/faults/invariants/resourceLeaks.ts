import { describeViolation } from '../support/trace';
import { findDifferentFields } from './comparison';

export function findResourceLeakViolations(trace) {
  return trace
    .getEvents('resourcesCounted')
    .flatMap(event =>
      findDifferentFields(event.actual, event.expected).map(name =>
        describeViolation(
          event,
          `${name} is ${event.actual[name]} without a connection, expected ${event.expected[name]}`,
        ),
      ),
    );
}
