import { getBundledCatalogue } from '../../../src/shared/services/catalogue/bundledCatalogue';
import { findContentDirection } from '../../../src/shared/utils/direction';
import { getSystemImage } from '../../support/systemImages';

it.each([
  ['a system image that points', getSystemImage('merge-right'), 'right'],
  [
    'a system image that has not been read back',
    { id: 'arrow-left', frames: null },
    'left',
  ],
  [
    "a user's copy of a system image",
    { ...getSystemImage('arrow-left'), id: 'copy' },
    'left',
  ],
  ['a system image that does not point', getSystemImage('accident'), null],
  ['unknown content', { id: 'other', frames: null }, null],
  ['a blank display', null, null],
])('finds the direction of %s', (_, content, expectedDirection) => {
  expect(findContentDirection(getBundledCatalogue(), content)).toBe(
    expectedDirection,
  );
});
