import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderConnectedApp } from '../../support/renderApp';
import { applyChange, pressButton } from '../../support/screenActions';

afterEach(() => jest.restoreAllMocks());

it("closes on Android's back button", async () => {
  await renderConnectedApp();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Accident');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await applyChange(handleBackPress);

  expect(screen.queryByText('Start')).not.toBeOnTheScreen();
});

it('hides the screen behind it from screen readers', async () => {
  await renderConnectedApp();

  await pressButton('Accident');

  expect(screen.queryByRole('switch', { name: 'Amber' })).not.toBeOnTheScreen();
});
