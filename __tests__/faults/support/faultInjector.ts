/**
 * Each rule lets `skipCount` packets of its `characteristic` pass, then applies its `fault` to the
 * next `packetCount`. The rules of one characteristic apply one after another.
 */
export function createFaultInjector() {
  let rules = [];
  let lastFaultEndTimeMs = 0;

  return {
    addRule(rule) {
      rules.push({ ...rule });
    },

    injectFault(packet) {
      const rule = rules.find(
        ({ characteristic, packetCount }) =>
          characteristic === packet.characteristic && packetCount > 0,
      );
      if (rule === undefined) {
        return null;
      }
      if (rule.skipCount > 0) {
        rule.skipCount -= 1;
        return null;
      }
      rule.packetCount -= 1;
      const { fault } = rule;
      lastFaultEndTimeMs = Math.max(
        lastFaultEndTimeMs,
        Date.now() + (fault.delayMs ?? fault.durationMs ?? 0),
      );
      return fault;
    },

    clearRules() {
      rules = [];
    },

    /** The time until every delayed packet has arrived and every stalled write has failed. */
    getRemainingFaultMs: () => Math.max(0, lastFaultEndTimeMs - Date.now()),
  };
}
