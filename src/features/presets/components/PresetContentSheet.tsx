import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimationGrid } from '../../../shared/components/AnimationGrid';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Sheet } from '../../../shared/components/Sheet';
import type { ContentSummary } from '../../../shared/types/animation';
import { getDisplaySize } from '../../../shared/types/controller';
import { DISPLAY_SIZES, isSameSize } from '../../../shared/types/displaySize';
import type { PresetContent } from '../../../shared/types/preset';
import { useAppStore } from '../../../store/useAppStore';
import { useSystemImageSummaries } from '../../../store/useSystemImageSummaries';

interface PresetContentSheetProps {
  onChoose: (content: PresetContent) => void;
  onClose: () => void;
}

/** Lists each system image once, because a preset shows it in the size of whichever display it runs on. */
export function PresetContentSheet({
  onChoose,
  onClose,
}: PresetContentSheetProps): ReactElement {
  const { t } = useTranslation();
  const animations = useAppStore('library', state => state.summaries);
  const loadSummaries = useAppStore('library', state => state.loadSummaries);
  const controller = useAppStore(
    'connection',
    state => state.lastUsedController,
  );
  const size =
    controller === null ? DISPLAY_SIZES[0] : getDisplaySize(controller);
  const systemImages = useSystemImageSummaries().filter(summary =>
    isSameSize(summary, size),
  );

  useEffect(() => {
    loadSummaries();
  }, [loadSummaries]);

  function chooseContent({ id, name, isSystem }: ContentSummary): void {
    onChoose({ id, name, isSystem });
    onClose();
  }

  return (
    <Sheet isFullHeight title={t('display.choose')} onClose={onClose}>
      <AnimationGrid
        summaries={[...(animations ?? []), ...systemImages]}
        onPress={chooseContent}
        emptyState={
          <EmptyState
            isLoading
            icon="image-multiple"
            title={t('common.loading')}
          />
        }
      />
    </Sheet>
  );
}
