import { AMBER_ON, BLANK, RAISE } from '../support/commands';
import { advanceTime, createConnectedApp } from '../support/createTestApp';
import { sendCommand } from '../support/storeActions';
import { getLogEntries, getToast } from '../support/storeQueries';
import { getSystemImage } from '../support/systemImages';

it.each([
  ['acknowledge', 'ok'],
  ['refuse', 'refused'],
  ['neverAcknowledge', 'timeout'],
])(
  'logs a command in controller mode %s as %s',
  async (mode, expectedResult) => {
    const app = await createConnectedApp();
    app.controller.setMode(mode);

    await sendCommand(app, AMBER_ON, 5000);

    expect(getLogEntries(app)).toMatchObject([
      {
        ...AMBER_ON,
        controllerId: app.controller.serialNumber,
        result: expectedResult,
      },
    ]);
  },
);

it('keeps an unanswered command pending for 5 s', async () => {
  const app = await createConnectedApp();
  app.controller.setMode('neverAcknowledge');

  await sendCommand(app, AMBER_ON, 4999);

  expect(getLogEntries(app)[0].result).toBe('pending');
});

it('shows a red toast on a timeout', async () => {
  const app = await createConnectedApp();
  app.controller.setMode('neverAcknowledge');

  await sendCommand(app, AMBER_ON, 5000);

  expect(getToast(app)).toEqual({
    tone: 'error',
    text: 'No response from vehicle',
  });
});

it.each([
  ['en', 'The mast is interlocked. Check the vehicle.'],
  ['nl', 'De mast is vergrendeld. Controleer het voertuig.'],
])(
  'shows the reason of a refusal in language %s',
  async (language, expectedText) => {
    const app = await createConnectedApp({ language });
    app.controller.setMode('refuse');

    await sendCommand(app, RAISE);

    expect(getToast(app).text).toBe(expectedText);
  },
);

it.each([
  ['acknowledge', 'success'],
  ['refuse', 'error'],
])(
  'in controller mode %s, gives the %s haptic',
  async (mode, expectedHaptic) => {
    const app = await createConnectedApp();
    app.controller.setMode(mode);

    await sendCommand(app, AMBER_ON);

    expect(app.device.haptics).toEqual([expectedHaptic]);
  },
);

it.each([
  ['acknowledge', 'Confirmed: Amber on'],
  ['neverAcknowledge', 'No response from vehicle'],
])('in controller mode %s, announces "%s"', async (mode, expectedText) => {
  const app = await createConnectedApp();
  app.controller.setMode(mode);

  await sendCommand(app, AMBER_ON, 5000);

  expect(app.device.announcements).toEqual([expectedText]);
});

it('does not send Raise while the parking brake is reported off', async () => {
  const app = await createConnectedApp();
  app.controller.updateState({ parkingBrake: false });
  await advanceTime();
  const onPacket = jest.fn(() => null);
  app.bleTransport.setFaultInjector(onPacket);

  await sendCommand(app, RAISE);

  expect(onPacket).not.toHaveBeenCalled();
});

it('does not run a command from a lost link after the reconnect', async () => {
  const app = await createConnectedApp();
  app.bleTransport.disconnectAll();
  await advanceTime();

  await sendCommand(app, AMBER_ON, 10_000);

  expect(app.controller.executedCommands).toEqual([]);
});

it('shows no toast for an upload that Blank cancelled', async () => {
  const app = await createConnectedApp();

  app.stores.display.getState().sendContent(getSystemImage('accident'));
  await sendCommand(app, BLANK);

  expect(getLogEntries(app)[1].message).toBe('CANCELLED');
  expect(getToast(app)).toBeNull();
});

it('runs a command when the log cannot be written', async () => {
  const app = await createConnectedApp();
  jest.spyOn(app.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await sendCommand(app, AMBER_ON);

  expect(app.controller.executedCommands).toEqual([AMBER_ON]);
});
