import { describeOnPlatform } from '../support/describeOnPlatform';
import { emitAppState } from '../support/emitAppState';
import {
  createNativeError,
  DEVICE_ID,
  SERVICE_UUID,
  setUpTransport,
} from '../support/fakeBleManager';
import { recordObservable } from '../support/recordObservable';

const SCAN_RESULT = {
  id: DEVICE_ID,
  name: 'Cached name',
  localName: 'Inspection 14',
  manufacturerData: 'AQL/',
  rssi: -52,
};

async function startAndStopScans(transport, scanCount) {
  for (let index = 0; index < scanCount; index++) {
    const scan = await recordObservable(transport.scan());
    scan.subscription.unsubscribe();
  }
}

it('filters by service UUID and asks for duplicates', async () => {
  const { transport, manager } = setUpTransport();

  await recordObservable(transport.scan());

  expect(manager.startDeviceScan).toHaveBeenCalledWith(
    [SERVICE_UUID],
    { allowDuplicates: true, scanMode: 2 },
    expect.any(Function),
  );
});

it('decodes a scan result', async () => {
  const { transport, manager } = setUpTransport();
  const scan = await recordObservable(transport.scan());

  manager.emitScanResult(SCAN_RESULT);

  expect(scan.values).toEqual([
    {
      deviceId: DEVICE_ID,
      localName: 'Inspection 14',
      manufacturerData: Uint8Array.of(1, 2, 255),
      rssi: -52,
    },
  ]);
});

it.each([
  ['localName', null],
  ['manufacturerData', null],
  ['rssi', 127],
])('reports %s %j as absent', async (fieldName, nativeValue) => {
  const { transport, manager } = setUpTransport();
  const scan = await recordObservable(transport.scan());

  manager.emitScanResult({ ...SCAN_RESULT, [fieldName]: nativeValue });

  expect(scan.values[0][fieldName]).toBeNull();
});

it.each([
  [100, 'unsupported'],
  [101, 'permissionDenied'],
  [102, 'poweredOff'],
  [600, 'scanFailed'],
  [601, 'locationOff'],
])('maps listener error %i to %s', async (nativeCode, code) => {
  const { transport, manager } = setUpTransport();
  const scan = await recordObservable(transport.scan());

  manager.emitScanError(nativeCode);

  expect(scan.errors).toMatchObject([{ code }]);
});

it('fails when the native start is rejected', async () => {
  const { transport, manager } = setUpTransport();
  manager.startDeviceScan.mockRejectedValue(createNativeError(600));

  const scan = await recordObservable(transport.scan());

  expect(scan.errors).toMatchObject([{ code: 'scanFailed' }]);
});

it('fails when the radio is switched off during the scan', async () => {
  const { transport, manager } = setUpTransport();
  const scan = await recordObservable(transport.scan());

  manager.emitState('PoweredOff');

  expect(scan.errors).toMatchObject([{ code: 'poweredOff' }]);
});

it('stops the native scan on unsubscribe', async () => {
  const { transport, manager } = setUpTransport();

  await startAndStopScans(transport, 1);

  expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

it('shares one native scan between subscribers', async () => {
  const { transport, manager } = setUpTransport();

  await recordObservable(transport.scan());
  await recordObservable(transport.scan());

  expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
});

it('leaks no listener when a failed scan restarts', async () => {
  const { transport, manager } = setUpTransport();
  await recordObservable(transport.scan());
  manager.emitScanError(600);

  await recordObservable(transport.scan());

  expect(manager.scanListeners).toHaveLength(1);
});

it('delivers results at once after ten quick tab switches', async () => {
  const { transport, manager } = setUpTransport();
  await startAndStopScans(transport, 10);
  const scan = await recordObservable(transport.scan());

  manager.emitScanResult(SCAN_RESULT);

  expect(scan.values).toHaveLength(1);
});

describeOnPlatform('ios', () => {
  it('does not limit scan starts', async () => {
    const { transport, manager } = setUpTransport();

    await startAndStopScans(transport, 10);

    expect(manager.startDeviceScan).toHaveBeenCalledTimes(10);
  });
});

describeOnPlatform('android', () => {
  it('starts five scans for ten quick tab switches', async () => {
    const { transport, manager } = setUpTransport();

    await startAndStopScans(transport, 10);

    expect(manager.startDeviceScan).toHaveBeenCalledTimes(5);
  });

  it('stops the unused fifth scan when another start is allowed', async () => {
    const { transport, manager } = setUpTransport();
    await startAndStopScans(transport, 5);

    await jest.advanceTimersByTimeAsync(31_000);

    expect(manager.scanListeners).toEqual([]);
  });

  it('stops the unused fifth scan in the background, where timers pause', async () => {
    const { transport, manager } = setUpTransport();
    await startAndStopScans(transport, 5);

    emitAppState('background');

    expect(manager.scanListeners).toEqual([]);
  });

  it.each([
    [30_000, 5],
    [31_000, 6],
  ])(
    'delays a sixth start: after %i ms there are %i starts',
    async (elapsedMs, expectedStartCount) => {
      const { transport, manager } = setUpTransport();
      await startAndStopScans(transport, 5);
      manager.emitScanError(600);

      await recordObservable(transport.scan());
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(manager.startDeviceScan).toHaveBeenCalledTimes(expectedStartCount);
    },
  );
});
