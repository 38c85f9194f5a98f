/** Returns an injector that applies `fault` to the packets of `characteristic` whose index `isSelected` accepts. */
export function createInjector(characteristic, fault, isSelected = () => true) {
  let packetCount = 0;
  return packet =>
    packet.characteristic === characteristic && isSelected(packetCount++)
      ? fault
      : null;
}

export function stallFirstWrite(durationMs) {
  return createInjector(
    'request',
    { type: 'stall', durationMs },
    index => index === 0,
  );
}

export function dropChunksFrom(firstIndex) {
  return createInjector(
    'upload',
    { type: 'drop' },
    index => index >= firstIndex,
  );
}

export function dropAllPackets(app) {
  app.bleTransport.setFaultInjector(() => ({ type: 'drop' }));
}
