import { createPendingPromise, resolveAfter } from '../../support/promises';
import {
  createNativeError,
  DEVICE_ID,
  setUpTransport,
} from '../support/fakeBleManager';
import { recordObservable } from '../support/recordObservable';

it('connects with the timeout option alone', async () => {
  const { transport, manager } = setUpTransport();

  await recordObservable(transport.connect(DEVICE_ID));

  expect(manager.connectToDevice.mock.calls).toEqual([
    [DEVICE_ID, { timeout: 10_000 }],
  ]);
});

it('connects by id without a scan', async () => {
  const { transport, manager } = setUpTransport();

  const link = await recordObservable(transport.connect(DEVICE_ID));

  expect(link.values).toHaveLength(1);
  expect(manager.startDeviceScan).not.toHaveBeenCalled();
});

it('stays open after every setup timeout has passed', async () => {
  const { transport } = setUpTransport();
  const link = await recordObservable(transport.connect(DEVICE_ID));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(link.subscription.closed).toBe(false);
});

it.each([2, 3, 200, 201])(
  'maps connect error %i to connectFailed',
  async nativeCode => {
    const { transport, manager } = setUpTransport();
    manager.connectToDevice.mockRejectedValue(createNativeError(nativeCode));

    const link = await recordObservable(transport.connect(DEVICE_ID));

    expect(link.errors).toMatchObject([{ code: 'connectFailed' }]);
  },
);

it('drops the native message, which holds the device id', async () => {
  const { transport, manager } = setUpTransport();
  manager.connectToDevice.mockRejectedValue(createNativeError(200));

  const link = await recordObservable(transport.connect(DEVICE_ID));

  expect(link.errors[0].message).toBe(
    'BLE operation failed with code connectFailed',
  );
});

it('closes the native connection after a failed connect', async () => {
  const { transport, manager } = setUpTransport();
  manager.connectToDevice.mockRejectedValue(createNativeError(2));

  await recordObservable(transport.connect(DEVICE_ID));

  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
});

it('connects after a failed attempt that left nothing to close', async () => {
  const { transport, manager } = setUpTransport();
  manager.connectToDevice.mockRejectedValueOnce(createNativeError(2));
  manager.cancelDeviceConnection.mockRejectedValue(createNativeError(205));
  await recordObservable(transport.connect(DEVICE_ID));

  const link = await recordObservable(transport.connect(DEVICE_ID));

  expect(link.values).toHaveLength(1);
});

it('disconnects on unsubscribe', async () => {
  const { transport, manager } = setUpTransport();
  const link = await recordObservable(transport.connect(DEVICE_ID));

  link.subscription.unsubscribe();

  expect(manager.cancelDeviceConnection.mock.calls).toEqual([[DEVICE_ID]]);
});

it('cancels a pending connect on unsubscribe', async () => {
  const { transport, manager } = setUpTransport();
  manager.connectToDevice.mockImplementation(createPendingPromise);
  const link = await recordObservable(transport.connect(DEVICE_ID));

  link.subscription.unsubscribe();

  expect(manager.cancelDeviceConnection.mock.calls).toEqual([[DEVICE_ID]]);
});

it('closes a connection that opens after its cancellation was rejected', async () => {
  const { transport, manager } = setUpTransport();
  manager.connectToDevice.mockImplementation(() => resolveAfter(1000));
  manager.cancelDeviceConnection.mockRejectedValueOnce(createNativeError(205));
  const link = await recordObservable(transport.connect(DEVICE_ID));

  link.subscription.unsubscribe();
  await jest.advanceTimersByTimeAsync(1000);

  expect(manager.cancelDeviceConnection).toHaveBeenCalledTimes(2);
});

it.each([
  [299, 1],
  [300, 2],
])(
  'waits for a 300 ms close of the same device: after %i ms there are %i connects',
  async (elapsedMs, expectedConnectCount) => {
    const { transport, manager } = setUpTransport();
    manager.cancelDeviceConnection.mockImplementation(() => resolveAfter(300));
    const firstLink = await recordObservable(transport.connect(DEVICE_ID));

    firstLink.subscription.unsubscribe();
    await recordObservable(transport.connect(DEVICE_ID));
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(manager.connectToDevice).toHaveBeenCalledTimes(expectedConnectCount);
  },
);

it('connects after 2 s when the previous close never settles', async () => {
  const { transport, manager } = setUpTransport();
  manager.cancelDeviceConnection.mockImplementationOnce(createPendingPromise);
  const firstLink = await recordObservable(transport.connect(DEVICE_ID));

  firstLink.subscription.unsubscribe();
  const secondLink = await recordObservable(transport.connect(DEVICE_ID));
  await jest.advanceTimersByTimeAsync(2000);

  expect(secondLink.values).toHaveLength(1);
});

it('ignores the disconnect event of an earlier attempt while connecting', async () => {
  const { transport, manager } = setUpTransport();
  manager.connectToDevice.mockImplementation(() => resolveAfter(1000));
  const link = await recordObservable(transport.connect(DEVICE_ID));

  manager.emitDisconnect();
  await jest.advanceTimersByTimeAsync(1000);

  expect(link.values).toHaveLength(1);
});

it('fails with connectFailed when the link drops during setup', async () => {
  const { transport, manager } = setUpTransport();
  manager.requestMTUForDevice.mockImplementation(createPendingPromise);
  const link = await recordObservable(transport.connect(DEVICE_ID));

  manager.emitDisconnect();

  expect(link.errors).toMatchObject([{ code: 'connectFailed' }]);
});

it('fails once with linkLost when the disconnect event repeats', async () => {
  const { transport, manager } = setUpTransport();
  const link = await recordObservable(transport.connect(DEVICE_ID));

  manager.emitDisconnect();
  manager.emitDisconnect();

  expect(link.errors).toMatchObject([{ code: 'linkLost' }]);
});

it('rediscovers the services on a reconnect', async () => {
  const { transport, manager } = setUpTransport();
  await recordObservable(transport.connect(DEVICE_ID));
  manager.emitDisconnect();

  await recordObservable(transport.connect(DEVICE_ID));

  expect(
    manager.discoverAllServicesAndCharacteristicsForDevice,
  ).toHaveBeenCalledTimes(2);
});

it('holds one set of native listeners after a reconnect', async () => {
  const { transport, manager } = setUpTransport();
  await recordObservable(transport.connect(DEVICE_ID));
  manager.emitDisconnect();

  await recordObservable(transport.connect(DEVICE_ID));

  expect(manager.monitorListeners.size).toBe(1);
  expect(manager.disconnectListeners.size).toBe(1);
});
