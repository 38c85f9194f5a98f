import { plateSchema } from '@wegbaken/contracts/plate';

it.each([
  ['ab-12-cd', 'AB-12-CD'],
  ['AB12CD', 'AB12CD'],
  ['v-905-tb', 'V-905-TB'],
  ['  ab-12-cd\n', 'AB-12-CD'],
  ['ab 12\u00a0cd', 'AB-12-CD'],
  ['ab–12—cd', 'AB-12-CD'],
  ['ab - 12 - cd', 'AB-12-CD'],
])('normalizes %j to %j', (input, expectedPlate) => {
  expect(plateSchema.parse(input)).toBe(expectedPlate);
});

it.each([
  ['', 'invalidLength'],
  ['AB-12-C', 'invalidLength'],
  ['AB-123-CD', 'invalidLength'],
  [`AB12CD${'-'.repeat(59)}`, 'invalidLength'],
  ['AB.12.CD', 'invalidCharacter'],
  ['ÄB-12-CD', 'invalidCharacter'],
  ['ß-12-CD', 'invalidCharacter'],
  ['AB-12-C\u0000', 'invalidCharacter'],
])('rejects %j with %s', (input, expectedErrorCode) => {
  expect(plateSchema.safeParse(input).error.issues).toMatchObject([
    { message: expectedErrorCode },
  ]);
});
