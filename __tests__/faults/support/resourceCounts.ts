import { isMastMoving } from '../../../src/shared/types/status';
import { getOpenLinkId } from './recorders';

export function countResources({ controllers, connections, device, links }) {
  const subjects = [
    device.isForeground$,
    ...controllers.map(controller => controller.state$),
    ...connections.map(connection => connection.notifications$),
  ];
  // A fake vehicle runs one timer of its own while its mast moves.
  const mastTimerCount = controllers.filter(controller =>
    isMastMoving(controller.getState().mastState),
  ).length;
  return {
    linkCount: links.filter(link => link.isOpen).length,
    timerCount: jest.getTimerCount() - mastTimerCount,
    subscriptionCount: subjects.flatMap(subject => subject.observers).length,
  };
}

/**
 * Without a connection the app may hold what it held before its first one, plus the wait between
 * two reconnect attempts. Returns null during a connection or an attempt.
 */
function getExpectedCounts(system) {
  const { device, idleCounts, stores } = system;
  const { connectionState } = stores.connection.getState();
  if (connectionState === 'lost' && getOpenLinkId(system) === null) {
    return {
      timerCount: idleCounts.timerCount + (device.isForeground$.value ? 1 : 0),
      subscriptionCount: idleCounts.subscriptionCount + 1,
    };
  }
  return connectionState === 'disconnected' ? idleCounts : null;
}

export function recordResourceCounts(system) {
  const expected = getExpectedCounts(system);
  if (expected !== null) {
    const actual = countResources(system);
    system.trace.addEvent('resourcesCounted', { actual, expected });
  }
}
