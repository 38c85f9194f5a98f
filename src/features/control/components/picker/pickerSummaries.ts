import type { ContentSummary } from '../../../../shared/types/animation';
import {
  type DisplaySize,
  isSameSize,
} from '../../../../shared/types/displaySize';
import type { RecentEntry } from '../../../../shared/types/recentContent';
import {
  searchSummaries,
  summarizeContent,
} from '../../../../shared/utils/contentSummary';

const MAX_RECENT_COUNT = 4;

type PickerSummaries = Record<'recent' | 'own' | 'system', ContentSummary[]>;

/** Groups the content that has `size` and matches `query` by picker section. */
export function groupPickerSummaries(
  librarySummaries: readonly ContentSummary[],
  recentEntries: readonly RecentEntry[],
  size: DisplaySize,
  query: string,
): PickerSummaries {
  const matches = searchSummaries(
    librarySummaries.filter(summary => isSameSize(summary, size)),
    query,
  );
  const recentSummaries = recentEntries
    .filter(entry => isSameSize(entry, size))
    .map(({ id, quickText }) =>
      quickText
        ? summarizeContent(quickText, { isSystem: false })
        : matches.find(summary => summary.id === id),
    )
    .filter(summary => summary !== undefined);
  const quickTextSummaries = recentSummaries.filter(
    summary => !matches.includes(summary),
  );
  return {
    // Search results list each item once.
    recent:
      query.trim() === ''
        ? recentSummaries.slice(0, MAX_RECENT_COUNT)
        : searchSummaries(quickTextSummaries, query),
    own: matches.filter(summary => !summary.isSystem),
    system: matches.filter(summary => summary.isSystem),
  };
}
