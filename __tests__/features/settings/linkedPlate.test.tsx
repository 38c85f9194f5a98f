import { screen } from '@testing-library/react-native';
import { ADMIN } from '../../support/createTestApp';
import { renderConnectedApp } from '../../support/renderApp';
import {
  advanceTimeAndRender,
  openTab,
  pressButton,
  typeText,
} from '../../support/screenActions';

async function sendPlate(
  plate,
  { backendMode = 'accept', controllerMode = 'acknowledge' } = {},
) {
  const app = await renderConnectedApp({ account: ADMIN });
  app.backend.setMode(backendMode);
  app.controller.setMode(controllerMode);
  await openTab('Settings');
  await typeText('New plate', plate);
  await pressButton('Send');
  return app;
}

it.each(['Control', 'Vehicles', 'Status'])(
  'shows the new plate on %s',
  async tabName => {
    await sendPlate('ab 12 cd');

    await openTab(tabName);

    expect(screen.getByText('AB-12-CD')).toBeOnTheScreen();
  },
);

it.each([
  ['ab-12', 'A plate has 6 letters or digits, such as AB-12-CD.'],
  ['ab.12.cd', 'Use only the letters A to Z, digits and hyphens.'],
])('explains why %j is not a plate', async (plate, expectedText) => {
  await sendPlate(plate);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['refuse', 'Only a fleet administrator may do this.'],
  ['silent', /^No response from the incident system/],
])(
  'in backend mode %s, says why the plate did not change',
  async (backendMode, expectedText) => {
    await sendPlate('ab-12-cd', { backendMode });

    await advanceTimeAndRender(5000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('keeps the typed plate after a failure', async () => {
  await sendPlate('ab-12-cd', { backendMode: 'offline' });

  expect(screen.getByLabelText('New plate')).toHaveDisplayValue('ab-12-cd');
});

describe('when only the backend confirmed', () => {
  it('says that the vehicle has not confirmed the plate', async () => {
    await sendPlate('ab-12-cd', { controllerMode: 'refuse' });

    expect(
      screen.getByText('The vehicle has not confirmed AB-12-CD.'),
    ).toBeOnTheScreen();
  });

  it('sends the plate to the controller on a retry', async () => {
    const { controller } = await sendPlate('ab-12-cd', {
      controllerMode: 'refuse',
    });
    controller.setMode('acknowledge');

    await pressButton('Try again');

    expect(controller.getState().linkedPlate).toBe('AB-12-CD');
  });
});
