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
} from '../../support/screenActions';

const DOWN = { mastState: 'down', mastPositionPercent: 0 };
const UP = { mastState: 'up', mastPositionPercent: 100 };

function getEnabledMastButtons() {
  return screen
    .queryAllByRole('button', { name: /^(Raise|Lower|Stop)$/, disabled: false })
    .map(button => button.props.accessibilityLabel);
}

async function moveMast(app, buttonLabel) {
  await pressButton(buttonLabel);
  await answerAlert(app, buttonLabel);
}

it.each([
  [DOWN, 'Down'],
  [UP, 'Up'],
  [{ mastState: 'up', mastPositionPercent: 40 }, 'Partly raised'],
  [{ mastState: 'fault' }, 'Fault'],
])('shows the state %j as "%s"', async (state, expectedText) => {
  await renderVehicleInState(state);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [DOWN, ['Raise']],
  [{ ...DOWN, parkingBrake: null }, ['Raise']],
  [UP, ['Lower']],
  [{ ...UP, parkingBrake: false }, ['Lower']],
  [{ mastState: 'up', mastPositionPercent: 40 }, ['Raise', 'Lower']],
  [{ mastState: 'fault', mastPositionPercent: 40 }, ['Lower']],
])('in the state %j, enables %j', async (state, expectedLabels) => {
  await renderVehicleInState(state);

  expect(getEnabledMastButtons()).toEqual(expectedLabels);
});

it.each([
  ['Raise', 'Raise mast?', DOWN],
  ['Lower', 'Lower mast?', UP],
])('%s asks "%s"', async (buttonLabel, expectedTitle, state) => {
  const app = await renderVehicleInState(state);

  await pressButton(buttonLabel);

  expect(getOpenAlert(app).title).toBe(expectedTitle);
});

it('sends nothing when the confirmation is cancelled', async () => {
  const app = await renderConnectedApp();

  await pressButton('Raise');
  await answerAlert(app, 'Cancel');

  expect(app.controller.executedCommands).toEqual([]);
});

it('shows the position of a rising mast', async () => {
  const app = await renderConnectedApp();

  await moveMast(app, 'Raise');
  await advanceTimeAndRender(2000);

  expect(screen.getByText('Rising 50%')).toBeOnTheScreen();
});

it.each([
  ['Raise', 'Lower', DOWN],
  ['Lower', 'Raise', UP],
])(
  'after %s, replaces %s with Stop',
  async (buttonLabel, oppositeLabel, state) => {
    const app = await renderVehicleInState(state);

    await moveMast(app, buttonLabel);

    expect(getEnabledMastButtons()).toEqual(['Stop']);
    expect(
      screen.queryByRole('button', { name: oppositeLabel }),
    ).not.toBeOnTheScreen();
  },
);

it('stops without asking', async () => {
  const app = await renderConnectedApp();
  await moveMast(app, 'Raise');
  await advanceTimeAndRender(1000);

  await pressButton('Stop');

  expect(screen.getByText('Partly raised')).toBeOnTheScreen();
});

describe('an unacknowledged Raise', () => {
  async function raiseWithoutAcknowledgement() {
    const app = await renderConnectedApp();
    await applyChange(() => app.controller.setMode('neverAcknowledge'));
    await moveMast(app, 'Raise');
  }

  it('does not show the mast as rising', async () => {
    await raiseWithoutAcknowledgement();

    expect(screen.getByText('Down')).toBeOnTheScreen();
  });

  it('already offers Stop', async () => {
    await raiseWithoutAcknowledgement();

    expect(getEnabledMastButtons()).toEqual(['Stop']);
  });
});
