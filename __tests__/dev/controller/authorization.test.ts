import { AccessGrant, SignedAccessGrant } from '@wegbaken/contracts/controller';
import { createDevCredentials } from '../../../dev/controller/devCredentials';
import { createFakeControllers } from '../../../dev/controller/fakeFleet';
import { encodeUploadPayload } from '../../../src/shared/services/controller/uploadPayload';
import {
  createNoiseContent,
  SOLID_CONTENT,
} from '../../shared/services/controller/support/fixtures';
import { DAY_MS } from '../../support/clock';
import { AMBER_ON } from '../../support/commands';
import {
  AMBER_BODY,
  OTHER_PRIVATE_KEY,
  PLATE_BODY,
  RAISE_BODY,
  STATUS_BODY,
} from './support/fixtures';
import {
  createShowContent,
  openAuthorizedConnection,
  openRawConnection,
} from './support/rawConnection';

function setAdminFlag({ signedGrant, privateKey }) {
  const { grant, signature } = SignedAccessGrant.decode(signedGrant);
  const alteredGrant = AccessGrant.encode({
    ...AccessGrant.decode(grant),
    isAdmin: true,
  }).finish();
  return {
    privateKey,
    signedGrant: SignedAccessGrant.encode({
      grant: alteredGrant,
      signature,
    }).finish(),
  };
}

describe('the controller', () => {
  it('refuses a command without a grant', () => {
    const [controller] = createFakeControllers();

    const result = openRawConnection(controller).sendRequest(RAISE_BODY);

    expect(result).toBe('GRANT_REQUIRED');
    expect(controller.executedCommands).toEqual([]);
  });

  it.each([
    [
      'an empty grant',
      'GRANT_REQUIRED',
      () => ({ ...createDevCredentials(), signedGrant: new Uint8Array(0) }),
    ],
    [
      'an expired grant',
      'GRANT_EXPIRED',
      () => createDevCredentials({ issuedAtMs: Date.now() - 7 * DAY_MS }),
    ],
    [
      "another fleet's grant",
      'GRANT_UNTRUSTED',
      () => createDevCredentials({ signingKey: OTHER_PRIVATE_KEY }),
    ],
    [
      'an altered grant',
      'GRANT_UNTRUSTED',
      () => setAdminFlag(createDevCredentials()),
    ],
    [
      'a grant without its private key',
      'INVALID_SIGNATURE',
      () => ({ ...createDevCredentials(), privateKey: OTHER_PRIVATE_KEY }),
    ],
  ])('refuses %s as %s', (_, expectedResult, createCredentials) => {
    const [controller] = createFakeControllers();
    const connection = openRawConnection(controller, createCredentials());

    const results = [
      connection.presentGrant(),
      connection.sendRequest(RAISE_BODY),
    ];

    expect(results).toEqual([expectedResult, 'GRANT_REQUIRED']);
    expect(controller.executedCommands).toEqual([]);
  });

  it('refuses an unsigned command', () => {
    const [controller] = createFakeControllers();
    const connection = openAuthorizedConnection(controller);

    const result = connection.sendEnvelope({
      ...connection.createEnvelope(RAISE_BODY),
      signature: new Uint8Array(0),
    });

    expect(result).toBe('INVALID_SIGNATURE');
    expect(controller.executedCommands).toEqual([]);
  });

  it('refuses an altered request', () => {
    const [controller] = createFakeControllers();
    const connection = openAuthorizedConnection(controller);
    const { signature } = connection.createEnvelope(AMBER_BODY, 3);
    const { request } = connection.createEnvelope(RAISE_BODY, 3);

    const result = connection.sendEnvelope({ request, signature });

    expect(result).toBe('INVALID_SIGNATURE');
    expect(controller.executedCommands).toEqual([]);
  });

  it('does not run a request replayed on the same connection', () => {
    const [controller] = createFakeControllers();
    const connection = openAuthorizedConnection(controller);
    const envelope = connection.createEnvelope(AMBER_BODY);
    connection.sendEnvelope(envelope);

    connection.sendEnvelope(envelope);

    expect(controller.executedCommands).toEqual([AMBER_ON]);
  });

  it('refuses a request replayed on another connection', () => {
    const [controller] = createFakeControllers();
    const credentials = createDevCredentials();
    const envelope = openAuthorizedConnection(
      controller,
      credentials,
    ).createEnvelope(RAISE_BODY);

    const result = openAuthorizedConnection(
      controller,
      credentials,
    ).sendEnvelope(envelope);

    expect(result).toBe('INVALID_SIGNATURE');
    expect(controller.executedCommands).toEqual([]);
  });

  it('refuses a request replayed on another controller, even with the same nonce', () => {
    const [controller, otherController] = createFakeControllers({
      createNonce: () => new Uint8Array(16),
    });
    const credentials = createDevCredentials();
    const envelope = openAuthorizedConnection(
      controller,
      credentials,
    ).createEnvelope(RAISE_BODY);

    const result = openAuthorizedConnection(
      otherController,
      credentials,
    ).sendEnvelope(envelope);

    expect(result).toBe('INVALID_SIGNATURE');
    expect(otherController.executedCommands).toEqual([]);
  });

  it('refuses chunks that do not match the signed hash', () => {
    const [controller] = createFakeControllers();
    const connection = openAuthorizedConnection(controller);
    connection.sendRequest(
      createShowContent(encodeUploadPayload(SOLID_CONTENT.frames)),
    );

    const result = connection.sendChunk(
      encodeUploadPayload(createNoiseContent('Other', 1).frames),
    );

    expect(result).toBe('HASH_MISMATCH');
    expect(controller.getState().content).toBeNull();
  });

  it('refuses a plate change by a non-admin while an admin is connected', () => {
    const [controller] = createFakeControllers();
    openAuthorizedConnection(
      controller,
      createDevCredentials({ isAdmin: true }),
    );

    const result = openAuthorizedConnection(controller).sendRequest(PLATE_BODY);

    expect(result).toBe('ADMIN_REQUIRED');
    expect(controller.getState().linkedPlate).toBe('VX-482-K');
  });
});

