import fc from 'fast-check';
import { layOutText } from '../../../../src/shared/utils/text/textLayout';

const SIZE = { width: 96, height: 48 };

describe('text as typed on a phone', () => {
  it.each([
    ['decomposed accents', 'e\u0301e\u0301n', 'één'],
    ['curly single quotes', '‘auto’s’', "'auto's'"],
    ['curly double quotes', '„stop”', '"stop"'],
    ['typographic dashes', 'A2–A4 — dicht', 'A2-A4 - dicht'],
    ['an ellipsis', 'wacht…', 'wacht...'],
    ['ij ligatures', 'Ĳzel vrĳ', 'IJzel vrij'],
    ['a stressed ij', 'blíj\u0301f', 'blíjf'],
    ['an arrow emoji', '\u2b05\ufe0f', '←'],
    ['non-breaking and repeated spaces', ' 50\u00a0km  \tzone ', '50 km zone'],
    ['invisible characters', 'om\u00adlei\u200bding', 'omleiding'],
    ['CRLF and outer newlines', '\nweg \r\n dicht\n', 'weg\ndicht'],
  ])('accepts %s', (_, typedText, plainText) => {
    const { bitmap } = layOutText(plainText, SIZE);

    expect(layOutText(typedText, SIZE)).toEqual({ result: 'ok', bitmap });
  });

  it.each(['áéíóú àè äëïöü êç', 'ÁÉÍÓÚ ÀÈ ÄËÏÖÜ ÊÇ', '€ ° ß ←↑→↓'])(
    'has glyphs for %s',
    text => {
      expect(layOutText(text, SIZE).result).toBe('ok');
    },
  );

  it.each(['', ' \n\t', '\u200b'])('reports %j as empty', text => {
    expect(layOutText(text, SIZE)).toEqual({ result: 'empty' });
  });

  it.each([
    ['a letter outside Latin-1', 'ł'],
    ['a letter with a combining accent', 'q\u0301'],
    ['an emoji', '🚧'],
    ['an emoji with a variation selector', '\u26a0\ufe0f'],
    ['an emoji with a skin tone', '👍🏽'],
    ['a joined emoji', '👷\u200d\u2640\ufe0f'],
    ['a keycap emoji', '1\ufe0f\u20e3'],
    ['a flag', '🇳🇱'],
  ])('reports %s whole as the missing glyph', (_, character) => {
    expect(layOutText(`let op ${character}!`, SIZE)).toEqual({
      result: 'missingGlyph',
      character,
    });
  });

  it('does not throw for any input', () => {
    const unit = fc.oneof(
      {
        weight: 9,
        arbitrary: fc.string({ unit: 'binary-ascii', maxLength: 1 }),
      },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 1 }) },
    );

    fc.assert(
      fc.property(fc.string({ unit }), text => {
        expect(() => layOutText(text, SIZE)).not.toThrow();
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
