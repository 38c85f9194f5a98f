import { describeViolation } from '../support/trace';

function isSameFrames(first = [], second = []) {
  return (
    first.length === second.length &&
    first.every(
      ({ pixels, durationMs }, index) =>
        pixels === second[index].pixels &&
        durationMs === second[index].durationMs,
    )
  );
}

function isSameDisplay(first, second) {
  return (
    first.controllerId === second.controllerId &&
    first.content?.id === second.content?.id &&
    isSameFrames(first.content?.frames, second.content?.frames)
  );
}

/** Each request permits one change, so a failed upload that blanks the display is a violation too. */
function isRequestedChange(trace, change) {
  const countEvents = type =>
    trace
      .getEvents(type)
      .filter(
        event => event.index <= change.index && isSameDisplay(event, change),
      ).length;
  return countEvents('displayChanged') <= countEvents('displayRequested');
}

function findUnrequestedChanges(trace) {
  return trace
    .getEvents('displayChanged')
    .filter(change => !isRequestedChange(trace, change))
    .map(change =>
      describeViolation(
        change,
        `the display of ${change.controllerId} (${change.content?.name ?? 'blank'}) matches no request`,
      ),
    );
}

function findWrongPreviews(trace) {
  const framesByContentId = new Map(
    trace
      .getEvents('displayChanged')
      .map(({ content }) => [content?.id, content?.frames]),
  );
  return trace
    .getEvents('stateShown')
    .filter(
      ({ previewFrames, snapshot }) =>
        previewFrames !== null &&
        !isSameFrames(
          previewFrames,
          framesByContentId.get(snapshot.displayContentId),
        ),
    )
    .map(event =>
      describeViolation(
        event,
        `the preview of ${event.snapshot.contentName} differs from the display`,
      ),
    );
}

export function findDisplayContentViolations(trace) {
  return [...findUnrequestedChanges(trace), ...findWrongPreviews(trace)];
}
