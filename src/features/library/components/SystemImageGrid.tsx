import type { ReactElement } from 'react';
import type { AnimationCellHandlers } from '../../../shared/components/AnimationCell';
import { AnimationGrid } from '../../../shared/components/AnimationGrid';
import { useSystemImageSummaries } from '../../../store/useSystemImageSummaries';
import type { LibraryFilterState } from '../hooks/useLibraryFilter';
import { applyFilter } from '../utils/libraryFilter';
import { FLOATING_BUTTON_INSET } from './FloatingAddButton';
import { NoResults } from './NoResults';

interface SystemImageGridProps
  extends LibraryFilterState, AnimationCellHandlers {}

export function SystemImageGrid({
  filter,
  updateFilter,
  ...cellHandlers
}: SystemImageGridProps): ReactElement {
  const summaries = useSystemImageSummaries();
  const { visibleSummaries, hiddenCount } = applyFilter(summaries, filter);

  return (
    <AnimationGrid
      summaries={visibleSummaries}
      bottomInset={FLOATING_BUTTON_INSET}
      emptyState={
        <NoResults
          filter={filter}
          updateFilter={updateFilter}
          hiddenCount={hiddenCount}
        />
      }
      {...cellHandlers}
    />
  );
}
