import { createPendingPromise } from '../../support/promises';
import { describeOnPlatform } from '../support/describeOnPlatform';
import {
  createNativeError,
  DEVICE_ID,
  REQUEST_UUID,
  setUpTransport,
} from '../support/fakeBleManager';
import { recordObservable } from '../support/recordObservable';

it('fails when discovery takes 10 s', async () => {
  const { transport, manager } = setUpTransport();
  manager.discoverAllServicesAndCharacteristicsForDevice.mockImplementation(
    createPendingPromise,
  );
  const link = await recordObservable(transport.connect(DEVICE_ID));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(link.errors).toMatchObject([{ code: 'connectFailed' }]);
});

it('requests no MTU before discovery has finished', async () => {
  const { transport, manager } = setUpTransport();
  manager.discoverAllServicesAndCharacteristicsForDevice.mockImplementation(
    createPendingPromise,
  );

  await recordObservable(transport.connect(DEVICE_ID));

  expect(manager.requestMTUForDevice).not.toHaveBeenCalled();
});

it.each([
  [23, 20],
  [185, 182],
  [517, 512],
])('with MTU %i limits a write to %i bytes', async (mtu, maxWriteLength) => {
  const { transport, manager } = setUpTransport();
  manager.requestMTUForDevice.mockResolvedValue({ mtu });

  const link = await recordObservable(transport.connect(DEVICE_ID));

  expect(link.values).toMatchObject([{ maxWriteLength }]);
});

it.each([
  ['is rejected', () => Promise.reject(createNativeError(206))],
  ['never settles', createPendingPromise],
])(
  'limits a write to 20 bytes when the MTU request %s',
  async (_description, requestMtu) => {
    const { transport, manager } = setUpTransport();
    manager.requestMTUForDevice.mockImplementation(requestMtu);

    const link = await recordObservable(transport.connect(DEVICE_ID));
    await jest.advanceTimersByTimeAsync(2000);

    expect(link.values).toMatchObject([{ maxWriteLength: 20 }]);
  },
);

it.each([
  ['the service', () => Promise.reject(createNativeError(302))],
  ['a characteristic', () => Promise.resolve([{ uuid: REQUEST_UUID }])],
])(
  'fails with serviceNotFound when %s is missing',
  async (_description, listCharacteristics) => {
    const { transport, manager } = setUpTransport();
    manager.characteristicsForDevice.mockImplementation(listCharacteristics);

    const link = await recordObservable(transport.connect(DEVICE_ID));

    expect(link.errors).toMatchObject([{ code: 'serviceNotFound' }]);
  },
);

describeOnPlatform('ios', () => {
  it('does not retry when the service is missing', async () => {
    const { transport, manager } = setUpTransport();
    manager.characteristicsForDevice.mockRejectedValue(createNativeError(302));

    await recordObservable(transport.connect(DEVICE_ID));

    expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', () => {
  it('requests high connection priority', async () => {
    const { transport, manager } = setUpTransport();

    await recordObservable(transport.connect(DEVICE_ID));

    expect(manager.requestConnectionPriorityForDevice).toHaveBeenCalledWith(
      DEVICE_ID,
      1,
    );
  });

  it('connects when the priority request is rejected', async () => {
    const { transport, manager } = setUpTransport();
    manager.requestConnectionPriorityForDevice.mockRejectedValue(
      createNativeError(4),
    );

    const link = await recordObservable(transport.connect(DEVICE_ID));

    expect(link.values).toHaveLength(1);
  });

  it('retries once with refreshGatt when the service is missing', async () => {
    const { transport, manager } = setUpTransport();
    manager.characteristicsForDevice.mockRejectedValue(createNativeError(302));

    await recordObservable(transport.connect(DEVICE_ID));

    expect(manager.connectToDevice.mock.calls).toEqual([
      [DEVICE_ID, { timeout: 10_000 }],
      [DEVICE_ID, { timeout: 10_000, refreshGatt: 'OnConnected' }],
    ]);
  });

  it('closes the first connection before that retry', async () => {
    const { transport, manager } = setUpTransport();
    manager.characteristicsForDevice.mockRejectedValue(createNativeError(302));
    manager.cancelDeviceConnection.mockImplementation(createPendingPromise);

    await recordObservable(transport.connect(DEVICE_ID));

    expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
  });

  it('connects when the refreshed cache has the service', async () => {
    const { transport, manager } = setUpTransport();
    manager.characteristicsForDevice.mockRejectedValueOnce(
      createNativeError(302),
    );

    const link = await recordObservable(transport.connect(DEVICE_ID));

    expect(link.values).toHaveLength(1);
  });
});
