import fc from 'fast-check';
import { parsePixelRows } from '../../../../scripts/systemImages/pixelArt';
import {
  extendStroke,
  finishStroke,
  startStroke,
} from '../../../../src/features/editor/utils/stroke';
import { createBitmap } from '../../../../src/shared/utils/bitmap';
import {
  getLitBounds,
  invertBitmap,
  mirrorBitmap,
  stampBitmap,
} from '../../../../src/shared/utils/bitmapTransforms';
import { formatPixelRows } from '../../../support/pixelRows';

const DEFAULT_OPTIONS = {
  thickness: 1,
  shape: 'line',
  isFilled: false,
  symmetry: { horizontal: false, vertical: false },
  fillValue: 'lit',
};
const ORIGIN = { x: 0, y: 0 };

function drawStroke(bitmap, { tool, ...options }, startPixel, ...otherPixels) {
  const stroke = startStroke(
    tool,
    { ...DEFAULT_OPTIONS, ...options },
    bitmap,
    startPixel,
  );
  return finishStroke(otherPixels.reduce(extendStroke, stroke));
}

function splitRows(drawing) {
  return drawing.trim().split(/\s+/);
}

function parseDrawing(drawing) {
  return parsePixelRows(splitRows(drawing));
}

function expectDrawing(bitmap, expectedDrawing) {
  expect(formatPixelRows(bitmap)).toEqual(splitRows(expectedDrawing));
}

describe('pen and eraser', () => {
  const blankBitmap = createBitmap({ width: 7, height: 3 });

  it('sets one pixel for a tap', () => {
    const result = drawStroke(blankBitmap, { tool: 'pen' }, { x: 2, y: 1 });

    expectDrawing(
      result,
      `
      .......
      ..#....
      .......`,
    );
  });

  it('leaves no gap between distant samples', () => {
    const result = drawStroke(blankBitmap, { tool: 'pen' }, ORIGIN, {
      x: 6,
      y: 2,
    });

    expectDrawing(
      result,
      `
      ##.....
      ..###..
      .....##`,
    );
  });

  it('does not wrap a stroke that leaves the display onto the next row', () => {
    const result = drawStroke(
      blankBitmap,
      { tool: 'pen' },
      { x: 5, y: 0 },
      { x: 11, y: 0 },
    );

    expectDrawing(
      result,
      `
      .....##
      .......
      .......`,
    );
  });

  it('reflects a brush of even thickness exactly', () => {
    const options = {
      tool: 'pen',
      thickness: 2,
      symmetry: { horizontal: true, vertical: false },
    };

    const result = drawStroke(blankBitmap, options, ORIGIN);

    expectDrawing(
      result,
      `
      ##...##
      ##...##
      .......`,
    );
  });

  it('repeats a stroke four times with both symmetries', () => {
    const options = {
      tool: 'pen',
      symmetry: { horizontal: true, vertical: true },
    };

    const result = drawStroke(blankBitmap, options, { x: 1, y: 0 });

    expectDrawing(
      result,
      `
      .#...#.
      .......
      .#...#.`,
    );
  });

  it('erases a square around the pixel under the finger', () => {
    const result = drawStroke(
      invertBitmap(blankBitmap),
      { tool: 'eraser', thickness: 3 },
      { x: 2, y: 1 },
    );

    expectDrawing(
      result,
      `
      #...###
      #...###
      #...###`,
    );
  });
});

describe('fill', () => {
  const diamond = parseDrawing(`
    .##..#
    #..#.#
    .##..#`);

  it('does not leak through a diagonal outline', () => {
    const result = drawStroke(diamond, { tool: 'fill' }, { x: 1, y: 1 });

    expectDrawing(
      result,
      `
      .##..#
      ####.#
      .##..#`,
    );
  });

  it('switches off only the connected area', () => {
    const result = drawStroke(
      diamond,
      { tool: 'fill', fillValue: 'unlit' },
      { x: 5, y: 0 },
    );

    expectDrawing(
      result,
      `
      .##...
      #..#..
      .##...`,
    );
  });

  it.each([
    ['a lit pixel', { x: 1, y: 0 }],
    ['a pixel outside the display', { x: -1, y: 0 }],
  ])('changes nothing from %s', (_, pixel) => {
    expect(drawStroke(diamond, { tool: 'fill' }, pixel)).toEqual(diamond);
  });
});

