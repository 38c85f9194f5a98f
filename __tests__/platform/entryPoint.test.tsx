import './support/mockNativeModules';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

function renderRegisteredRoot() {
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(
    ([appName]) => appName === 'Wegbaken',
  );
  const Root = getRootComponent();
  render(<Root />);
}

it('reaches Sign-in', async () => {
  renderRegisteredRoot();

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

it('does not trigger the Bluetooth prompt before sign-in', async () => {
  renderRegisteredRoot();

  await screen.findByRole('button', { name: 'Sign in' });

  expect(NativeModules.BlePlx.createClient).not.toHaveBeenCalled();
});
