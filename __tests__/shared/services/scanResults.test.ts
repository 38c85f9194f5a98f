import { Subject } from 'rxjs';
import { collectScanResults } from '../../../src/shared/services/scanResults';

afterEach(() => jest.clearAllTimers());

function startCollecting() {
  const advertisement$ = new Subject();
  const results = [];
  collectScanResults(advertisement$).subscribe(result => results.push(result));
  return {
    results,
    emitAdvertisement: fields =>
      advertisement$.next({
        deviceId: 'first',
        localName: null,
        manufacturerData: null,
        rssi: null,
        ...fields,
      }),
  };
}

it('merges the packets of one device', () => {
  const { results, emitAdvertisement } = startCollecting();

  emitAdvertisement({ localName: 'Inspection 14', rssi: -70 });
  emitAdvertisement({ rssi: -60 });
  jest.advanceTimersByTime(250);

  expect(results.at(-1).controllers).toMatchObject([
    { name: 'Inspection 14', rssi: -60 },
  ]);
});

it('keeps the order of discovery when signal strengths change', () => {
  const { results, emitAdvertisement } = startCollecting();

  emitAdvertisement({ deviceId: 'first', rssi: -50 });
  emitAdvertisement({ deviceId: 'second', rssi: -60 });
  emitAdvertisement({ deviceId: 'first', rssi: -90 });
  jest.advanceTimersByTime(250);

  expect(results.at(-1).controllers).toMatchObject([
    { deviceId: 'first' },
    { deviceId: 'second' },
  ]);
});

it('drops a device that has been silent for 10 s', () => {
  const { results, emitAdvertisement } = startCollecting();

  emitAdvertisement({ rssi: -50 });
  jest.advanceTimersByTime(10_250);

  expect(results.at(-1).controllers).toEqual([]);
});

it('emits one result for a burst of packets', () => {
  const { results, emitAdvertisement } = startCollecting();

  emitAdvertisement({ rssi: -50 });
  emitAdvertisement({ rssi: -51 });
  jest.advanceTimersByTime(500);

  expect(results).toHaveLength(1);
});
