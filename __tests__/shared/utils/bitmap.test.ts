import fc from 'fast-check';
import { DISPLAY_SIZES } from '../../../src/shared/types/displaySize';
import {
  cloneBitmap,
  createBitmap,
  decodeBitmap,
  encodeBitmap,
  getBitmapByteLength,
  getPixel,
  setPixel,
} from '../../../src/shared/utils/bitmap';

describe.each(DISPLAY_SIZES)('a bitmap of $width×$height', size => {
  const byteLength = getBitmapByteLength(size);
  const bitmapArbitrary = fc
    .uint8Array({ minLength: byteLength, maxLength: byteLength })
    .map(bytes => ({ ...size, bytes }));

  it('round-trips through base64', () => {
    fc.assert(
      fc.property(bitmapArbitrary, bitmap => {
        expect(decodeBitmap(encodeBitmap(bitmap), size)).toEqual(bitmap);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('encodes to standard base64', () => {
    fc.assert(
      fc.property(bitmapArbitrary, bitmap => {
        expect(encodeBitmap(bitmap)).toBe(
          Buffer.from(bitmap.bytes).toString('base64'),
        );
      }),
      { seed: 2, numRuns: 30 },
    );
  });

  it('reads back a pixel that was set', () => {
    fc.assert(
      fc.property(
        bitmapArbitrary,
        fc.nat(size.width - 1),
        fc.nat(size.height - 1),
        fc.boolean(),
        (bitmap, x, y, isLit) => {
          const editedBitmap = cloneBitmap(bitmap);

          setPixel(editedBitmap, x, y, isLit);

          expect(getPixel(editedBitmap, x, y)).toBe(isLit);
        },
      ),
      { seed: 3, numRuns: 30 },
    );
  });
});

it.each([
  [48, 48, 288],
  [64, 32, 256],
  [96, 48, 576],
  [3, 3, 2],
])('stores %i×%i pixels in %i bytes', (width, height, expectedLength) => {
  expect(createBitmap({ width, height }).bytes).toHaveLength(expectedLength);
});

it('packs pixels row-major, most significant bit first, without row padding', () => {
  const bitmap = createBitmap({ width: 5, height: 2 });

  setPixel(bitmap, 0, 0, true);
  setPixel(bitmap, 0, 1, true);
  setPixel(bitmap, 4, 1, true);

  expect([...bitmap.bytes]).toEqual([0b10000100, 0b01000000]);
});

it.each([
  [-1, 1],
  [8, 0],
  [0, -1],
  [0, 2],
])('ignores a write outside the bitmap at (%i, %i)', (x, y) => {
  const bitmap = createBitmap({ width: 8, height: 2 });

  setPixel(bitmap, x, y, true);

  expect([...bitmap.bytes]).toEqual([0, 0]);
});
