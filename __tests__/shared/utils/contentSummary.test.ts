import fc from 'fast-check';
import { encodeBase64 } from '../../../src/shared/utils/base64';
import {
  countEncodedLitPixels,
  searchSummaries,
  summarizeContent,
} from '../../../src/shared/utils/contentSummary';
import { createContent, createPixels } from '../../support/animations';

describe('countEncodedLitPixels', () => {
  it('counts the set bits of any bitmap', () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 256, maxLength: 288 }), bytes => {
        const bits = Array.from(bytes, byte => byte.toString(2)).join('');

        expect(countEncodedLitPixels(encodeBase64(bytes))).toBe(
          bits.replaceAll('0', '').length,
        );
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('summarizeContent', () => {
  it('uses the frame with the most lit pixels as the thumbnail', () => {
    const content = createContent('Lamps', {
      pixelPrefixes: ['', 'BBBB', '/', 'B'],
    });

    const summary = summarizeContent(content, { isSystem: false });

    expect(summary.thumbnailPixels).toBe(createPixels('/'));
  });
});

describe('searchSummaries', () => {
  const summaries = [
    'Eén rijstrook',
    'Pijl links',
    'Pijl rechts',
    "Auto's (2)",
  ].map(name => ({ name }));

  it.each([
    ['ignores case', 'PIJL', ['Pijl links', 'Pijl rechts']],
    ['ignores diacritics in a name', 'een', ['Eén rijstrook']],
    ['ignores diacritics in the query', 'línks', ['Pijl links']],
    ['matches words in any order', ' rechts  pijl ', ['Pijl rechts']],
    ['matches a typographic apostrophe', 'auto’s', ["Auto's (2)"]],
    ['treats punctuation as text', '(', ["Auto's (2)"]],
    ['finds nothing when one word is absent', 'pijl omhoog', []],
  ])('%s', (_, query, expectedNames) => {
    const matches = searchSummaries(summaries, query);

    expect(matches.map(({ name }) => name)).toEqual(expectedNames);
  });
});
