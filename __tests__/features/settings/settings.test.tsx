import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { INSPECTOR } from '../../support/createTestApp';
import {
  renderConnectedApp,
  renderRestartedApp,
  renderSignedInApp,
} from '../../support/renderApp';
import {
  answerAlert,
  getOpenAlert,
  openTab,
  pressButton,
} from '../../support/screenActions';

async function renderSettings() {
  const app = await renderSignedInApp();
  await openTab('Settings');
  return app;
}

it('shows the signed-in user', async () => {
  await renderSettings();

  expect(screen.getByText(INSPECTOR.email)).toBeOnTheScreen();
});

it("prefers the stored language to the phone's after a restart", async () => {
  const app = await renderSettings();
  await pressButton('Nederlands', 'radio');

  await renderRestartedApp(app);

  expect(screen.getByRole('tab', { name: 'Instellingen' })).toBeOnTheScreen();
});

it('opens Sign-in after Sign out', async () => {
  const app = await renderSettings();

  await pressButton('Sign out');
  await answerAlert(app, 'Sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('warns about an unsent report before Sign out', async () => {
  const app = await renderConnectedApp();
  app.backend.setMode('offline');
  await pressButton('Save');
  await openTab('Settings');

  await pressButton('Sign out');

  expect(getOpenAlert(app).message).toMatch(
    /^1 report has not reached the incident system/,
  );
});

it('lists the command, time, vehicle, result and reason in the command log', async () => {
  jest.setSystemTime(new Date(2027, 2, 1, 14, 32, 5));
  const { controller } = await renderConnectedApp();
  controller.setMode('refuse');
  await pressButton('Amber', 'switch');
  await pressButton(/^The vehicle is busy/, 'alert');
  await openTab('Settings');

  await pressButton('Command log');

  expect(screen.root).toHaveTextContent(
    /Amber on.*1 Mar 14:32:05 · Inspection 14.*Not carried out.*The vehicle is busy/,
  );
});

it('shows the version in About', async () => {
  await renderSettings();

  await pressButton('About and licences');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

it("opens a library's licence from About", async () => {
  await renderSettings();
  await pressButton('About and licences');

  await pressButton('@babel/runtime, MIT');

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
