import { useCallback, useEffect, useState } from 'react';
import { useAppStore } from '../../../store/useAppStore';
import { type LibraryFilter, widenFilter } from '../utils/libraryFilter';
import { useLastUsedSize } from './useLastUsedSize';

export interface LibraryFilterState {
  filter: LibraryFilter;
  updateFilter: (changes: Partial<LibraryFilter>) => void;
}

/** The filter follows the vehicle's display size, and widens to show an animation when it is saved. */
export function useLibraryFilter(): LibraryFilterState {
  const lastUsedSize = useLastUsedSize();
  const savedSummary = useAppStore('library', state => state.lastSavedSummary);
  const [filter, setFilter] = useState<LibraryFilter>({
    segment: 'own',
    size: lastUsedSize,
    query: '',
  });

  const updateFilter = useCallback(
    (changes: Partial<LibraryFilter>) =>
      setFilter(currentFilter => ({ ...currentFilter, ...changes })),
    [],
  );

  useEffect(
    () => updateFilter({ size: lastUsedSize }),
    [lastUsedSize, updateFilter],
  );

  useEffect(() => {
    if (savedSummary !== null) {
      setFilter(currentFilter => widenFilter(currentFilter, savedSummary));
    }
  }, [savedSummary]);

  return { filter, updateFilter };
}
