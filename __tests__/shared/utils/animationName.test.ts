import fc from 'fast-check';
import {
  createNameSchema,
  findFreeName,
  isNameTaken,
  normalizeName,
} from '../../../src/shared/utils/animationName';

const MESSAGES = { empty: 'empty', tooLong: 'tooLong', duplicate: 'duplicate' };

describe('normalizeName', () => {
  it.each([
    ['trims outer spaces', '  Arrow L ', 'Arrow L'],
    ['composes accents', 'Cafe\u0301', 'Caf\u00e9'],
    ['turns pasted newlines into one space', 'Weg\r\n\r\ndicht\n', 'Weg dicht'],
    ['turns tabs and no-break spaces into spaces', 'A\tB\u00a0C', 'A B C'],
    ['removes control characters', 'A\u0000B\u001b', 'AB'],
    ['removes invisible characters', '\u202eA\u200bB\u200dC\u00ad', 'ABC'],
    ['keeps a joined emoji', '👷\u200d♀\ufe0f', '👷\u200d♀\ufe0f'],
  ])('%s', (_, text, expectedName) => {
    expect(normalizeName(text)).toBe(expectedName);
  });
});

describe('createNameSchema', () => {
  it.each([
    ['40 letters', 'a'.repeat(40)],
    ['40 letters with separate accents', 'j\u0301'.repeat(40)],
    ['40 emoji', '🚧'.repeat(40)],
    ['20 flags and 20 letters', '🇳🇱a'.repeat(20)],
    ['10 joined emoji and 30 letters', '👷🏽\u200d♀\ufe0fabc'.repeat(10)],
    ['a name that differs by an accent', 'Cafe'],
  ])('accepts %s', (_, name) => {
    expect(createNameSchema(['Café']).parse(name)).toBe(name);
  });

  it.each([
    ['only spaces', '   ', 'empty'],
    ['only invisible characters', '\u200b\u0007', 'empty'],
    ['41 letters', 'a'.repeat(41), 'tooLong'],
    ['41 emoji', '🚧'.repeat(41), 'tooLong'],
    ['one letter with 1,000 accents', `x${'\u0301'.repeat(1000)}`, 'tooLong'],
    ['a name of more than 256 bytes', '🇳🇱'.repeat(33), 'tooLong'],
    ['a taken name in another case', ' CAFE\u0301', 'duplicate'],
  ])('refuses %s', (_, name, expectedMessage) => {
    const { error } = createNameSchema(['Café'], MESSAGES).safeParse(name);

    expect(error.issues[0].message).toBe(expectedMessage);
  });
});

describe('isNameTaken', () => {
  it('treats ß and SS as the same letters', () => {
    expect(isNameTaken('STRASSE', ['Straße'])).toBe(true);
  });
});

describe('findFreeName', () => {
  it.each([
    ['Queue', [], 'Queue'],
    ['Queue', ['queue'], 'Queue (2)'],
    ['Queue', ['Queue', 'QUEUE (2)', 'Queue (4)'], 'Queue (3)'],
    ['Queue (2)', ['Queue', 'Queue (2)'], 'Queue (3)'],
    ['a'.repeat(40), ['a'.repeat(40)], `${'a'.repeat(36)} (2)`],
    ['🚧'.repeat(40), ['🚧'.repeat(40)], `${'🚧'.repeat(36)} (2)`],
    ['a'.repeat(50), [], 'a'.repeat(40)],
  ])('names a copy of %s among %j %s', (name, takenNames, expectedName) => {
    expect(findFreeName(name, takenNames)).toBe(expectedName);
  });

  it('returns a valid free name for a copy of any name', () => {
    const anyText = fc.string({ unit: 'binary', maxLength: 60, size: 'max' });

    fc.assert(
      fc.property(anyText, text => {
        const originalName = findFreeName(`x${text}`, []);
        const copyName = findFreeName(originalName, [originalName]);

        expect(createNameSchema([originalName]).parse(copyName)).toBe(copyName);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
