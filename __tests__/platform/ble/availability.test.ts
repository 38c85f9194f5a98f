import { PermissionsAndroid } from 'react-native';
import { describeOnPlatform } from '../support/describeOnPlatform';
import { DEVICE_ID, setUpTransport } from '../support/fakeBleManager';
import { recordObservable } from '../support/recordObservable';

it('constructs no BleManager for a poweredOn$ subscriber', async () => {
  const { transport, BleManager } = setUpTransport();

  await recordObservable(transport.poweredOn$);

  expect(BleManager).not.toHaveBeenCalled();
});

it('constructs one BleManager when permission is requested', async () => {
  const { transport, BleManager } = setUpTransport();

  await transport.requestPermission();
  await transport.requestPermission();

  expect(BleManager).toHaveBeenCalledTimes(1);
});

it('emits poweredOn$ only when the radio changes to powered on', async () => {
  const { transport, manager } = setUpTransport();
  const poweredOn = await recordObservable(transport.poweredOn$);
  await transport.requestPermission();

  manager.emitState('PoweredOff');
  manager.emitState('PoweredOn');

  expect(poweredOn.values).toHaveLength(1);
});

describe.each([
  ['PoweredOff', 'poweredOff'],
  ['Unauthorized', 'permissionDenied'],
  ['Unsupported', 'unsupported'],
])('in state %s', (state, code) => {
  it(`fails a scan with ${code}`, async () => {
    const { transport } = setUpTransport({ state });

    const scan = await recordObservable(transport.scan());

    expect(scan.errors).toMatchObject([{ code }]);
  });

  it(`fails a connect with ${code}`, async () => {
    const { transport } = setUpTransport({ state });

    const link = await recordObservable(transport.connect(DEVICE_ID));

    expect(link.errors).toMatchObject([{ code }]);
  });
});

describe.each(['Unknown', 'Resetting'])('in state %s', state => {
  it('starts no scan', async () => {
    const { transport, manager } = setUpTransport({ state });

    await recordObservable(transport.scan());

    expect(manager.startDeviceScan).not.toHaveBeenCalled();
  });

  it('scans once the radio is on, however long that takes', async () => {
    const { transport, manager } = setUpTransport({ state });
    await recordObservable(transport.scan());
    await jest.advanceTimersByTimeAsync(60_000);

    manager.emitState('PoweredOn');

    expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
  });

  it('connects once the radio is on', async () => {
    const { transport, manager } = setUpTransport({ state });
    const link = await recordObservable(transport.connect(DEVICE_ID));

    manager.emitState('PoweredOn');
    await jest.advanceTimersByTimeAsync(0);

    expect(link.values).toHaveLength(1);
  });

  it('fails a connect after 5 s', async () => {
    const { transport } = setUpTransport({ state });
    const link = await recordObservable(transport.connect(DEVICE_ID));

    await jest.advanceTimersByTimeAsync(5000);

    expect(link.errors).toMatchObject([{ code: 'connectFailed' }]);
  });
});

describeOnPlatform('ios', () => {
  it('requests no Android permission', async () => {
    const { transport } = setUpTransport();

    await transport.requestPermission();

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [
      31,
      [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ],
    ],
  ])('on API level %i requests %j', async (apiLevel, expectedPermissions) => {
    const { transport } = setUpTransport({ apiLevel });

    await transport.requestPermission();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(
      expectedPermissions,
    );
  });

  it('fails a scan with permissionDenied when one permission is missing', async () => {
    const { transport } = setUpTransport();
    PermissionsAndroid.check.mockResolvedValueOnce(false);

    const scan = await recordObservable(transport.scan());

    expect(scan.errors).toMatchObject([{ code: 'permissionDenied' }]);
  });

  it('fails a connect with permissionDenied when one permission is missing', async () => {
    const { transport } = setUpTransport();
    PermissionsAndroid.check.mockResolvedValueOnce(false);

    const link = await recordObservable(transport.connect(DEVICE_ID));

    expect(link.errors).toMatchObject([{ code: 'permissionDenied' }]);
  });

  it('does not prompt during a scan', async () => {
    const { transport } = setUpTransport();
    PermissionsAndroid.check.mockResolvedValueOnce(false);

    await recordObservable(transport.scan());

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  it('scans after permission is granted in the system settings', async () => {
    const { transport, manager } = setUpTransport();
    PermissionsAndroid.check.mockResolvedValueOnce(false);
    await recordObservable(transport.scan());

    await recordObservable(transport.scan());

    expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
  });
});
