import { BLANK, STOP } from '../support/commands';
import {
  advanceTime,
  connectVehicle,
  createConnectedApp,
} from '../support/createTestApp';
import { sendCommand } from '../support/storeActions';
import { getSystemImage } from '../support/systemImages';

function createSteps(content = getSystemImage('pass-left')) {
  return [
    { control: 'amber', amber: 'on' },
    { control: 'display', content },
    { control: 'arrow', arrow: 'left' },
    { control: 'mast', action: 'raise' },
    { control: 'incident', incidentStatus: 'onScene' },
  ];
}

function startRun(app, steps = createSteps()) {
  app.stores.presetRun.getState().startRun('Pass left', steps);
}

function getResults(app) {
  const { steps } = app.stores.presetRun.getState().run;
  return Object.fromEntries(
    steps.map(({ control, outcome }) => [
      control,
      outcome.cause ?? outcome.result,
    ]),
  );
}

function getExecutedTypes(app) {
  return app.controller.executedCommands.map(command => command.type);
}

/** Calls `listener` once, just before the step for `control` sends its command. */
function runBeforeStep(app, control, listener) {
  const unsubscribe = app.stores.presetRun.subscribe(() => {
    if (getResults(app)[control] === 'running') {
      unsubscribe();
      listener();
    }
  });
}

async function runWithDisplayInMode(mode, steps = createSteps()) {
  const app = await createConnectedApp();
  runBeforeStep(app, 'display', () => app.controller.setMode(mode));
  runBeforeStep(app, 'arrow', () => app.controller.setMode('acknowledge'));
  startRun(app, steps);
  await advanceTime(6000);
  return app;
}

it('runs the steps in order, without waiting for the mast to finish', async () => {
  const app = await createConnectedApp();

  startRun(app);
  await advanceTime();

  expect(getExecutedTypes(app)).toEqual([
    'signal',
    'display',
    'signal',
    'mast',
    'incident',
  ]);
});

it('starts a step only after the previous one has ended', async () => {
  const app = await createConnectedApp();
  app.controller.setMode('neverAcknowledge');

  startRun(app);
  await advanceTime(4000);

  expect(getResults(app)).toMatchObject({
    amber: 'running',
    display: 'waiting',
  });
});

describe('a failed display step', () => {
  it.each([
    ['refuse', 'refused'],
    ['neverAcknowledge', 'timeout'],
  ])(
    'in controller mode %s skips the arrow and the mast, but not the report',
    async (mode, expectedResult) => {
      const app = await runWithDisplayInMode(mode);

      expect(getResults(app)).toEqual({
        amber: 'ok',
        display: expectedResult,
        arrow: 'displayFailed',
        mast: 'displayFailed',
        incident: 'ok',
      });
    },
  );

  it('does not block switching the arrow off or lowering the mast', async () => {
    const app = await runWithDisplayInMode('refuse', [
      { control: 'display', content: 'blank' },
      { control: 'arrow', arrow: 'none' },
      { control: 'mast', action: 'lower' },
    ]);

    expect(getResults(app)).toEqual({
      display: 'refused',
      arrow: 'ok',
      mast: 'ok',
    });
  });

  it('includes content that is unavailable', async () => {
    const app = await createConnectedApp();

    startRun(app, createSteps('unavailable'));
    await advanceTime();

    expect(getExecutedTypes(app)).toEqual(['signal', 'incident']);
  });

  it('is retried with the steps that it skipped, and no others', async () => {
    const app = await runWithDisplayInMode('refuse');

    app.stores.presetRun.getState().retryFailedSteps();
    await advanceTime();

    expect(getExecutedTypes(app)).toEqual([
      'signal',
      'incident',
      'display',
      'signal',
      'mast',
    ]);
  });
});

it.each([
  ['refuse', 'refused'],
  ['neverAcknowledge', 'timeout'],
])(
  'continues after an arrow step in controller mode %s',
  async (mode, expectedResult) => {
    const app = await createConnectedApp();
    runBeforeStep(app, 'arrow', () => app.controller.setMode(mode));
    runBeforeStep(app, 'mast', () => app.controller.setMode('acknowledge'));

    startRun(app);
    await advanceTime(6000);

    expect(getResults(app)).toMatchObject({
      arrow: expectedResult,
      mast: 'ok',
      incident: 'ok',
    });
  },
);

describe('a manual command', () => {
  it('Stop cancels the mast step and no other', async () => {
    const app = await createConnectedApp();

    startRun(app);
    await sendCommand(app, STOP);

    expect(getResults(app)).toEqual({
      amber: 'ok',
      display: 'ok',
      arrow: 'ok',
      mast: 'overridden',
      incident: 'ok',
    });
  });

  it('"all off" leaves both signals off', async () => {
    const app = await createConnectedApp();

    startRun(app);
    await sendCommand(app, {
      type: 'signal',
      payload: { amber: false, arrow: 'none' },
    });

    expect(app.controller.getState().signals).toEqual({
      amber: false,
      arrow: 'none',
    });
  });

  it('Blank cancels the display step and the steps that need its image', async () => {
    const app = await createConnectedApp();

    startRun(app);
    await sendCommand(app, BLANK);

    expect(getResults(app)).toMatchObject({
      display: 'overridden',
      arrow: 'displayFailed',
      mast: 'displayFailed',
    });
  });

  it('keeps a failed step from being retried', async () => {
    const app = await runWithDisplayInMode('refuse');
    await sendCommand(app, STOP);

    app.stores.presetRun.getState().retryFailedSteps();
    await advanceTime();

    expect(app.controller.getState().mastState).toBe('down');
  });
});

it('cancels all remaining steps on a lost link, although the link returns', async () => {
  const app = await createConnectedApp();
  runBeforeStep(app, 'arrow', () => app.bleTransport.disconnectAll());

  startRun(app);
  await advanceTime(10_000);

  expect(getResults(app)).toMatchObject({
    mast: 'linkLost',
    incident: 'linkLost',
  });
});

it('drops the remaining steps when another preset starts', async () => {
  const app = await createConnectedApp();

  startRun(app);
  startRun(app, [{ control: 'incident', incidentStatus: 'cleared' }]);
  await advanceTime();

  expect(getExecutedTypes(app)).toEqual(['signal', 'incident']);
});

it('offers no retry on another vehicle', async () => {
  const app = await runWithDisplayInMode('refuse');

  await connectVehicle(app, app.controllers[1]);

  expect(app.stores.presetRun.getState().run).toBeNull();
});
