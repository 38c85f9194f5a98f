function getOutcomeLabel({ command, result, reasonCode }) {
  const subject = command.payload.action === 'show' ? 'upload' : 'command';
  return `${subject} ${reasonCode ?? result}`;
}

function getTransitionLabels(previous, current) {
  const isConnected = current.connectionState === 'connected';
  return [
    previous.connectionState !== current.connectionState &&
      `${previous.connectionState} to ${current.connectionState}`,
    previous.snapshot !== null &&
      previous.snapshot.controllerId !== current.snapshot.controllerId &&
      'vehicle switch',
    isConnected && previous.isLive && !current.isLive && 'live to stale',
  ].filter(Boolean);
}

/** Names the situations in `trace`. An invariant proves nothing about one that never occurs. */
export function getCoverageLabels(trace, mtu) {
  const states = trace.getEvents('stateShown');
  return [
    ...trace.getEvents('commandEnded').map(getOutcomeLabel),
    ...states
      .slice(1)
      .flatMap((state, index) => getTransitionLabels(states[index], state)),
    ...trace
      .getEvents('faultInjected')
      .flatMap(({ faultType, characteristic }) => [
        `${faultType} on ${characteristic}`,
        `${faultType} at MTU ${mtu}`,
      ]),
  ];
}
