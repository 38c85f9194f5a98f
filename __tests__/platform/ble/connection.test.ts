import { createPendingPromise } from '../../support/promises';
import {
  createNativeError,
  DEVICE_ID,
  REQUEST_UUID,
  RESPONSE_UUID,
  SERVICE_UUID,
  setUpTransport,
  UPLOAD_UUID,
} from '../support/fakeBleManager';
import { recordObservable } from '../support/recordObservable';

const PACKET = Uint8Array.of(1, 2, 255);

async function setUpConnection() {
  const { transport, manager } = setUpTransport();
  const link = await recordObservable(transport.connect(DEVICE_ID));
  return {
    manager,
    link,
    connection: link.values[0],
    nativeWrite: manager.writeCharacteristicWithoutResponseForDevice,
  };
}

it('subscribes to the response characteristic before any write', async () => {
  const { manager } = await setUpConnection();

  expect(manager.monitorCharacteristicForDevice).toHaveBeenCalledWith(
    DEVICE_ID,
    SERVICE_UUID,
    RESPONSE_UUID,
    expect.any(Function),
  );
});

it('decodes a notification', async () => {
  const { manager, connection } = await setUpConnection();
  const notifications = await recordObservable(connection.notifications$);

  manager.emitNotification('AQL/');

  expect(notifications.values).toEqual([PACKET]);
});

it('fails with linkLost when the notification subscription fails', async () => {
  const { manager, link } = await setUpConnection();

  manager.emitMonitorError(403);

  expect(link.errors).toMatchObject([{ code: 'linkLost' }]);
});

it('completes notifications$ without the code 2 error that removal causes', async () => {
  const { link, connection } = await setUpConnection();
  const notifications = await recordObservable(connection.notifications$);

  link.subscription.unsubscribe();

  expect(notifications).toMatchObject({
    errors: [],
    subscription: { closed: true },
  });
});

it.each([
  ['request', REQUEST_UUID],
  ['upload', UPLOAD_UUID],
])(
  'writes base64 to the %s characteristic',
  async (characteristic, expectedUuid) => {
    const { connection, nativeWrite } = await setUpConnection();

    await connection.write(characteristic, PACKET);

    expect(nativeWrite).toHaveBeenCalledWith(
      DEVICE_ID,
      SERVICE_UUID,
      expectedUuid,
      'AQL/',
      expect.any(String),
    );
  },
);

it('maps a rejected write to writeFailed', async () => {
  const { connection, nativeWrite } = await setUpConnection();
  nativeWrite.mockRejectedValue(createNativeError(401));

  await expect(connection.write('request', PACKET)).rejects.toMatchObject({
    code: 'writeFailed',
  });
});

it('fails a stalled write after 500 ms', async () => {
  const { connection, nativeWrite } = await setUpConnection();
  nativeWrite.mockImplementation(createPendingPromise);

  const writePromise = connection.write('request', PACKET);
  jest.advanceTimersByTime(500);

  await expect(writePromise).rejects.toMatchObject({ code: 'writeFailed' });
});

it('cancels the native transaction of a stalled write', async () => {
  const { manager, connection, nativeWrite } = await setUpConnection();
  nativeWrite.mockImplementation(createPendingPromise);

  await Promise.allSettled([
    connection.write('request', PACKET),
    jest.advanceTimersByTimeAsync(500),
  ]);

  const transactionId = nativeWrite.mock.lastCall.at(-1);
  expect(manager.cancelTransaction).toHaveBeenCalledWith(transactionId);
});

it('rejects a write on a closed connection', async () => {
  const { manager, connection } = await setUpConnection();

  manager.emitDisconnect();

  await expect(connection.write('request', PACKET)).rejects.toMatchObject({
    code: 'writeFailed',
  });
});
