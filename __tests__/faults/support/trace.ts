/**
 * A trace is the ordered events of one sequence. Each has `type`, `index`, `timeMs` and these fields:
 *
 * commandRequested   linkId, command: the user asked for it, directly or in a preset
 * commandStarted     linkId, command, entryId: the app logged it as pending
 * commandEnded       linkId, command, entryId, result, reasonCode: the app logged its outcome
 * commandExecuted    linkId, command: a controller ran it for this phone
 * uploadProgressed   the progress bar advanced
 * displayRequested   controllerId, content: by either phone or the cab panel
 * displayChanged     controllerId, content
 * statusReported     status
 * foregroundChanged  isForeground
 * faultInjected      characteristic, faultType
 * stateShown         connectionState, controllerId, snapshot, isLive, previewFrames
 * resourcesCounted   actual, expected
 * refreshElapsed     status, frames: the vehicle's true state, one refresh after the last fault
 *
 * `linkId` numbers this phone's connections, and is null while there is none.
 * A null `content` is a blank display.
 */
export function createTrace() {
  const startTimeMs = Date.now();
  const events = [];

  return {
    startTimeMs,

    addEvent(type, fields = {}) {
      const timeMs = Date.now() - startTimeMs;
      events.push({ type, index: events.length, timeMs, ...fields });
    },

    getEvents: type => events.filter(event => event.type === type),

    /** Returns the last event of `type` that precedes `laterEvent`. */
    findPreviousEvent: (type, laterEvent) =>
      events.findLast(
        event => event.type === type && event.index < laterEvent.index,
      ),
  };
}

export function describeViolation(event, description) {
  return `At ${event.timeMs} ms: ${description}`;
}
