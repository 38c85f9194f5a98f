import type { TFunction } from 'i18next';
import { z } from 'zod';

export const languageSchema = z.enum(['nl', 'en']);
export type Language = z.infer<typeof languageSchema>;

/** Each language is named in that language, whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  nl: 'Nederlands',
  en: 'English',
};

/** Text that is translated when it is presented. */
export type LocalizedText = (t: TFunction) => string;
