import { AMBER_ON, RAISE, STOP } from '../../../support/commands';
import { createRefusal, OK, TIMEOUT } from '../../../support/outcomes';
import { createInjector, stallFirstWrite } from '../../../support/packetFaults';
import { trackPromise } from '../../../support/promises';
import { NOISE_CONTENT, SOLID_CONTENT } from './support/fixtures';
import { connectClient } from './support/testLink';

it('repeats every 250 ms with the same request id', async () => {
  const { client, controller, getRequests } = await connectClient();
  controller.setMode('neverAcknowledge');

  client.sendCommand(STOP);
  await jest.advanceTimersByTimeAsync(750);

  expect(getRequests().map(({ requestId }) => requestId)).toEqual([3, 3, 3, 3]);
});

it('ends the repeats at the acknowledgement', async () => {
  const { client, getRequests, setInjector } = await connectClient();
  setInjector(createInjector('request', { type: 'drop' }, index => index < 2));

  client.sendCommand(STOP);
  await jest.advanceTimersByTimeAsync(5000);

  expect(getRequests()).toHaveLength(3);
});

it('times out after 5 s of repeats', async () => {
  const { client, controller } = await connectClient();
  controller.setMode('neverAcknowledge');

  const outcome = trackPromise(client.sendCommand(STOP));
  await jest.advanceTimersByTimeAsync(5000);

  expect(outcome.value).toEqual(TIMEOUT);
});

it('is confirmed by a repeat when the acknowledgement is lost', async () => {
  const { client, setInjector } = await connectClient();
  setInjector(
    createInjector('response', { type: 'drop' }, index => index === 0),
  );

  const outcome = trackPromise(client.sendCommand(STOP));
  await jest.advanceTimersByTimeAsync(250);

  expect(outcome.value).toEqual(OK);
});

it('cancels a queued mast command', async () => {
  const { client, setInjector } = await connectClient();
  setInjector(stallFirstWrite(100));
  client.refreshStatus();
  const raiseOutcome = client.sendCommand(RAISE);

  client.sendCommand(STOP);

  expect(await raiseOutcome).toEqual(createRefusal('CANCELLED'));
});

it('abandons a partly written Raise', async () => {
  const { client, controller } = await connectClient({ mtu: 23 });
  client.sendCommand(RAISE);

  client.sendCommand(STOP);
  await jest.advanceTimersByTimeAsync(5000);

  expect(controller.executedCommands).toEqual([STOP]);
});

it('pre-empts a partly written command, which then runs once', async () => {
  const { client, controller } = await connectClient({ mtu: 23 });
  client.sendCommand(AMBER_ON);

  client.sendCommand(STOP);
  await jest.advanceTimersByTimeAsync(0);

  expect(controller.executedCommands).toEqual([STOP, AMBER_ON]);
});

it('lets a pre-empted ShowContent finish under its new request id', async () => {
  const link = await connectClient({ mtu: 23 });
  const uploadOutcome = link.showContent(SOLID_CONTENT);

  link.client.sendCommand(STOP);

  expect(await uploadOutcome).toEqual(OK);
});

it('is written before the waiting chunks of an upload', async () => {
  const link = await connectClient();
  const previousPacketCount = link.packets.length;
  link.showContent(NOISE_CONTENT);

  await link.client.sendCommand(STOP);

  expect(
    link.packets.slice(previousPacketCount, previousPacketCount + 2),
  ).toMatchObject([
    { characteristic: 'request' },
    { characteristic: 'request' },
  ]);
});

it('keeps a delayed Raise from running after the Stop that followed it', async () => {
  const { client, controller, setInjector } = await connectClient();
  setInjector(
    createInjector(
      'request',
      { type: 'delay', delayMs: 1000 },
      index => index === 0,
    ),
  );
  client.sendCommand(RAISE);

  client.sendCommand(STOP);
  await jest.advanceTimersByTimeAsync(2000);

  expect(controller.executedCommands).toEqual([STOP]);
});

it.each([
  ['its acknowledgement is lost', 'response', { type: 'drop' }],
  [
    'a copy of it arrives late',
    'request',
    { type: 'duplicate', delayMs: 1000 },
  ],
  ['its first write arrives late', 'request', { type: 'delay', delayMs: 1000 }],
])('does not stop a later Raise when %s', async (_, characteristic, fault) => {
  const { client, controller, setInjector } = await connectClient();
  setInjector(createInjector(characteristic, fault, index => index === 0));
  client.sendCommand(STOP);

  client.sendCommand(RAISE);
  await jest.advanceTimersByTimeAsync(5000);

  expect(controller.executedCommands).toEqual([STOP, RAISE]);
});

it('does not stop a move that the cab panel starts between two repeats', async () => {
  const { client, controller, setInjector } = await connectClient();
  setInjector(
    createInjector('response', { type: 'drop' }, index => index === 0),
  );
  client.sendCommand(STOP);
  await jest.advanceTimersByTimeAsync(100);

  controller.moveMast('raise');
  await jest.advanceTimersByTimeAsync(1000);

  expect(controller.getState().mastState).toBe('rising');
});

it('still runs when its first write is lost and another command follows', async () => {
  const { client, controller, setInjector } = await connectClient();
  setInjector(
    createInjector('request', { type: 'drop' }, index => index === 0),
  );
  client.sendCommand(STOP);

  client.sendCommand(AMBER_ON);
  await jest.advanceTimersByTimeAsync(250);

  expect(controller.executedCommands).toEqual([STOP, AMBER_ON]);
});

it('shares the outcome of a second Stop that overtakes it', async () => {
  const { client, setInjector } = await connectClient();
  setInjector(
    createInjector('request', { type: 'drop' }, index => index === 0),
  );

  const outcomes = await Promise.all([
    client.sendCommand(STOP),
    client.sendCommand(STOP),
  ]);

  expect(outcomes).toEqual([OK, OK]);
});

it('is not confirmed by an earlier Stop', async () => {
  const { client, setInjector } = await connectClient();
  setInjector(createInjector('request', { type: 'drop' }, index => index > 0));
  client.sendCommand(STOP);

  const outcome = trackPromise(client.sendCommand(STOP));
  await jest.advanceTimersByTimeAsync(5000);

  expect(outcome.value).toEqual(TIMEOUT);
});

it('repeats only the newest of several Stops', async () => {
  const { client, controller, getRequests } = await connectClient();
  controller.setMode('neverAcknowledge');

  client.sendCommand(STOP);
  client.sendCommand(STOP);
  await jest.advanceTimersByTimeAsync(500);

  expect(getRequests().map(({ requestId }) => requestId)).toEqual([3, 4, 4, 4]);
});
