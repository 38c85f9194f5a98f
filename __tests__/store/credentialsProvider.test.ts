import { createFakeControllers } from '../../dev/controller/fakeFleet';
import { advanceClockByDays } from '../support/clock';
import { AMBER_ON } from '../support/commands';
import {
  advanceTime,
  connectVehicle,
  createSignedInApp,
  createTestApp,
  restartApp,
  resumeApp,
  signIn,
} from '../support/createTestApp';
import { sendCommand } from '../support/storeActions';
import { getConnection } from '../support/storeQueries';

const CREDENTIAL_FAULTS = [
  ['keychain entry', app => app.keychain.removePrivateKey()],
  ['grant', app => app.storage.removeItem('accessGrant')],
  [
    'match between key and grant',
    app => app.keychain.setPrivateKey('11'.repeat(32)),
  ],
];

it('commands a vehicle after 6 days without a backend', async () => {
  const firstApp = await createSignedInApp();
  firstApp.backend.setMode('silent');
  advanceClockByDays(6);
  const app = await restartApp(firstApp);

  await connectVehicle(app);
  await sendCommand(app, AMBER_ON);

  expect(app.controller.getState().signals.amber).toBe(true);
});

it('renews the grant with the session', async () => {
  const app = await createSignedInApp();
  advanceClockByDays(6);
  await resumeApp(app);
  app.backend.setMode('offline');
  advanceClockByDays(6);

  await connectVehicle(app);

  expect(getConnection(app).connectionState).toBe('connected');
});

it('requests one grant at sign-in', async () => {
  const app = await createTestApp();
  jest.spyOn(app.backendClient, 'createAccessGrant');

  await signIn(app);

  expect(app.backendClient.createAccessGrant).toHaveBeenCalledTimes(1);
});

it.each(CREDENTIAL_FAULTS)(
  'repairs a missing %s when online',
  async (_, injectFault) => {
    const app = await createSignedInApp();
    await injectFault(app);

    await connectVehicle(app);

    expect(getConnection(app).connectionState).toBe('connected');
  },
);

it.each(CREDENTIAL_FAULTS)(
  'explains a missing %s when offline',
  async (_, injectFault) => {
    const app = await createSignedInApp();
    await injectFault(app);
    app.backend.setMode('offline');

    await connectVehicle(app);

    expect(getConnection(app).failure).toEqual({ code: 'credentialsMissing' });
  },
);

it('replaces a key that the keychain cannot read', async () => {
  const app = await createSignedInApp();
  jest
    .spyOn(app.keychain, 'getPrivateKey')
    .mockRejectedValue(new Error('Decryption failed'));

  await connectVehicle(app);

  expect(getConnection(app).connectionState).toBe('connected');
});

it('stores no key when the grant arrives after sign-out', async () => {
  const app = await createTestApp();
  const { createAccessGrant } = app.backendClient;
  jest
    .spyOn(app.backendClient, 'createAccessGrant')
    .mockImplementation(async (idToken, request) => {
      const outcome = await createAccessGrant(idToken, request);
      app.stores.session.getState().signOut();
      return outcome;
    });

  await signIn(app);
  await advanceTime();

  expect(await app.keychain.getPrivateKey()).toBeNull();
});

it('requests a new grant after a controller has refused the stored one', async () => {
  const app = await createSignedInApp({
    controllers: createFakeControllers({ trustedPublicKeys: [] }),
  });
  const createAccessGrant = jest.spyOn(app.backendClient, 'createAccessGrant');

  await connectVehicle(app);

  expect(createAccessGrant).toHaveBeenCalledTimes(1);
});
