import type { ContentSummary } from '../../../shared/types/animation';
import {
  type DisplaySize,
  isSameSize,
} from '../../../shared/types/displaySize';
import { searchSummaries } from '../../../shared/utils/contentSummary';

export interface LibraryFilter {
  segment: 'own' | 'system';
  /** Null shows every size. */
  size: DisplaySize | null;
  query: string;
}

interface FilterResult {
  visibleSummaries: ContentSummary[];
  /** How many summaries match the query but have another size. */
  hiddenCount: number;
}

export function applyFilter(
  summaries: readonly ContentSummary[],
  { size, query }: LibraryFilter,
): FilterResult {
  const matches = searchSummaries(summaries, query);
  const visibleSummaries = matches.filter(
    summary => size === null || isSameSize(summary, size),
  );
  return {
    visibleSummaries,
    hiddenCount: matches.length - visibleSummaries.length,
  };
}

/** Resets only the parts of `filter` that hide the user's animation `summary`. */
export function widenFilter(
  { size, query }: LibraryFilter,
  summary: ContentSummary,
): LibraryFilter {
  return {
    segment: 'own',
    size: size !== null && isSameSize(size, summary) ? size : null,
    query: searchSummaries([summary], query).length > 0 ? query : '',
  };
}
