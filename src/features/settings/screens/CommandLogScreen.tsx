import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListScreen } from '../../../shared/components/ListScreen';
import { MAX_LOG_ENTRY_COUNT } from '../../../store/commandLogStore';
import { useAppStore } from '../../../store/useAppStore';
import { CommandLogRow } from '../components/CommandLogRow';

export function CommandLogScreen(): ReactElement {
  const { t } = useTranslation();
  const entries = useAppStore('commandLog', state => state.entries);
  const isLoaded = useAppStore('commandLog', state => state.isLoaded);

  return (
    <ListScreen
      title={t('commandLog.title')}
      subtitle={t('commandLog.retention', { limit: MAX_LOG_ENTRY_COUNT })}
      data={entries}
      renderItem={({ item }) => <CommandLogRow entry={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="history"
          isLoading={!isLoaded}
          title={t(isLoaded ? 'commandLog.empty' : 'common.loading')}
          message={t('commandLog.explanation')}
        />
      }
    />
  );
}
