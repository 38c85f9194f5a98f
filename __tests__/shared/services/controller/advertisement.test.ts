import fc from 'fast-check';
import { parseAdvertisement } from '../../../../src/shared/services/controller/advertisement';

function parseFields(fields) {
  return parseAdvertisement({
    deviceId: 'device',
    localName: null,
    manufacturerData: null,
    rssi: null,
    ...fields,
  });
}

it.each([
  ['VX-482-K', 'VX-482-K'],
  ['A-B-1-2-C-D', 'A-B-1-2-C-D'],
  ['', ''],
  ['VX-482', null],
  ['vx-482-k', null],
  ['VX-482-K\0', null],
  ['VX-482-K'.repeat(3), null],
])('parses the advertised plate %j as %j', (plate, expectedPlate) => {
  const manufacturerData = Uint8Array.of(0x59, 0x00, ...Buffer.from(plate));

  expect(parseFields({ manufacturerData }).linkedPlate).toBe(expectedPlate);
});

it.each([
  ['Inspection 14', 'Inspection 14'],
  [' Inspection 14\0\0', 'Inspection 14'],
  ['\n', null],
  [null, null],
])('parses the local name %j as %j', (localName, expectedName) => {
  expect(parseFields({ localName }).name).toBe(expectedName);
});

it('has no plate without manufacturer data', () => {
  expect(parseFields({}).linkedPlate).toBeNull();
});

it('returns a valid plate or none for arbitrary bytes', () => {
  const bytes = fc.oneof(
    fc.uint8Array({ maxLength: 40 }),
    fc.uint8Array({ min: 45, max: 90, maxLength: 14 }),
  );
  const property = fc.property(bytes, manufacturerData => {
    expect(parseFields({ manufacturerData }).linkedPlate ?? '').toMatch(
      /^([A-Z0-9](-?[A-Z0-9]){5})?$/,
    );
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('returns at most 29 characters for an arbitrary name', () => {
  const property = fc.property(
    fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
    localName => {
      expect(
        [...(parseFields({ localName }).name ?? '')].length,
      ).toBeLessThanOrEqual(29);
    },
  );

  fc.assert(property, { seed: 1 });
});