describe('without a grant', () => {
  it.each([
    STATUS_BODY,
    { $case: 'getContent', value: { offset: 0, maxLength: 100 } },
    { $case: 'getCatalogue', value: { offset: 0, maxLength: 100 } },
  ])('the read %j is refused', body => {
    const [controller] = createFakeControllers();

    expect(openRawConnection(controller).sendRequest(body)).toBe(
      'GRANT_REQUIRED',
    );
  });

  it('no status is notified', () => {
    const [controller] = createFakeControllers();
    const connection = openRawConnection(controller);

    controller.updateState({ parkingBrake: false });

    expect(connection.takeResponses()).toEqual([]);
  });
});

describe('request ids', () => {
  it('ignores a signed request below the last accepted id', () => {
    const connection = openAuthorizedConnection(createFakeControllers()[0]);
    const olderEnvelope = connection.createEnvelope(RAISE_BODY);
    connection.sendRequest(AMBER_BODY);

    expect(connection.sendEnvelope(olderEnvelope)).toBe('no response');
  });

  it('does not acknowledge a different request under the last accepted id', () => {
    const connection = openAuthorizedConnection(createFakeControllers()[0]);
    connection.sendEnvelope(connection.createEnvelope(AMBER_BODY, 3));

    expect(
      connection.sendEnvelope(connection.createEnvelope(RAISE_BODY, 3)),
    ).toBe('no response');
  });

  it.each([STATUS_BODY, RAISE_BODY])(
    'does not let an unsigned %j consume request ids',
    body => {
      const connection = openAuthorizedConnection(createFakeControllers()[0]);
      connection.sendEnvelope({
        ...connection.createEnvelope(body, 1000),
        signature: new Uint8Array(0),
      });

      expect(connection.sendRequest(AMBER_BODY)).toBe('OK');
    },
  );
});
