import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../shared/components/ListRow';
import { RowListCard } from '../../../shared/components/RowList';
import { Sheet } from '../../../shared/components/Sheet';
import type { ContentSummary } from '../../../shared/types/animation';
import { useLibraryActions } from '../hooks/useLibraryActions';

interface ActionMenuSheetProps {
  summary: ContentSummary;
  onRename: () => void;
  onClose: () => void;
}

export function ActionMenuSheet({
  summary,
  onRename,
  onClose,
}: ActionMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const { confirmDeletion, duplicateContent } = useLibraryActions();

  return (
    <Sheet title={summary.name} onClose={onClose}>
      <RowListCard>
        <ActionRow
          icon="content-copy"
          label={t('library.actions.duplicate')}
          onPress={() => {
            onClose();
            duplicateContent(summary);
          }}
        />
        {!summary.isSystem && (
          <ActionRow
            icon="rename-outline"
            label={t('library.actions.rename')}
            onPress={onRename}
          />
        )}
        {!summary.isSystem && (
          <ActionRow
            icon="trash-can-outline"
            label={t('common.delete')}
            isDestructive
            onPress={() => {
              onClose();
              confirmDeletion(summary);
            }}
          />
        )}
      </RowListCard>
    </Sheet>
  );
}
