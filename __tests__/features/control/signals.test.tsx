import { screen } from '@testing-library/react-native';
import {
  renderConnectedApp,
  renderVehicleInState,
} from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';

function getActiveToggles() {
  return screen
    .queryAllByRole('switch', { checked: true })
    .map(toggle => toggle.props.accessibilityLabel);
}

it.each([
  ['Amber', { amber: false, arrow: 'left' }, ['Amber', 'Arrow left']],
  ['Amber', { amber: true, arrow: 'left' }, ['Arrow left']],
  ['Arrow left', { amber: true, arrow: 'none' }, ['Amber', 'Arrow left']],
  ['Arrow left', { amber: true, arrow: 'left' }, ['Amber']],
])(
  'toggling %s from %j leaves %j on',
  async (toggleLabel, signals, expectedToggles) => {
    await renderVehicleInState({ signals });

    await pressButton(toggleLabel, 'switch');

    expect(getActiveToggles()).toEqual(expectedToggles);
  },
);

it('switches one arrow off when the other comes on', async () => {
  await renderVehicleInState({ signals: { amber: false, arrow: 'left' } });

  await pressButton('Arrow right', 'switch');

  expect(getActiveToggles()).toEqual(['Arrow right']);
});

it('clears amber and the arrow with "All off"', async () => {
  const { controller } = await renderVehicleInState({
    signals: { amber: true, arrow: 'left' },
  });

  await pressButton('All off');

  expect(controller.getState().signals).toEqual({
    amber: false,
    arrow: 'none',
  });
});

it('shows an unacknowledged toggle as pending in its old state', async () => {
  const { controller } = await renderConnectedApp();
  controller.setMode('neverAcknowledge');

  await pressButton('Amber', 'switch');

  expect(
    screen.getByRole('switch', { name: 'Amber', checked: false }),
  ).toBeBusy();
});

it('leaves a refused toggle in its old state', async () => {
  const { controller } = await renderConnectedApp();
  controller.setMode('refuse');

  await pressButton('Amber', 'switch');

  expect(
    screen.getByRole('switch', { name: 'Amber', busy: false }),
  ).not.toBeChecked();
});
