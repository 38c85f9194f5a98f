import { ed25519 } from '@noble/curves/ed25519.js';
import { createSignedInApp, restartApp } from '../support/createTestApp';

// The library's object is frozen, so jest.spyOn cannot replace its method.
jest.mock('@noble/curves/ed25519.js', () => {
  const library = jest.requireActual('@noble/curves/ed25519.js');
  return {
    ed25519: { ...library.ed25519, sign: jest.fn(library.ed25519.sign) },
  };
});

it('computes the slow first signature at start-up, before any connection', async () => {
  const app = await createSignedInApp();
  app.backend.setMode('offline');
  ed25519.sign.mockClear();

  await restartApp(app);

  expect(ed25519.sign).toHaveBeenCalledTimes(1);
});
