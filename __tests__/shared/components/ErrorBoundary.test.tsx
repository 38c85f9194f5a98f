import { screen } from '@testing-library/react-native';
import { renderConnectedApp } from '../../support/renderApp';
import { applyChange, openTab, pressButton } from '../../support/screenActions';

/** Control cannot render without a snapshot. */
async function crashControl() {
  const app = await renderConnectedApp();
  const { snapshot } = app.stores.status.getState();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await applyChange(() => app.stores.status.setState({ snapshot: null }));
  app.stores.status.setState({ snapshot });
  return app;
}

it('shows the retry screen after a render error', async () => {
  await crashControl();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('reports the render error', async () => {
  const { reportedErrors } = await crashControl();

  expect(reportedErrors[0].message).toBe(
    'useSnapshot requires a status snapshot',
  );
});

it('keeps the connection across a retry', async () => {
  await crashControl();

  await pressButton('Try again');
  await openTab('Control');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});
