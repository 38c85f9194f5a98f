import { API_REASON_CODES } from '@wegbaken/contracts/api';
import { createI18n } from '../../src/i18n/createI18n';
import en from '../../src/i18n/locales/en.json';
import nl from '../../src/i18n/locales/nl.json';
import { REASON_CODES } from '../../src/shared/services/controller/reasonCodes';
import { describeReason } from '../../src/shared/utils/describeCommand';

/** Replaces each text with its sorted placeholders. */
function getStructure(node) {
  if (typeof node === 'string') {
    return (node.match(/{{\w+}}/g) ?? []).sort();
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, getStructure(child)]),
  );
}

it('has the same keys and placeholders in Dutch as in English', () => {
  expect(getStructure(nl)).toEqual(getStructure(en));
});

it('has a text for every reason code', () => {
  expect(Object.keys(en.reasons)).toEqual(
    expect.arrayContaining([...REASON_CODES, ...API_REASON_CODES]),
  );
});

it.each([
  ['en', 'Refused with code CODE_99'],
  ['nl', 'Geweigerd met code CODE_99'],
])('shows an unknown reason code in language %s', (language, expectedText) => {
  expect(describeReason(createI18n(language).t, 'CODE_99')).toBe(expectedText);
});

it("leaves markup and placeholders in a user's text as they are", () => {
  const { t } = createI18n('en');

  expect(t('display.sending', { name: '<b>{{name}} $t(common.save) $&' })).toBe(
    'Sending <b>{{name}} $t(common.save) $&',
  );
});
