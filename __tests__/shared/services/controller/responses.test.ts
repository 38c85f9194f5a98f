import {
  MastState,
  Response,
  ResultCode,
} from '@wegbaken/contracts/controller';
import fc from 'fast-check';
import { encodeStatus } from '../../../../dev/controller/statusEncoding';
import { INITIAL_STATE } from '../../../../dev/controller/vehicleState';
import { AMBER_ON, ARROW_LEFT } from '../../../support/commands';
import { createRefusal, OK, TIMEOUT } from '../../../support/outcomes';
import { createInjector } from '../../../support/packetFaults';
import { trackPromise } from '../../../support/promises';
import { SOLID_CONTENT } from './support/fixtures';
import { connectClient } from './support/testLink';

const VALID_STATUS = encodeStatus(INITIAL_STATE, 100, null);

/** Returns a link on which the command with request id 3 waits for its acknowledgement. */
async function startUnacknowledgedCommand() {
  const link = await connectClient();
  link.controller.setMode('neverAcknowledge');
  return { link, outcome: trackPromise(link.client.sendCommand(AMBER_ON)) };
}

describe('status', () => {
  it.each([
    [{ parkingBrake: false }, { parkingBrake: false }],
    [{ parkingBrake: null }, { parkingBrake: null }],
    [{ batteryVolts: 11.2 }, { batteryVolts: 11.2, isBatteryLow: true }],
    [{ gpsPosition: null }, { gpsFix: false, gpsPosition: null }],
    [{ gpsPosition: { latitude: 0, longitude: 0 } }, { gpsFix: true }],
    [{ mastState: 'fault' }, { mastState: 'fault' }],
  ])(
    'follows the change %j on the vehicle',
    async (changes, expectedStatus) => {
      const { controller, statuses } = await connectClient();

      controller.updateState(changes);
      await jest.advanceTimersByTimeAsync(0);

      expect(statuses[1]).toMatchObject(expectedStatus);
    },
  );

  it('names the content that another phone sent', async () => {
    const { controller, statuses } = await connectClient();
    const otherLink = await connectClient({ controller });

    await otherLink.showContent(SOLID_CONTENT);

    expect(statuses.at(-1).contentName).toBe('Solid');
  });

  it('is emitted for a poll although nothing changed', async () => {
    const { client, statuses } = await connectClient();

    await client.refreshStatus();

    expect(statuses.map(status => status.sequenceNumber)).toEqual([1, 2]);
  });

  it.each([
    ['late', { type: 'delay', delayMs: 100 }, [1, 3]],
    ['duplicate', { type: 'duplicate', delayMs: 100 }, [1, 2, 3]],
    ['truncated', { type: 'truncate', length: 12 }, [1, 3]],
  ])('skips a %s notification', async (_, fault, expectedSequenceNumbers) => {
    const { controller, statuses, setInjector } = await connectClient();
    setInjector(createInjector('response', fault, index => index === 0));

    controller.updateState({ parkingBrake: false });
    controller.updateState({ parkingBrake: true });
    await jest.advanceTimersByTimeAsync(100);

    expect(statuses.map(status => status.sequenceNumber)).toEqual(
      expectedSequenceNumbers,
    );
  });

  it.each([
    { mastState: MastState.UNSPECIFIED },
    { mastState: 99 },
    { arrow: 3 },
    { incidentStatus: 9 },
    { mastPositionPercent: 101 },
    { gpsPosition: { latitudeE7: 910_000_000, longitudeE7: 0 } },
    { display: { $case: 'contentRequestId', value: 77 } },
    {
      display: {
        $case: 'content',
        value: { id: 'a', name: 'A', hash: Uint8Array.of(1) },
      },
    },
  ])(
    'ignores a status with %j, and its sequence number',
    async invalidField => {
      const link = await connectClient();

      link.injectResponse({ status: { ...VALID_STATUS, ...invalidField } });
      await link.client.refreshStatus();

      expect(link.statuses.map(status => status.sequenceNumber)).toEqual([
        1, 2,
      ]);
    },
  );
});

describe('acknowledgement', () => {
  it.each([
    [
      'an earlier request id',
      { requestId: 2, result: ResultCode.OK, status: VALID_STATUS },
    ],
    [
      'a future request id',
      { requestId: 4, result: ResultCode.OK, status: VALID_STATUS },
    ],
    ['no result', { requestId: 3, status: VALID_STATUS }],
    ['no status', { requestId: 3, result: ResultCode.OK }],
    [
      'an invalid status',
      {
        requestId: 3,
        result: ResultCode.OK,
        status: { ...VALID_STATUS, arrow: 9 },
      },
    ],
  ])('with %s does not confirm a command', async (_, response) => {
    const { link, outcome } = await startUnacknowledgedCommand();

    link.injectResponse(response);
    await jest.advanceTimersByTimeAsync(5000);

    expect(outcome.value).toEqual(TIMEOUT);
  });

  it('that arrives after its timeout does not confirm the next command', async () => {
    const { client, controller, setInjector } = await connectClient();
    setInjector(
      createInjector(
        'response',
        { type: 'delay', delayMs: 6000 },
        index => index === 0,
      ),
    );
    client.sendCommand(AMBER_ON);
    await jest.advanceTimersByTimeAsync(5500);
    controller.setMode('neverAcknowledge');

    const outcome = trackPromise(client.sendCommand(ARROW_LEFT));
    await jest.advanceTimersByTimeAsync(5000);

    expect(outcome.value).toEqual(TIMEOUT);
  });

  it('with an unknown result is a refusal that names the number', async () => {
    const { link, outcome } = await startUnacknowledgedCommand();

    link.injectResponse({ requestId: 3, result: 240 });
    await jest.advanceTimersByTimeAsync(0);

    expect(outcome.value).toEqual(createRefusal('CODE_240'));
  });

  it('with an unknown field is accepted', async () => {
    const { link, outcome } = await startUnacknowledgedCommand();
    const message = Response.encode({
      requestId: 3,
      result: ResultCode.OK,
      status: VALID_STATUS,
    }).finish();
    const field15 = [0x78, 0x01];

    link.injectMessage(Uint8Array.of(...field15, ...message));
    await jest.advanceTimersByTimeAsync(0);

    expect(outcome.value).toEqual(OK);
  });

  it('is not decoded from arbitrary bytes with a valid checksum', async () => {
    const { link, outcome } = await startUnacknowledgedCommand();
    const messages = fc.sample(
      fc.uint8Array({ maxLength: 60, max: 60, size: 'max' }),
      { seed: 1, numRuns: 2000 },
    );

    messages.forEach(link.injectMessage);
    await jest.advanceTimersByTimeAsync(5000);

    expect(outcome.value).toEqual(TIMEOUT);
  });
});
