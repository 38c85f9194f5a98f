import { firstValueFrom, take, toArray } from 'rxjs';
import { createFakeControllers } from '../../../dev/controller/fakeFleet';
import { createFakeTransport } from '../../../dev/controller/fakeTransport';
import { connectClient } from '../../shared/services/controller/support/testLink';

function takeAdvertisements(transport, count) {
  return firstValueFrom(transport.scan().pipe(take(count), toArray()));
}

it('advertises every controller at the start of a scan', async () => {
  const transport = createFakeTransport(createFakeControllers());

  expect(await takeAdvertisements(transport, 3)).toMatchObject([
    { localName: 'Inspection 14', rssi: -52 },
    { localName: 'Inspection 09', rssi: -71 },
    { localName: 'Inspection 22', rssi: -88 },
  ]);
});

it('does not advertise a controller in drop mode', async () => {
  const controllers = createFakeControllers();
  controllers[0].setMode('drop');

  expect(
    await takeAdvertisements(createFakeTransport(controllers), 1),
  ).toMatchObject([{ localName: 'Inspection 09' }]);
});

it.each([
  ['scan', transport => transport.scan()],
  ['connect', transport => transport.connect('C0:00:00:00:00:14')],
])('fails %s with the unavailable reason', async (_, startOperation) => {
  const transport = createFakeTransport(createFakeControllers());
  transport.setUnavailableReason('permissionDenied');

  await expect(firstValueFrom(startOperation(transport))).rejects.toMatchObject(
    { code: 'permissionDenied' },
  );
});

it('drops open links when Bluetooth is switched off', async () => {
  const link = await connectClient();

  link.transport.setUnavailableReason('poweredOff');

  expect(link.error.code).toBe('linkLost');
});

it('emits poweredOn$ once when Bluetooth is switched on again', () => {
  const transport = createFakeTransport([]);
  const onPoweredOn = jest.fn();
  transport.poweredOn$.subscribe(onPoweredOn);

  transport.setUnavailableReason('poweredOff');
  transport.setUnavailableReason(null);

  expect(onPoweredOn).toHaveBeenCalledTimes(1);
});
