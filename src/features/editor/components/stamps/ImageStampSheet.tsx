import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimationGrid } from '../../../../shared/components/AnimationGrid';
import { EmptyState } from '../../../../shared/components/EmptyState';
import { SegmentedControl } from '../../../../shared/components/SegmentedControl';
import { Sheet } from '../../../../shared/components/Sheet';
import { spacing } from '../../../../shared/constants/theme';
import type { ContentSummary } from '../../../../shared/types/animation';
import {
  DISPLAY_SIZES,
  formatSize,
} from '../../../../shared/types/displaySize';
import { decodeBitmap } from '../../../../shared/utils/bitmap';
import { useSystemImageSummaries } from '../../../../store/useSystemImageSummaries';
import { useEditorStore } from '../../hooks/useEditorStore';

interface ImageStampSheetProps {
  onClose: () => void;
}

/** Also offers the images of smaller displays, which leave room for text beside them. */
export function ImageStampSheet({
  onClose,
}: ImageStampSheetProps): ReactElement {
  const { t } = useTranslation();
  const size = useEditorStore(state => state.size);
  const insertStamp = useEditorStore(state => state.insertStamp);
  const summaries = useSystemImageSummaries();
  const [sizeLabel, setSizeLabel] = useState(formatSize(size));
  const sizeLabels = DISPLAY_SIZES.filter(
    ({ width, height }) => width <= size.width && height <= size.height,
  ).map(formatSize);

  function insertImage(summary: ContentSummary): void {
    const bitmap = decodeBitmap(summary.thumbnailPixels, summary);
    insertStamp('image', bitmap);
    onClose();
  }

  return (
    <Sheet title={t('editor.image.title')} isFullHeight onClose={onClose}>
      {sizeLabels.length > 1 && (
        <View style={styles.sizeFilter}>
          <SegmentedControl
            options={sizeLabels.map(label => ({ value: label, label }))}
            value={sizeLabel}
            onChange={setSizeLabel}
          />
        </View>
      )}
      <AnimationGrid
        summaries={summaries.filter(
          summary => formatSize(summary) === sizeLabel,
        )}
        onPress={insertImage}
        emptyState={
          <EmptyState
            icon="image-off-outline"
            title={t('editor.image.empty')}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sizeFilter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
