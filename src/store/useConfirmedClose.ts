import { useTranslation } from 'react-i18next';
import { useAppStore } from './useAppStore';

/** Returns a close handler that asks before it discards typed text. */
export function useConfirmedClose(
  hasTypedText: boolean,
  onClose: () => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useAppStore(
    'feedback',
    state => state.requestConfirmation,
  );

  return async () => {
    const canClose =
      !hasTypedText ||
      (await requestConfirmation({
        title: t('library.discardTypedText'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  };
}
