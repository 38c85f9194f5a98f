import { useTranslation } from 'react-i18next';
import type { ContentSummary } from '../../../shared/types/animation';
import { loadSummaryContent } from '../../../store/loadSummaryContent';
import { useStores } from '../../../store/useAppStore';

interface LibraryActions {
  duplicateContent(summary: ContentSummary): Promise<void>;
  confirmDeletion(summary: ContentSummary): Promise<void>;
}

export function useLibraryActions(): LibraryActions {
  const { t } = useTranslation();
  const stores = useStores();
  const { deleteAnimation, saveCopy } = stores.library.getState();
  const { announceSuccess, requestConfirmation } = stores.feedback.getState();

  return {
    async duplicateContent(summary) {
      const content = await loadSummaryContent(stores, summary);
      const copy = content && (await saveCopy(content));
      if (copy !== null) {
        announceSuccess(() =>
          t('library.actions.duplicated', { name: copy.name }),
        );
      }
    },

    async confirmDeletion({ id, name }) {
      const isConfirmed = await requestConfirmation({
        title: t('library.delete.title', { name }),
        message: t('library.delete.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed && (await deleteAnimation(id))) {
        announceSuccess(() => t('library.delete.done', { name }));
      }
    },
  };
}
