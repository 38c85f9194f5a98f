import { screen } from '@testing-library/react-native';
import { renderConnectedApp } from '../../support/renderApp';
import {
  advanceTimeAndRender,
  pressButton,
  runPreset,
  selectOption,
} from '../../support/screenActions';

async function saveWorking({
  backendMode = 'accept',
  controllerMode = 'acknowledge',
}) {
  const app = await renderConnectedApp();
  app.backend.setMode(backendMode);
  app.controller.setMode(controllerMode);
  await selectOption('Incident status', 'Working');
  await pressButton('Save');
  return app;
}

it('marks a selection as not saved', async () => {
  await renderConnectedApp();

  await selectOption('Incident status', 'Working');

  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
});

it('says when both recipients have confirmed', async () => {
  await saveWorking({});

  expect(
    screen.getByText('Vehicle and incident system: working'),
  ).toBeOnTheScreen();
});

it.each([
  [
    { backendMode: 'refuse' },
    'Vehicle: working · Incident system: not reported',
  ],
  [
    { backendMode: 'silent' },
    'Vehicle: working · Incident system: not reported',
  ],
  [
    { controllerMode: 'refuse' },
    'Vehicle: not reported · Incident system: working',
  ],
])(
  'with %j, shows the last confirmed value of each',
  async (modes, expectedText) => {
    await saveWorking(modes);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it("shows the reason of the backend's refusal", async () => {
  await saveWorking({ backendMode: 'refuse' });

  expect(
    screen.getByText(
      /^The incident system refused your report. The request was not accepted/,
    ),
  ).toBeOnTheScreen();
});

it('says that a report is waiting after 5 s of silence', async () => {
  await saveWorking({ backendMode: 'silent' });

  await advanceTimeAndRender(5000);

  expect(screen.getByText(/^1 report is waiting/)).toBeOnTheScreen();
});

it('returns the selector to the confirmed status after a refusal by the controller', async () => {
  await saveWorking({ controllerMode: 'refuse' });

  expect(
    screen.getByText('Not reported', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('drops an unsaved selection when a preset reports a status', async () => {
  await renderConnectedApp();
  await selectOption('Incident status', 'Cleared');

  await runPreset('Accident');

  expect(screen.queryByText('Not saved yet')).not.toBeOnTheScreen();
});
