import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AnimationCellHandlers } from '../../../shared/components/AnimationCell';
import { AnimationGrid } from '../../../shared/components/AnimationGrid';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ScreenContent } from '../../../shared/components/Screen';
import { useAppStore } from '../../../store/useAppStore';
import type { LibraryFilterState } from '../hooks/useLibraryFilter';
import { applyFilter } from '../utils/libraryFilter';
import { FLOATING_BUTTON_INSET } from './FloatingAddButton';
import { NoResults } from './NoResults';
import { UnreadableNotice } from './UnreadableNotice';

interface OwnAnimationGridProps
  extends LibraryFilterState, AnimationCellHandlers {
  onCreate: () => void;
}

export function OwnAnimationGrid({
  filter,
  updateFilter,
  onCreate,
  ...cellHandlers
}: OwnAnimationGridProps): ReactElement {
  const { t } = useTranslation();
  const { summaries, hasLoadFailed, loadSummaries } = useAppStore(
    'library',
    state => state,
  );

  useEffect(() => {
    loadSummaries();
  }, [loadSummaries]);

  if (hasLoadFailed) {
    return (
      <ScreenContent contentContainerStyle={styles.errorContent}>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('library.loadFailed.title')}
          message={t('library.loadFailed.message')}
        >
          <Button label={t('common.retry')} onPress={loadSummaries} />
        </EmptyState>
      </ScreenContent>
    );
  }

  if (summaries === null) {
    return (
      <EmptyState icon="view-grid" title={t('library.loading')} isLoading />
    );
  }

  const { visibleSummaries, hiddenCount } = applyFilter(summaries, filter);

  return (
    <AnimationGrid
      summaries={visibleSummaries}
      bottomInset={FLOATING_BUTTON_INSET}
      header={
        <>
          <UnreadableNotice />
          {hiddenCount > 0 && visibleSummaries.length > 0 && (
            <Button
              label={t('library.sizeFilter.showHidden', { count: hiddenCount })}
              icon="filter-off-outline"
              variant="text"
              onPress={() => updateFilter({ size: null })}
            />
          )}
        </>
      }
      emptyState={
        summaries.length === 0 ? (
          <EmptyState
            icon="animation-play-outline"
            title={t('library.empty.title')}
            message={t('library.empty.message')}
          >
            <Button
              label={t('library.empty.create')}
              icon="plus"
              onPress={onCreate}
            />
          </EmptyState>
        ) : (
          <NoResults
            filter={filter}
            updateFilter={updateFilter}
            hiddenCount={hiddenCount}
          />
        )
      }
      {...cellHandlers}
    />
  );
}

const styles = StyleSheet.create({
  errorContent: { paddingBottom: FLOATING_BUTTON_INSET },
});
