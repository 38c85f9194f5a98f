import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentSummary } from '../../../shared/types/animation';
import { useStores } from '../../../store/useAppStore';
import { type NameFormValues, useNameForm } from '../../../store/useNameForm';
import { NameFormSheet } from './NameFormSheet';

interface RenameSheetProps {
  summary: ContentSummary;
  onClose: () => void;
}

export function RenameSheet({
  summary,
  onClose,
}: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { loadAnimation, saveAnimation } = useStores().library.getState();
  const form = useNameForm(summary);

  async function renameAnimation({ name }: NameFormValues): Promise<void> {
    const animation = await loadAnimation(summary.id);
    if (animation === null) {
      const message = t('library.unreadable.named', { name: summary.name });
      form.setError('name', { message });
      return;
    }
    const outcome = await saveAnimation({ ...animation, name });
    if (outcome === 'saved') {
      onClose();
    } else {
      form.setError('name', { message: t(`library.saveErrors.${outcome}`) });
    }
  }

  return (
    <NameFormSheet
      title={t('library.actions.rename')}
      submitLabel={t('common.save')}
      form={form}
      onSubmit={renameAnimation}
      onClose={onClose}
    />
  );
}
