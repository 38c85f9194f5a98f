import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { formatSize } from '../../../shared/types/displaySize';
import type { LibraryFilterState } from '../hooks/useLibraryFilter';

interface NoResultsProps extends LibraryFilterState {
  /** How many items only the size filter hides. */
  hiddenCount: number;
}

export function NoResults({
  filter,
  updateFilter,
  hiddenCount,
}: NoResultsProps): ReactElement {
  const { t } = useTranslation();

  if (filter.size !== null && hiddenCount > 0) {
    return (
      <EmptyState
        icon="filter-outline"
        title={t('library.sizeFilter.noResults', {
          size: formatSize(filter.size),
        })}
        message={t('library.sizeFilter.hidden', { count: hiddenCount })}
      >
        <Button
          label={t('library.sizeFilter.showAll')}
          onPress={() => updateFilter({ size: null })}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="magnify"
      title={t('library.search.noResults')}
      message={t('library.search.noResultsHint')}
    />
  );
}
