import fc from 'fast-check';
import { parsePixelRows } from '../../../../scripts/systemImages/pixelArt';
import {
  createStamp,
  moveStamp,
  paintStamp,
} from '../../../../src/features/editor/utils/stamp';
import { createBitmap } from '../../../../src/shared/utils/bitmap';
import { countLitPixels } from '../../../../src/shared/utils/bitmapTransforms';
import { layOutText } from '../../../../src/shared/utils/text/textLayout';
import { formatPixelRows } from '../../../support/pixelRows';

const frame = parsePixelRows(['#.......']);
const imageStamp = createStamp('image', parsePixelRows(['##.#..']), frame);

it('adds the lit part of an image to the centre of the frame', () => {
  expect(formatPixelRows(paintStamp(frame, imageStamp))).toEqual(['#.##.#..']);
});

it('lets an image leave the display up to its last column', () => {
  const movedStamp = moveStamp(imageStamp, { x: 100, y: 0 }, frame);

  expect(formatPixelRows(paintStamp(frame, movedStamp))).toEqual(['#......#']);
});

it('never clips text, wherever it is moved', () => {
  const size = { width: 48, height: 48 };
  const { bitmap } = layOutText('ÉÉN RIJ', size);
  const stamp = createStamp('text', bitmap, size);
  const distanceArbitrary = fc.integer({ min: -60, max: 60 });
  fc.assert(
    fc.property(distanceArbitrary, distanceArbitrary, (x, y) => {
      const result = paintStamp(
        createBitmap(size),
        moveStamp(stamp, { x, y }, size),
      );

      expect(countLitPixels(result)).toBe(countLitPixels(bitmap));
    }),
    { seed: 1 },
  );
});
