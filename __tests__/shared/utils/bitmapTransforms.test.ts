import fc from 'fast-check';
import { parsePixelRows } from '../../../scripts/systemImages/pixelArt';
import { getPixel } from '../../../src/shared/utils/bitmap';
import {
  centreBitmap,
  countLitPixels,
  cropBitmap,
  getLitBounds,
  invertBitmap,
  mirrorBitmap,
  stampBitmap,
} from '../../../src/shared/utils/bitmapTransforms';
import { formatPixelRows } from '../../support/pixelRows';

const bitmapArbitrary = fc
  .integer({ min: 1, max: 26 })
  .chain(width =>
    fc.array(
      fc.string({
        unit: fc.constantFrom('#', '.'),
        minLength: width,
        maxLength: width,
      }),
      { minLength: 1, maxLength: 5 },
    ),
  )
  .map(rows => parsePixelRows(rows));
const offsetArbitrary = fc.record({
  x: fc.integer({ min: -28, max: 28 }),
  y: fc.integer({ min: -5, max: 5 }),
});

function stampPerPixel(target, stamp, offset) {
  return parsePixelRows(
    formatPixelRows(target).map((row, y) =>
      row.replace(/\./g, (_, x) =>
        getPixel(stamp, x - offset.x, y - offset.y) ? '#' : '.',
      ),
    ),
  );
}

describe('stampBitmap', () => {
  it('keeps target pixels under unlit stamp pixels', () => {
    const result = stampBitmap(
      parsePixelRows(['....', '..#.']),
      parsePixelRows(['#.']),
      { x: 1, y: 1 },
    );

    expect(formatPixelRows(result)).toEqual(['....', '.##.']);
  });

  it('clips at the right edge instead of wrapping to the next row', () => {
    const result = stampBitmap(
      parsePixelRows(['....', '....']),
      parsePixelRows(['###']),
      { x: 3, y: 0 },
    );

    expect(formatPixelRows(result)).toEqual(['...#', '....']);
  });

  it('does not mutate the target', () => {
    const target = parsePixelRows(['..']);

    stampBitmap(target, parsePixelRows(['##']), { x: 0, y: 0 });

    expect(formatPixelRows(target)).toEqual(['..']);
  });

  it('equals per-pixel stamping for any sizes and offset', () => {
    fc.assert(
      fc.property(
        bitmapArbitrary,
        bitmapArbitrary,
        offsetArbitrary,
        (target, stamp, offset) => {
          expect(stampBitmap(target, stamp, offset)).toEqual(
            stampPerPixel(target, stamp, offset),
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('cropBitmap', () => {
  it('returns the pixels inside the bounds', () => {
    const result = cropBitmap(parsePixelRows(['####', '##.#']), {
      x: 1,
      y: 1,
      width: 2,
      height: 1,
    });

    expect(formatPixelRows(result)).toEqual(['#.']);
  });
});

describe('mirrorBitmap', () => {
  it.each([
    ['horizontal', ['.##', '..#']],
    ['vertical', ['#..', '##.']],
  ])('mirrors on the %s axis', (axis, expectedRows) => {
    const result = mirrorBitmap(parsePixelRows(['##.', '#..']), axis);

    expect(formatPixelRows(result)).toEqual(expectedRows);
  });
});

describe('invertBitmap', () => {
  it('swaps lit and unlit pixels', () => {
    const result = invertBitmap(parsePixelRows(['##.', '#..']));

    expect(formatPixelRows(result)).toEqual(['..#', '.##']);
  });

  it('leaves the unused bits of the last byte at 0', () => {
    expect(invertBitmap(parsePixelRows(['...'])).bytes).toEqual(
      Uint8Array.of(0b11100000),
    );
  });
});

describe('countLitPixels', () => {
  it('counts across bytes', () => {
    expect(countLitPixels(parsePixelRows(['########.#', '#........#']))).toBe(
      11,
    );
  });
});

describe('getLitBounds', () => {
  it('encloses every lit pixel', () => {
    const bitmap = parsePixelRows([
      '............',
      '.....#...##.',
      '..##........',
      '............',
    ]);

    expect(getLitBounds(bitmap)).toEqual({ x: 2, y: 1, width: 9, height: 2 });
  });

  it('returns null for a blank bitmap', () => {
    expect(getLitBounds(parsePixelRows(['...']))).toBeNull();
  });
});

describe('centreBitmap', () => {
  it('centres the lit pixels, ignoring unlit margins', () => {
    const result = centreBitmap(parsePixelRows(['##..']), {
      width: 4,
      height: 3,
    });

    expect(formatPixelRows(result)).toEqual(['....', '.##.', '....']);
  });
});
