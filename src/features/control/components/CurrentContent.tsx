import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { DisplayPreview } from '../../../shared/components/DisplayPreview';
import { IconButton } from '../../../shared/components/IconButton';
import { colors, spacing } from '../../../shared/constants/theme';
import type { DisplayContent } from '../../../shared/types/animation';
import {
  type DisplaySize,
  formatSize,
} from '../../../shared/types/displaySize';
import { useAppStore } from '../../../store/useAppStore';
import { useDisplayedContent } from '../../../store/vehicleHooks';

interface CurrentContentProps {
  size: DisplaySize;
  isDisabled: boolean;
  onChoose: () => void;
}

/** What the controller has confirmed to be on the display. */
export function CurrentContent({
  size,
  isDisabled,
  onChoose,
}: CurrentContentProps): ReactElement {
  const { t } = useTranslation();
  const content = useDisplayedContent();
  const saveCopy = useAppStore('library', state => state.saveCopy);
  const showToast = useAppStore('feedback', state => state.showToast);
  const savableContent =
    content?.frames && !content.isSystem
      ? { ...size, id: content.id, name: content.name, frames: content.frames }
      : null;

  async function saveToLibrary(displayContent: DisplayContent): Promise<void> {
    const animation = await saveCopy(displayContent);
    if (animation !== null) {
      showToast('success', () =>
        t('display.savedToLibrary', { name: animation.name }),
      );
    }
  }

  return (
    <View style={styles.container}>
      <DisplayPreview size={size} content={content} />
      <View style={styles.column}>
        <View style={styles.titleRow}>
          <View accessible style={styles.titles}>
            <AppText variant="label">{t('display.title')}</AppText>
            <AppText variant="heading" numberOfLines={1}>
              {content?.name ?? t('display.blankState')}
            </AppText>
          </View>
          {savableContent && (
            <IconButton
              label={t('display.saveToLibrary')}
              icon="content-save-plus-outline"
              color={colors.accentText}
              onPress={() => saveToLibrary(savableContent)}
              style={styles.saveButton}
            />
          )}
        </View>
        <AppText variant="small" numberOfLines={1} style={styles.details}>
          {formatSize(size)} ·{' '}
          {t(content === null ? 'display.off' : 'display.onDisplay')}
        </AppText>
        <Button
          label={t('display.choose')}
          icon="image-multiple"
          isDisabled={isDisabled}
          onPress={onChoose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  titleRow: { flexDirection: 'row' },
  titles: { flex: 1 },
  saveButton: { marginTop: -spacing.md, marginRight: -spacing.md },
  details: { flexGrow: 1, marginBottom: spacing.sm },
});
