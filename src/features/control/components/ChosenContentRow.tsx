import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimationPreview } from '../../../shared/components/AnimationPreview';
import { AppText } from '../../../shared/components/AppText';
import { spacing } from '../../../shared/constants/theme';
import { useAppStore } from '../../../store/useAppStore';
import { UploadProgress } from './UploadProgress';

const ROW_HEIGHT = 40;

/** Content that is not on the display yet. The row keeps its height when there is none. */
export function ChosenContentRow(): ReactElement {
  const { t } = useTranslation();
  const content = useAppStore(
    'display',
    state => state.chosenContent ?? state.uploadingContent,
  );
  const isUploading = useAppStore(
    'display',
    state => state.uploadingContent === content,
  );

  if (content === null) {
    return (
      <View style={styles.row}>
        <AppText variant="small">{t('display.nothingChosen')}</AppText>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <AnimationPreview
        size={content}
        frames={content.frames}
        maxWidth={2 * ROW_HEIGHT}
        maxHeight={ROW_HEIGHT}
      />
      <View style={styles.details}>
        {isUploading ? (
          <UploadProgress
            label={t('display.sending', { name: content.name })}
          />
        ) : (
          <>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {content.name}
            </AppText>
            <AppText variant="small" numberOfLines={1}>
              {t('display.chosen')}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  details: { flex: 1 },
});
