export const DAY_MS = 24 * 60 * 60 * 1000;

/** Changes the system time without running timers, as while the app is suspended. */
export function advanceClockByDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
}

/** Returns an array that receives the time of each call of `methodName`, in ms from now. */
export function recordCallTimes(target, methodName) {
  const startMs = Date.now();
  const callTimesMs = [];
  const originalMethod = target[methodName];
  jest.spyOn(target, methodName).mockImplementation((...parameters) => {
    callTimesMs.push(Date.now() - startMs);
    return originalMethod(...parameters);
  });
  return callTimesMs;
}
