import { firstValueFrom } from 'rxjs';
import { createFakeControllers } from '../../../dev/controller/fakeFleet';
import {
  createCatalogue,
  SOLID_CONTENT,
} from '../../shared/services/controller/support/fixtures';
import { connectClient } from '../../shared/services/controller/support/testLink';
import { AMBER_ON, LOWER, RAISE } from '../../support/commands';
import { createRefusal, OK } from '../../support/outcomes';

describe('mast', () => {
  it.each([
    [2000, 'rising', 50],
    [3999, 'rising', 95],
    [4000, 'up', 100],
  ])(
    '%i ms after Raise is %s at %i percent',
    (elapsedMs, mastState, mastPositionPercent) => {
      const [controller] = createFakeControllers();

      controller.moveMast('raise');
      jest.advanceTimersByTime(elapsedMs);

      expect(controller.getState()).toMatchObject({
        mastState,
        mastPositionPercent,
      });
    },
  );

  it.each([
    ['Stop', controller => controller.moveMast('stop')],
    [
      'releasing the brake',
      controller => controller.updateState({ parkingBrake: false }),
    ],
    ['a reboot', controller => controller.reboot()],
  ])('stays partly raised after %s', (_, interruptMove) => {
    const [controller] = createFakeControllers();
    controller.moveMast('raise');
    jest.advanceTimersByTime(1000);

    interruptMove(controller);
    jest.advanceTimersByTime(5000);

    expect(controller.getState()).toMatchObject({
      mastState: 'up',
      mastPositionPercent: 25,
    });
  });

  it('finishes an accepted move after link loss', async () => {
    const { client, controller, transport } = await connectClient();
    await client.sendCommand(RAISE);

    transport.disconnectAll();
    await jest.advanceTimersByTimeAsync(4000);

    expect(controller.getState().mastPositionPercent).toBe(100);
  });

  it('refuses Raise in a fault', async () => {
    const { client, controller } = await connectClient();
    controller.updateState({ mastState: 'fault' });

    expect(await client.sendCommand(RAISE)).toEqual(
      createRefusal('MAST_FAULT'),
    );
  });

  it.each([{ mastState: 'fault' }, { mastState: 'up', parkingBrake: false }])(
    'lowers with %j',
    async changes => {
      const { client, controller } = await connectClient();
      controller.updateState({ ...changes, mastPositionPercent: 50 });

      await client.sendCommand(LOWER);
      await jest.advanceTimersByTimeAsync(2000);

      expect(controller.getState().mastState).toBe('down');
    },
  );
});

describe('modes', () => {
  it.each([
    [RAISE, 'MAST_INTERLOCKED'],
    [AMBER_ON, 'BUSY'],
  ])('refuse answers %j with %s', async (command, expectedReasonCode) => {
    const { client, controller } = await connectClient();
    controller.setMode('refuse');

    expect(await client.sendCommand(command)).toEqual(
      createRefusal(expectedReasonCode),
    );
  });

  it.each(['refuse', 'neverAcknowledge'])('%s runs no command', async mode => {
    const link = await connectClient();
    link.controller.setMode(mode);

    link.client.sendCommand(AMBER_ON);
    link.showContent(SOLID_CONTENT);
    await jest.advanceTimersByTimeAsync(5000);

    expect(link.controller.executedCommands).toEqual([]);
  });

  it.each(['refuse', 'neverAcknowledge'])(
    '%s still connects and reports status',
    async mode => {
      const [controller] = createFakeControllers();
      controller.setMode(mode);

      const { client } = await connectClient({ controller });

      expect(await client.refreshStatus()).toEqual(OK);
    },
  );

  it('drop closes open links', async () => {
    const link = await connectClient();

    link.controller.setMode('drop');

    expect(link.error.code).toBe('linkLost');
  });

  it('drop refuses new links', async () => {
    const [controller] = createFakeControllers();
    controller.setMode('drop');

    const { error } = await connectClient({ controller });

    expect(error.code).toBe('connectFailed');
  });
});

it('restores display, signals and incident status after a reboot', async () => {
  const link = await connectClient();
  await link.showContent(SOLID_CONTENT);
  link.controller.updateState({
    signals: { amber: true, arrow: 'left' },
    incidentStatus: 'working',
  });

  link.controller.reboot();
  const { statuses } = await connectClient({ controller: link.controller });

  expect(statuses).toMatchObject([
    {
      contentName: 'Solid',
      signals: { amber: true, arrow: 'left' },
      incidentStatus: 'working',
    },
  ]);
});

it('reports its catalogue version in the handshake', async () => {
  const [controller] = createFakeControllers();
  controller.setCatalogue(createCatalogue(7));

  const { client } = await connectClient({ controller });

  expect(client.info.catalogueVersion).toBe(7);
});

it('publishes each status as the app must decode it', async () => {
  const link = await connectClient();
  const reportedStatus = firstValueFrom(link.controller.reportedStatus$);

  await link.showContent(SOLID_CONTENT);

  expect(link.statuses.at(-1)).toEqual({
    ...(await reportedStatus),
    takenAt: expect.any(String),
  });
});
