import { renderLettering } from '../../../scripts/systemImages/lettering';
import { formatPixelRows } from '../../support/pixelRows';

describe('renderLettering', () => {
  it('draws strokes of 2 pixels at the smallest size', () => {
    const bitmap = renderLettering('H', { width: 6, height: 8 });

    expect(formatPixelRows(bitmap)).toEqual([
      '##..##',
      '##..##',
      '##..##',
      '######',
      '######',
      '##..##',
      '##..##',
      '##..##',
    ]);
  });

  it('throws when the text does not fit', () => {
    expect(() =>
      renderLettering('PECHGEVAL', { width: 48, height: 48 }),
    ).toThrow('text "PECHGEVAL" does not fit in 48×48');
  });

  it('throws when a character has no shape', () => {
    expect(() => renderLettering('?', { width: 48, height: 48 })).toThrow(
      'LETTER_SHAPES has no entry for "?"',
    );
  });
});
