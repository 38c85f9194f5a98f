import { screen } from '@testing-library/react-native';
import {
  renderConnectedApp,
  renderVehicleInState,
} from '../../support/renderApp';
import {
  advanceTimeAndRender,
  answerAlert,
  applyChange,
  getOpenAlert,
  pressButton,
  runPreset,
} from '../../support/screenActions';
import { getSystemImage } from '../../support/systemImages';

async function runRefusedPreset(name) {
  const app = await renderConnectedApp();
  app.controller.setMode('refuse');
  await runPreset(name);
  app.controller.setMode('acknowledge');
  return app;
}

async function retryAndRaise(app) {
  await pressButton('Retry failed steps');
  await answerAlert(app, 'Raise');
}

it("does not raise the mast once the preset's image has been replaced", async () => {
  const app = await renderVehicleInState({ parkingBrake: false });
  await runPreset('Accident');
  await applyChange(() => app.controller.showContent(getSystemImage('queue')));
  await applyChange(() => app.controller.updateState({ parkingBrake: true }));

  await retryAndRaise(app);

  expect(app.controller.getState().mastState).toBe('down');
});

it('asks first when the image would oppose an arrow that came on after Start', async () => {
  const app = await runRefusedPreset('Pass left');
  await pressButton('Arrow right', 'switch');

  await pressButton('Retry failed steps');

  expect(getOpenAlert(app).title).toBe('Image and arrow point opposite ways');
});

it('does not record a second report when only the controller refused the first', async () => {
  const app = await runRefusedPreset('Accident');

  await retryAndRaise(app);

  expect(app.backend.getChanges()).toHaveLength(1);
});

it('sends a report again that the backend refused', async () => {
  const { backend } = await renderConnectedApp();
  backend.setMode('refuse');
  await runPreset('Accident');
  backend.setMode('accept');

  await pressButton('Retry failed steps');

  expect(backend.getChanges()).toMatchObject([{ incidentStatus: 'onScene' }]);
});

it('is still offered after connecting to the same vehicle again', async () => {
  const { controller } = await runRefusedPreset('Accident');
  await applyChange(() => controller.setMode('drop'));
  await advanceTimeAndRender(6000);
  controller.setMode('acknowledge');

  await pressButton(/^Inspection 14/);

  expect(
    screen.getByRole('button', { name: 'Retry failed steps' }),
  ).toBeEnabled();
});
