import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimationPreview } from '../../../shared/components/AnimationPreview';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Sheet } from '../../../shared/components/Sheet';
import { spacing } from '../../../shared/constants/theme';
import { findSystemImageContent } from '../../../shared/services/catalogue/systemImageContent';
import type { ContentSummary } from '../../../shared/types/animation';
import { formatSize } from '../../../shared/types/displaySize';
import { useAppStore } from '../../../store/useAppStore';
import { useLibraryActions } from '../hooks/useLibraryActions';

// 3 dp per pixel at 96×48, and 5 at 48×48.
const PREVIEW_MAX_WIDTH = 294;
const PREVIEW_MAX_HEIGHT = 246;

interface SystemImageSheetProps {
  summary: ContentSummary;
  onClose: () => void;
}

export function SystemImageSheet({
  summary,
  onClose,
}: SystemImageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { duplicateContent } = useLibraryActions();
  const catalogue = useAppStore('catalogue', state => state.catalogue);
  const language = useAppStore('settings', state => state.language);
  const content = findSystemImageContent(
    catalogue,
    summary.id,
    summary,
    language,
  );

  return (
    <Sheet
      title={summary.name}
      onClose={onClose}
      footer={
        <Button
          label={t('library.actions.duplicate')}
          icon="content-copy"
          variant="primary"
          onPress={() => {
            onClose();
            duplicateContent(summary);
          }}
        />
      }
    >
      <View style={styles.preview}>
        <AnimationPreview
          size={summary}
          frames={content?.frames ?? null}
          maxWidth={PREVIEW_MAX_WIDTH}
          maxHeight={PREVIEW_MAX_HEIGHT}
        />
        <AppText variant="bodyStrong">
          {formatSize(summary)} ·{' '}
          {t('common.frameCount', { count: summary.frameCount })}
        </AppText>
        <AppText variant="small" style={styles.explanation}>
          {t('library.preview.readOnly')}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.sm },
  explanation: { textAlign: 'center' },
});
