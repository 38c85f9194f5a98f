import fc from 'fast-check';
import { DISPLAY_SIZES } from '../../../../src/shared/types/displaySize';
import { decodeBitmap } from '../../../../src/shared/utils/bitmap';
import {
  countLitPixels,
  getLitBounds,
} from '../../../../src/shared/utils/bitmapTransforms';
import { FONTS } from '../../../../src/shared/utils/text/fonts';
import {
  layOutText,
  layOutTextPhases,
  MAX_TEXT_LENGTH,
  renderTextLine,
} from '../../../../src/shared/utils/text/textLayout';
import { formatPixelRows } from '../../../support/pixelRows';

const [SIZE_48X48, SIZE_64X32, SIZE_96X48] = DISPLAY_SIZES;

const wordArbitrary = fc.string({
  unit: fc.constantFrom(...Object.keys(FONTS[0].typeface.glyphs), '\n'),
  minLength: 1,
  maxLength: 7,
});
const textArbitrary = fc
  .array(wordArbitrary, { minLength: 1, maxLength: 12 })
  .map(words => words.join(' '));

/** Returns the height of each run of rows that have a lit pixel. */
function getLineHeights(bitmap) {
  const rowFlags = formatPixelRows(bitmap).map(row =>
    Number(row.includes('#')),
  );
  return rowFlags
    .join('')
    .match(/1+/g)
    .map(run => run.length);
}

function countTotalLitPixels(bitmaps) {
  return bitmaps.reduce((sum, bitmap) => sum + countLitPixels(bitmap), 0);
}

function countGlyphPixels(text, { typeface, scale }) {
  const bitmaps = [...text.replace(/\n/g, '')]
    .map(character => typeface.glyphs[character])
    .map(glyph => decodeBitmap(glyph.pixels, glyph));
  return countTotalLitPixels(bitmaps) * scale * scale;
}

describe('layOutText', () => {
  it('draws centred glyphs in a bitmap of the given size', () => {
    const { bitmap } = layOutText('EL', { width: 9, height: 7 });

    expect(formatPixelRows(bitmap)).toEqual([
      '.###.#...',
      '.#...#...',
      '.#...#...',
      '.###.#...',
      '.#...#...',
      '.#...#...',
      '.###.###.',
    ]);
  });

  it('centres the text vertically', () => {
    const { bitmap } = layOutText('STOP', SIZE_64X32);

    expect(getLitBounds(bitmap)).toMatchObject({ y: 5, height: 22 });
  });

  it.each([
    ['A', SIZE_48X48, 44],
    ['STOP', SIZE_96X48, 33],
    ['STOP', SIZE_64X32, 22],
    ['ONGEVAL', SIZE_64X32, 11],
  ])(
    'uses the largest font that fits %s in %j',
    (text, size, expectedHeight) => {
      expect(getLineHeights(layOutText(text, size).bitmap)).toEqual([
        expectedHeight,
      ]);
    },
  );

  it.each([
    ['at a space', 'AFRIT DICHT', 'AFRIT\nDICHT'],
    ['after a hyphen', 'NOORD-HOLLAND', 'NOORD-\nHOLLAND'],
    ['before a minus sign, not after it', 'GLAD -15', 'GLAD\n-15'],
  ])('wraps %s', (_, text, wrappedText) => {
    const expectedRows = formatPixelRows(
      layOutText(wrappedText, SIZE_48X48).bitmap,
    );

    expect(formatPixelRows(layOutText(text, SIZE_48X48).bitmap)).toEqual(
      expectedRows,
    );
  });

  it('keeps a newline between words that fit on one line', () => {
    expect(getLineHeights(layOutText('A\nB', SIZE_96X48).bitmap)).toEqual([
      22, 22,
    ]);
  });

  it('keeps lower case', () => {
    expect(layOutText('stop', SIZE_48X48)).not.toEqual(
      layOutText('STOP', SIZE_48X48),
    );
  });

  it.each([
    ['an accent', 'É', 42],
    ['a descender', 'Ag', 39],
  ])('uses a smaller font to make room for %s', (_, text, expectedHeight) => {
    const { bitmap } = layOutText(text, SIZE_96X48);

    expect(getLitBounds(bitmap).height).toBe(expectedHeight);
  });

  it.each([
    ['a word wider than the display', 'RIJBAANVERSMALLING'],
    ['more lines than the display holds', 'A\nB\nC\nD\nE\nF\nG'],
    ['input over MAX_TEXT_LENGTH', 'A'.padEnd(MAX_TEXT_LENGTH + 1)],
  ])('refuses %s', (_, text) => {
    expect(layOutText(text, SIZE_48X48)).toEqual({ result: 'tooLong' });
  });

  it('accepts input of MAX_TEXT_LENGTH', () => {
    expect(layOutText('A'.padEnd(MAX_TEXT_LENGTH), SIZE_48X48).result).toBe(
      'ok',
    );
  });
});

describe('layOutTextPhases', () => {
  it('uses one phase for text that fits', () => {
    const { bitmap } = layOutText('WEG DICHT', SIZE_48X48);

    expect(layOutTextPhases('WEG DICHT', SIZE_48X48)).toEqual({
      result: 'ok',
      bitmaps: [bitmap],
    });
  });

  it.each([
    ['evenly between words', 'OLIE OP DE WEG', ['OLIE OP', 'DE WEG']],
    ['at a newline by preference', 'OLIE\nOP DE WEG', ['OLIE', 'OP DE WEG']],
    ['outside a hyphenated word', 'VIA A2-OOST 12', ['VIA', 'A2-OOST 12']],
  ])('splits longer text %s', (_, text, expectedPhases) => {
    const size = { width: 56, height: 8 };
    const expectedBitmaps = expectedPhases.map(
      phase => layOutText(phase, size).bitmap,
    );

    expect(layOutTextPhases(text, size).bitmaps).toEqual(expectedBitmaps);
  });

  it('uses the largest font that fits both phases', () => {
    const { bitmaps } = layOutTextPhases('A\nB\nC\nD\nE', SIZE_64X32);

    expect(bitmaps.map(getLineHeights)).toEqual([
      [9, 9],
      [9, 9, 9],
    ]);
  });

  it('refuses text that needs three phases', () => {
    expect(layOutTextPhases('ONGEVAL '.repeat(9), SIZE_64X32)).toEqual({
      result: 'tooLong',
    });
  });

  it('reports a missing glyph', () => {
    expect(layOutTextPhases('FILE 🚗', SIZE_48X48)).toEqual({
      result: 'missingGlyph',
      character: '🚗',
    });
  });

  it('never clips or overlaps a glyph', () => {
    fc.assert(
      fc.property(
        textArbitrary,
        fc.constantFrom(...DISPLAY_SIZES),
        (text, size) => {
          const { result, bitmaps } = layOutTextPhases(text, size);
          fc.pre(result === 'ok');

          const pixelCountsByFont = FONTS.map(font =>
            countGlyphPixels(text, font),
          );
          expect(pixelCountsByFont).toContain(countTotalLitPixels(bitmaps));
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('renderTextLine', () => {
  it('renders one line in the largest font that fits maxHeight', () => {
    expect(renderTextLine('ONGEVAL ONGEVAL', 12)).toMatchObject({
      width: 116,
      height: 11,
    });
  });

  it('throws when no font fits', () => {
    expect(() => renderTextLine('A', 6)).toThrow('maxHeight 6');
  });

  it('throws when a glyph is missing', () => {
    expect(() => renderTextLine('Ω', 12)).toThrow('Ω, which has no glyph');
  });
});
