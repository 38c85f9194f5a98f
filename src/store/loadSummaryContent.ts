import { findSystemImageContent } from '../shared/services/catalogue/systemImageContent';
import type { ContentSummary, DisplayContent } from '../shared/types/animation';
import type { Stores } from './createStores';

/** Loads the animation or system image behind a grid cell. If it is unreadable, shows a toast and resolves with null. */
export async function loadSummaryContent(
  { catalogue, feedback, library, settings }: Stores,
  summary: ContentSummary,
): Promise<DisplayContent | null> {
  const content = summary.isSystem
    ? findSystemImageContent(
        catalogue.getState().catalogue,
        summary.id,
        summary,
        settings.getState().language,
      )
    : await library.getState().loadAnimation(summary.id);
  if (content === null) {
    feedback
      .getState()
      .showToast('error', t =>
        t('library.unreadable.named', { name: summary.name }),
      );
  }
  return content;
}
