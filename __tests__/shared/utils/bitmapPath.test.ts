import { Resvg } from '@resvg/resvg-js';
import fc from 'fast-check';
import { parsePixelRows } from '../../../scripts/systemImages/pixelArt';
import { DISPLAY_SIZES } from '../../../src/shared/types/displaySize';
import { getBitmapByteLength } from '../../../src/shared/utils/bitmap';
import { createBitmapPath } from '../../../src/shared/utils/bitmapPath';
import { formatPixelRows } from '../../support/pixelRows';

const CHARACTERS_BY_ALPHA = { 0: '.', 255: '#' };

/** Returns one character per pixel, as an independent SVG renderer strokes `pathData`. */
function rasterizePath(pathData, { width, height }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><path d="${pathData}" fill="none" stroke="red"/></svg>`;
  const { pixels } = new Resvg(svg, {
    font: { loadSystemFonts: false },
  }).render();
  return Array.from(
    { length: width * height },
    (_, pixelIndex) => CHARACTERS_BY_ALPHA[pixels[4 * pixelIndex + 3]],
  ).join('');
}

it.each(DISPLAY_SIZES)(
  'covers exactly the lit pixels of any $width×$height bitmap',
  size => {
    const byteLength = getBitmapByteLength(size);
    fc.assert(
      fc.property(
        fc.uint8Array({ minLength: byteLength, maxLength: byteLength }),
        bytes => {
          const bitmap = { ...size, bytes };

          expect(rasterizePath(createBitmapPath(bitmap), size)).toBe(
            formatPixelRows(bitmap).join(''),
          );
        },
      ),
      { seed: 1, numRuns: 15 },
    );
  },
);

it('draws each lit run as a line through the middle of its row', () => {
  const bitmap = parsePixelRows(['..###...', '#......#']);

  expect(createBitmapPath(bitmap)).toBe('M0 0.5m2 0h3m3 0M0 1.5h1m6 0h1');
});
