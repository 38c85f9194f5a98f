import { ResultCode } from '@wegbaken/contracts/controller';
import { firstValueFrom, mergeMap, shareReplay } from 'rxjs';
import { createDevCredentials } from '../../../../dev/controller/devCredentials';
import { createFakeControllers } from '../../../../dev/controller/fakeFleet';
import { createFakeTransport } from '../../../../dev/controller/fakeTransport';
import { connectController } from '../../../../src/shared/services/controller/connectController';
import { AMBER_ON, ARROW_LEFT } from '../../../support/commands';
import { OK } from '../../../support/outcomes';
import { createInjector } from '../../../support/packetFaults';
import { NOISE_CONTENT } from './support/fixtures';
import { connectClient } from './support/testLink';

function sendOnNewClient(transport, deviceId, command) {
  return firstValueFrom(
    connectController(transport, deviceId, createDevCredentials()).pipe(
      mergeMap(client => client.sendCommand(command)),
    ),
  );
}

describe('handshake', () => {
  it.each([23, 185, 247, 517])(
    'reports the controller at MTU %i',
    async mtu => {
      const { client } = await connectClient({ mtu });

      expect(client.info).toEqual({
        serialNumber: 'WB-0014',
        name: 'Inspection 14',
        displaySize: { width: 48, height: 48 },
        firmware: '1.4.2',
        catalogueVersion: 0,
      });
    },
  );

  it('has a status when it emits the client', async () => {
    jest.setSystemTime(new Date('2027-01-08T12:00:00Z'));

    const { statuses } = await connectClient();

    expect(statuses).toEqual([
      {
        controllerId: 'WB-0014',
        takenAt: '2027-01-08T12:00:00.000Z',
        sequenceNumber: 1,
        batteryVolts: 12.6,
        isBatteryLow: false,
        mastState: 'down',
        mastPositionPercent: 0,
        parkingBrake: true,
        displayOn: false,
        displayContentId: null,
        contentName: null,
        contentHash: null,
        signals: { amber: false, arrow: 'none' },
        incidentStatus: 'none',
        linkedPlate: 'VX-482-K',
        gpsFix: true,
        gpsPosition: { latitude: 52.0613, longitude: 5.0702 },
      },
    ]);
  });

  it.each([
    ['handshake', 0],
    ['authorization', 1],
  ])('repeats the %s when its response is lost', async (_, lostIndex) => {
    const link = await connectClient({
      injector: createInjector(
        'response',
        { type: 'drop' },
        index => index === lostIndex,
      ),
    });

    await jest.advanceTimersByTimeAsync(500);

    expect(link.statuses).toHaveLength(1);
  });

  it('fails as noResponse after 5 s of silence', async () => {
    const link = await connectClient({
      injector: createInjector('response', { type: 'drop' }),
    });

    await jest.advanceTimersByTimeAsync(5000);

    expect(link.error).toMatchObject({
      name: 'HandshakeError',
      code: 'noResponse',
      reasonCode: null,
    });
  });

  it.each([
    [{ protocolVersion: 2 }, 'unsupportedVersion'],
    [{ displayWidth: 128 }, 'unsupportedDisplaySize'],
    [{ serialNumber: '../health' }, 'invalidResponse'],
    [{ uploadWindow: 0 }, 'invalidResponse'],
    [{ maxWriteLength: 3 }, 'invalidResponse'],
  ])('fails for %j as %s', async (properties, expectedCode) => {
    const { error } = await connectClient({
      controller: createFakeControllers({ properties })[0],
    });

    expect(error.code).toBe(expectedCode);
  });

  it('fails as invalidResponse for a short nonce', async () => {
    const [controller] = createFakeControllers({
      createNonce: () => new Uint8Array(4),
    });

    const { error } = await connectClient({ controller });

    expect(error.code).toBe('invalidResponse');
  });

  it('fails as invalidResponse for a response without handshake fields', async () => {
    const link = await connectClient({
      injector: createInjector('response', { type: 'drop' }),
    });

    link.injectResponse({ requestId: 1, result: ResultCode.OK });
    await jest.advanceTimersByTimeAsync(0);

    expect(link.error.code).toBe('invalidResponse');
  });

  it.each([
    ['grant', { signedGrant: Uint8Array.of(0xff) }],
    ['private key', { privateKey: new Uint8Array(5) }],
  ])('fails as accessRefused for a corrupt %s', async (_, corruptField) => {
    const { error } = await connectClient({
      credentials: { ...createDevCredentials(), ...corruptField },
    });

    expect(error).toMatchObject({
      code: 'accessRefused',
      reasonCode: 'GRANT_REQUIRED',
    });
  });

  it("passes on the controller's reason for refusing access", async () => {
    const { error } = await connectClient({
      credentials: createDevCredentials({ issuedAtMs: 1 }),
    });

    expect(error).toMatchObject({
      code: 'accessRefused',
      reasonCode: 'GRANT_EXPIRED',
    });
  });

  it('disconnects after a failed handshake', async () => {
    const { transport } = await connectClient({
      credentials: createDevCredentials({ issuedAtMs: 1 }),
    });

    expect(transport.getConnectionCount()).toBe(0);
  });

  it("writes no packet above the controller's limit", async () => {
    const [controller] = createFakeControllers({
      properties: { maxWriteLength: 64 },
    });
    const link = await connectClient({ controller, mtu: 517 });

    await link.showContent(NOISE_CONTENT);

    const writes = [
      ...link.getPackets('request'),
      ...link.getPackets('upload'),
    ];
    expect(Math.max(...writes.map(packet => packet.length))).toBe(64);
  });

  it('continues above the used request ids when the phone kept the link open', async () => {
    const [controller] = createFakeControllers();
    const connection$ = createFakeTransport([controller])
      .connect(controller.deviceId)
      .pipe(shareReplay(1));
    const transport = { connect: () => connection$ };
    await sendOnNewClient(transport, controller.deviceId, AMBER_ON);

    const outcome = await sendOnNewClient(
      transport,
      controller.deviceId,
      ARROW_LEFT,
    );

    expect(outcome).toEqual(OK);
  });
});
