import { ed25519 } from '@noble/curves/ed25519.js';
import { createDevCredentials } from '../../../dev/controller/devCredentials';
import { createFakeControllers } from '../../../dev/controller/fakeFleet';
import { DEV_GRANT_PUBLIC_KEY } from '../../../dev/controller/signingKeys';
import { DAY_MS } from '../../support/clock';
import { AMBER_BODY, OTHER_PRIVATE_KEY } from './support/fixtures';
import {
  openAuthorizedConnection,
  openRawConnection,
} from './support/rawConnection';

describe('grant validity', () => {
  it.each([
    ['in its last millisecond', 1 - 7 * DAY_MS],
    ["issued ahead of the controller's clock", DAY_MS],
  ])('accepts a grant %s', (_, offsetMs) => {
    const credentials = createDevCredentials({
      issuedAtMs: Date.now() + offsetMs,
    });

    expect(
      openRawConnection(createFakeControllers()[0], credentials).presentGrant(),
    ).toBe('OK');
  });

  it('accepts commands after the grant expires on an open connection', () => {
    const [controller] = createFakeControllers();
    const connection = openAuthorizedConnection(controller);
    jest.advanceTimersByTime(8 * DAY_MS);
    openAuthorizedConnection(controller);

    expect(connection.sendRequest(AMBER_BODY)).toBe('OK');
  });

  it('keeps the last GPS time after losing the fix and rebooting', () => {
    const [controller] = createFakeControllers();
    const credentials = createDevCredentials();
    jest.advanceTimersByTime(8 * DAY_MS);
    controller.updateState({ gpsPosition: null });
    controller.reboot();

    expect(openRawConnection(controller, credentials).presentGrant()).toBe(
      'GRANT_EXPIRED',
    );
  });

  it.each([
    ['a trusted', 'GRANT_EXPIRED', undefined],
    ['an untrusted', 'OK', OTHER_PRIVATE_KEY],
  ])(
    'after %s grant from 8 days later, answers a current grant with %s',
    (_, expectedResult, signingKey) => {
      const [controller] = createFakeControllers();
      const laterCredentials = createDevCredentials({
        issuedAtMs: Date.now() + 8 * DAY_MS,
        signingKey,
      });
      openRawConnection(controller, laterCredentials).presentGrant();

      expect(openRawConnection(controller).presentGrant()).toBe(expectedResult);
    },
  );

  it.each([
    ['old', undefined],
    ['new', OTHER_PRIVATE_KEY],
  ])('accepts the %s key during a rotation', (_, signingKey) => {
    const [controller] = createFakeControllers({
      trustedPublicKeys: [
        DEV_GRANT_PUBLIC_KEY,
        ed25519.getPublicKey(OTHER_PRIVATE_KEY),
      ],
    });

    expect(
      openRawConnection(
        controller,
        createDevCredentials({ signingKey }),
      ).presentGrant(),
    ).toBe('OK');
  });
});
