import type { TFunction } from 'i18next';
import type { TextLayoutError } from './text/textLayout';

export function describeTextLayoutError(
  t: TFunction,
  error: TextLayoutError,
): string {
  return error.result === 'missingGlyph'
    ? t('textLayout.missingGlyph', { character: error.character })
    : t(`textLayout.${error.result}`);
}
