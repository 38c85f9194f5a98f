import fc from 'fast-check';
import { encodeCatalogue } from '../../../../dev/controller/downloadFiles';
import { decodeCatalogue } from '../../../../src/shared/services/controller/catalogueDecoding';
import { catalogueSchema } from '../../../../src/shared/types/catalogue';
import { createCatalogue, SOLID_CONTENT } from './support/fixtures';

const VARIANT = { width: 48, height: 48, frames: SOLID_CONTENT.frames };
const CATALOGUE = createCatalogue(2, { variants: [VARIANT] });

it.each(['left', 'right', null])(
  'round-trips an image with direction %s',
  direction => {
    const catalogue = createCatalogue(2, { direction });

    expect(decodeCatalogue(encodeCatalogue(catalogue))).toEqual(catalogue);
  },
);

it.each([
  ['version 0', createCatalogue(0)],
  ['an invalid id', createCatalogue(2, { id: '../Arrow' })],
  [
    'a repeated id',
    { version: 2, images: [...CATALOGUE.images, ...CATALOGUE.images] },
  ],
  ['a missing name', createCatalogue(2, { names: { en: 'Detour', nl: '' } })],
  ['no variant', createCatalogue(2, { variants: [] })],
  ['a repeated size', createCatalogue(2, { variants: [VARIANT, VARIANT] })],
  [
    'an unsupported size',
    createCatalogue(2, { variants: [{ ...VARIANT, width: 24, height: 96 }] }),
  ],
  [
    'frames of another size',
    createCatalogue(2, { variants: [{ ...VARIANT, width: 96 }] }),
  ],
])('rejects a catalogue with %s', (_, catalogue) => {
  expect(decodeCatalogue(encodeCatalogue(catalogue))).toBeNull();
});

it.each([
  ['arbitrary bytes', fc.uint8Array({ maxLength: 100, size: 'max' })],
  [
    'a catalogue with one changed byte',
    fc
      .tuple(fc.nat(60), fc.nat(255))
      .map(([index, value]) =>
        encodeCatalogue(CATALOGUE).fill(value, index, index + 1),
      ),
  ],
])('returns null or a valid catalogue for %s', (_, arbitraryBytes) => {
  const property = fc.property(arbitraryBytes, bytes => {
    expect(
      catalogueSchema.nullable().safeParse(decodeCatalogue(bytes)).success,
    ).toBe(true);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
