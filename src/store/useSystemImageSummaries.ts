import { useEffect, useMemo } from 'react';
import { listSystemImageSummaries } from '../shared/services/catalogue/systemImageContent';
import type { ContentSummary } from '../shared/types/animation';
import { useAppStore } from './useAppStore';

/** Returns every system image in every size, named in the current language, and loads downloaded ones. */
export function useSystemImageSummaries(): ContentSummary[] {
  const { catalogue, loadCatalogue } = useAppStore('catalogue', state => state);
  const language = useAppStore('settings', state => state.language);

  useEffect(() => {
    loadCatalogue();
  }, [loadCatalogue]);

  return useMemo(
    () => listSystemImageSummaries(catalogue, language),
    [catalogue, language],
  );
}
