import { createDevCredentials } from '../../../../dev/controller/devCredentials';
import {
  AMBER_ON,
  ARROW_LEFT,
  RAISE,
  SET_PLATE,
} from '../../../support/commands';
import { createRefusal, OK, TIMEOUT } from '../../../support/outcomes';
import { createInjector, stallFirstWrite } from '../../../support/packetFaults';
import { trackPromise } from '../../../support/promises';
import { connectClient } from './support/testLink';

it.each([
  [RAISE, { mastState: 'rising' }],
  [AMBER_ON, { signals: { amber: true, arrow: 'none' } }],
  [ARROW_LEFT, { signals: { amber: false, arrow: 'left' } }],
  [
    { type: 'incident', payload: { incidentStatus: 'onScene' } },
    { incidentStatus: 'onScene' },
  ],
  [SET_PLATE, { linkedPlate: 'AB-12-CD' }],
])(
  'emits the new status before %j resolves',
  async (command, expectedStatus) => {
    const { client, statuses } = await connectClient({
      credentials: createDevCredentials({ isAdmin: true }),
    });

    await client.sendCommand(command);

    expect(statuses.at(-1)).toMatchObject(expectedStatus);
  },
);

it.each([
  { type: 'signal', payload: { amber: false } },
  { type: 'signal', payload: { arrow: 'none' } },
  { type: 'signal', payload: { amber: false, arrow: 'none' } },
  { type: 'incident', payload: { incidentStatus: 'none' } },
])(
  'transmits exactly the fields of %j, although they are protobuf defaults',
  async command => {
    const { client, controller } = await connectClient();

    await client.sendCommand(command);

    expect(controller.executedCommands).toStrictEqual([command]);
  },
);

it("returns the controller's reason code", async () => {
  const { client, controller } = await connectClient();
  controller.updateState({ parkingBrake: false });

  expect(await client.sendCommand(RAISE)).toEqual(
    createRefusal('PARKING_BRAKE_OFF'),
  );
});

it.each([
  [4999, 'pending'],
  [5000, TIMEOUT],
])(
  'after %i ms without an acknowledgement the outcome is %j',
  async (elapsedMs, expectedOutcome) => {
    const { client, controller } = await connectClient();
    controller.setMode('neverAcknowledge');
    const outcome = trackPromise(client.sendCommand(AMBER_ON));

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(outcome.value).toEqual(expectedOutcome);
  },
);

it('does not resend a command that timed out', async () => {
  const { client, controller, getRequestTypes } = await connectClient();
  controller.setMode('neverAcknowledge');

  client.sendCommand(RAISE);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(getRequestTypes()).toEqual(['moveMast', 'getStatus']);
});

it('reads the status after a command whose acknowledgement was lost', async () => {
  const { client, statuses, setInjector } = await connectClient();
  setInjector(
    createInjector('response', { type: 'drop' }, index => index === 0),
  );

  client.sendCommand(AMBER_ON);
  await jest.advanceTimersByTimeAsync(5000);

  expect(statuses.at(-1).signals.amber).toBe(true);
});

it('discards a command that is still queued after 5 s', async () => {
  const { client, controller, setInjector } = await connectClient();
  setInjector(stallFirstWrite(6000));
  client.refreshStatus();

  client.sendCommand(RAISE);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(controller.executedCommands).toEqual([]);
});

it('discards a queued command whose 5 s passed while timers were paused', async () => {
  const { client, controller, setInjector } = await connectClient();
  setInjector(stallFirstWrite(100));
  client.refreshStatus();
  client.sendCommand(RAISE);

  jest.setSystemTime(Date.now() + 60_000);
  await jest.advanceTimersByTimeAsync(100);

  expect(controller.executedCommands).toEqual([]);
});

it('writes the next command after a failed write', async () => {
  const { client, setInjector } = await connectClient();
  setInjector(stallFirstWrite(1000));
  client.sendCommand(AMBER_ON);

  const outcome = trackPromise(client.sendCommand(ARROW_LEFT));
  await jest.advanceTimersByTimeAsync(1000);

  expect(outcome.value).toEqual(OK);
});

it('writes commands, polls and downloads in that order, with increasing ids', async () => {
  const { client, getRequests, setInjector } = await connectClient();
  setInjector(stallFirstWrite(100));
  client.refreshStatus();

  client.readCatalogue();
  client.refreshStatus();
  client.sendCommand(AMBER_ON);
  await jest.advanceTimersByTimeAsync(100);

  expect(getRequests()).toMatchObject([
    { requestId: 3, body: { $case: 'getStatus' } },
    { requestId: 4, body: { $case: 'setSignals' } },
    { requestId: 5, body: { $case: 'getStatus' } },
    { requestId: 6, body: { $case: 'getCatalogue' } },
  ]);
});

it.each([23, 185])(
  'runs a command once when every packet is duplicated at MTU %i',
  async mtu => {
    const { client, controller, setInjector } = await connectClient({ mtu });
    setInjector(() => ({ type: 'duplicate' }));

    await client.sendCommand(AMBER_ON);
    await jest.advanceTimersByTimeAsync(0);

    expect(controller.executedCommands).toEqual([AMBER_ON]);
  },
);

it('refuses a command above the message limit', async () => {
  const { client } = await connectClient();

  const outcome = await client.sendCommand({
    type: 'plate',
    payload: { linkedPlate: 'A'.repeat(2000) },
  });

  expect(outcome).toEqual(createRefusal('INVALID_REQUEST'));
});