describe('shapes', () => {
  const blankBitmap = createBitmap({ width: 7, height: 5 });
  const lastPixel = { x: 6, y: 4 };
  const cornerArbitrary = fc.record({ x: fc.nat(40), y: fc.nat(40) });

  it('keeps only the last preview of a line', () => {
    const result = drawStroke(
      blankBitmap,
      { tool: 'shape' },
      ORIGIN,
      lastPixel,
      { x: 2, y: 2 },
    );

    expectDrawing(
      result,
      `
      #......
      .#.....
      ..#....
      .......
      .......`,
    );
  });

  it('draws a rectangle from any corner', () => {
    const result = drawStroke(
      blankBitmap,
      { tool: 'shape', shape: 'rectangle' },
      { x: 5, y: 3 },
      { x: 1, y: 1 },
    );

    expectDrawing(
      result,
      `
      .......
      .#####.
      .#...#.
      .#####.
      .......`,
    );
  });

  it('grows a thick outline inwards', () => {
    const result = drawStroke(
      blankBitmap,
      { tool: 'shape', shape: 'rectangle', thickness: 2 },
      ORIGIN,
      lastPixel,
    );

    expectDrawing(
      result,
      `
      #######
      #######
      ##...##
      #######
      #######`,
    );
  });

  it('draws a round ellipse in a square', () => {
    const result = drawStroke(
      blankBitmap,
      { tool: 'shape', shape: 'ellipse' },
      ORIGIN,
      { x: 4, y: 4 },
    );

    expectDrawing(
      result,
      `
      .###...
      #...#..
      #...#..
      #...#..
      .###...`,
    );
  });

  /** Draws an ellipse from `ORIGIN` to `corner`, in a bitmap that ends at `corner`. */
  function drawFullSizeEllipse(corner) {
    const bitmap = createBitmap({ width: corner.x + 1, height: corner.y + 1 });
    return drawStroke(
      bitmap,
      { tool: 'shape', shape: 'ellipse' },
      ORIGIN,
      corner,
    );
  }

  it('draws any ellipse up to all four sides', () => {
    fc.assert(
      fc.property(cornerArbitrary, corner => {
        expect(getLitBounds(drawFullSizeEllipse(corner))).toEqual({
          ...ORIGIN,
          width: corner.x + 1,
          height: corner.y + 1,
        });
      }),
      { seed: 1 },
    );
  });

  it.each(['horizontal', 'vertical'])(
    'draws any ellipse with %s symmetry',
    axis => {
      fc.assert(
        fc.property(cornerArbitrary, corner => {
          const ellipse = drawFullSizeEllipse(corner);

          expect(mirrorBitmap(ellipse, axis)).toEqual(ellipse);
        }),
        { seed: 1 },
      );
    },
  );

  it('closes the outline of any ellipse, so that a fill stays outside it', () => {
    const bitmap = createBitmap({ width: 48, height: 48 });
    const options = { tool: 'shape', shape: 'ellipse' };
    fc.assert(
      fc.property(cornerArbitrary, ({ x, y }) => {
        const corners = [
          { x: 1, y: 1 },
          { x: x + 1, y: y + 1 },
        ];
        const outline = drawStroke(bitmap, options, ...corners);
        const disc = drawStroke(
          bitmap,
          { ...options, isFilled: true },
          ...corners,
        );

        const result = drawStroke(outline, { tool: 'fill' }, ORIGIN);

        expect(result).toEqual(
          stampBitmap(invertBitmap(disc), outline, ORIGIN),
        );
      }),
      { seed: 2 },
    );
  });
});

it('keeps pixels that a move takes off the display and back', () => {
  const result = drawStroke(
    parseDrawing('##.#..'),
    { tool: 'move' },
    ORIGIN,
    { x: 9, y: 0 },
    { x: 1, y: 0 },
  );

  expectDrawing(result, '.##.#.');
});
