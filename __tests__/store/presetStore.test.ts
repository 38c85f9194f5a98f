import { createEmptyPreset } from '../../src/features/presets/utils/presetForm';
import {
  ADMIN,
  createSignedInApp,
  restartApp,
  signIn,
} from '../support/createTestApp';

function getPresetState(app) {
  return app.stores.preset.getState();
}

function getNames(app) {
  return getPresetState(app).presets.map(preset => preset.name);
}

async function createAppWithPresets(names) {
  const app = await createSignedInApp();
  for (const name of names) {
    await getPresetState(app).savePreset({
      ...createEmptyPreset(),
      name,
      amber: 'on',
    });
  }
  return app;
}

it('keeps the order of creation after a restart', async () => {
  const app = await createAppWithPresets(['Tunnel', 'Bridge', 'Exit']);

  expect(getNames(await restartApp(app))).toEqual(['Tunnel', 'Bridge', 'Exit']);
});

it('keeps a changed order after a restart', async () => {
  const app = await createAppWithPresets(['Tunnel', 'Bridge', 'Exit']);
  const { presets, movePreset } = getPresetState(app);

  await movePreset(presets[2].id, 0);

  expect(getNames(await restartApp(app))).toEqual(['Exit', 'Tunnel', 'Bridge']);
});

it('keeps the stored version when an edit cannot be written', async () => {
  const app = await createAppWithPresets(['Tunnel']);
  const { presets, savePreset } = getPresetState(app);
  jest.spyOn(app.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await savePreset({ ...presets[0], name: 'Bridge' });

  expect(getNames(app)).toEqual(['Tunnel']);
});

it("does not show one user's presets to another", async () => {
  const app = await createAppWithPresets(['Tunnel']);

  app.stores.session.getState().signOut();
  await signIn(app, ADMIN);

  expect(getNames(app)).toEqual([]);
});

it('keeps presets across sign-out', async () => {
  const app = await createAppWithPresets(['Tunnel']);

  app.stores.session.getState().signOut();
  await signIn(app);

  expect(getNames(app)).toEqual(['Tunnel']);
});
