import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStorage } from '../shared/services/storage/recordStorage';
import { type Language, languageSchema } from '../shared/types/language';
import type { FeedbackStore } from './feedbackStore';

const LANGUAGE_KEY = 'language';

export interface SettingsState {
  i18n: I18n;
  language: Language;
  restoreLanguage(): Promise<void>;
  setLanguage(language: Language): void;
}

export type SettingsStore = StoreApi<SettingsState>;

interface Dependencies {
  i18n: I18n;
  records: RecordStorage;
  feedback: FeedbackStore;
}

export function createSettingsStore({
  i18n,
  records,
  feedback,
}: Dependencies): SettingsStore {
  return createStore<SettingsState>(set => {
    function applyLanguage(language: Language): void {
      i18n.changeLanguage(language);
      set({ language });
    }

    return {
      i18n,
      language: languageSchema.parse(i18n.language),

      async restoreLanguage() {
        const storedLanguage = await records.readRecord(
          LANGUAGE_KEY,
          languageSchema,
        );
        if (storedLanguage !== null) {
          applyLanguage(storedLanguage);
        }
      },

      setLanguage(language) {
        applyLanguage(language);
        records
          .writeRecord(LANGUAGE_KEY, language)
          .catch(feedback.getState().showWriteError);
      },
    };
  });
}
