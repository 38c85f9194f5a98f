import { useTranslation } from 'react-i18next';
import { useAppStore } from './useAppStore';

/** Returns a close handler that asks before it discards the user's input. */
export function useConfirmedClose(
  hasInput: boolean,
  onClose: () => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useAppStore(
    'feedback',
    state => state.requestConfirmation,
  );

  return async () => {
    const canClose =
      !hasInput ||
      (await requestConfirmation({
        title: t('common.discardQuestion'),
        confirmLabel: t('common.discard'),
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  };
}
