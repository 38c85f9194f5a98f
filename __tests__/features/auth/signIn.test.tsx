import { screen } from '@testing-library/react-native';
import { createTestApp, INSPECTOR } from '../../support/createTestApp';
import {
  renderApp,
  renderRestartedApp,
  renderSignedInApp,
} from '../../support/renderApp';
import {
  advanceTimeAndRender,
  applyChange,
  pressButton,
  submitCredentials,
} from '../../support/screenActions';

async function renderSignIn(options = {}) {
  return renderApp(await createTestApp(options));
}

it('opens Vehicles, ignoring case and outer spaces in the e-mail address', async () => {
  await renderSignIn();

  await submitCredentials({
    ...INSPECTOR,
    email: ` ${INSPECTOR.email.toUpperCase()} `,
  });

  expect(screen.getByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
});

it.each([
  ['a wrong password', { password: 'incorrect' }],
  ['an unknown user', { email: 'unknown@example.org' }],
])('shows "Sign-in failed" for %s', async (_, changes) => {
  await renderSignIn();

  await submitCredentials({ ...INSPECTOR, ...changes });

  expect(screen.getByText('Sign-in failed')).toBeOnTheScreen();
});

it.each([
  [{ email: 'inspector' }, 'Enter your full e-mail address.'],
  [{ password: '' }, 'Enter your password.'],
])('names the problem with the input %j', async (changes, expectedText) => {
  await renderSignIn();

  await submitCredentials({ ...INSPECTOR, ...changes });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['offline', 'Connection needed to sign in'],
  ['silent', 'Connection needed to sign in'],
  ['serverError', 'Connection needed to sign in'],
  ['captivePortal', 'Connection needed to sign in'],
  ['rateLimit', 'Too many attempts'],
])('in backend mode %s, shows "%s" within 10 s', async (mode, expectedText) => {
  const { backend } = await renderSignIn();
  backend.setMode(mode);

  await submitCredentials(INSPECTOR);
  await advanceTimeAndRender(9900);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says that a connection is needed as soon as the phone is offline', async () => {
  const { device } = await renderSignIn();

  await applyChange(() => device.isOnline$.next(false));

  expect(screen.getByText('Connection needed to sign in')).toBeOnTheScreen();
});

it('goes straight to Vehicles offline with a cached session', async () => {
  const app = await renderSignedInApp();
  app.backend.setMode('offline');

  await renderRestartedApp(app);

  expect(screen.getByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
});

it('returns to Sign-in with an explanation when the token is revoked', async () => {
  const app = await renderSignedInApp();
  app.backend.revokeAllSessions();

  await renderRestartedApp(app);

  expect(screen.getByText('Your session has expired')).toBeOnTheScreen();
});

it("starts in the phone's language", async () => {
  await renderSignIn({ language: 'nl' });

  expect(screen.getByRole('button', { name: 'Inloggen' })).toBeOnTheScreen();
});

it('switches language before sign-in', async () => {
  await renderSignIn();

  await pressButton('Nederlands');

  expect(screen.getByRole('button', { name: 'Inloggen' })).toBeOnTheScreen();
});
