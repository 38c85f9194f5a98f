import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/constants/theme';
import { useAppStore, useStores } from '../../../store/useAppStore';

/** Reports the animations that the grid cannot show. */
export function UnreadableNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { feedback, library } = useStores();
  const unreadableIds = useAppStore('library', state => state.unreadableIds);
  const { deleteAnimation, loadSummaries } = library.getState();
  const count = unreadableIds.length;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await feedback.getState().requestConfirmation({
      title: t('library.unreadable.confirmDelete', { count }),
      message: t('library.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await Promise.all(unreadableIds.map(deleteAnimation));
    }
  }

  if (count === 0) {
    return null;
  }

  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        title={t('library.unreadable.title', { count })}
        message={t('library.unreadable.message')}
      />
      <EqualColumns>
        <Button label={t('common.retry')} onPress={loadSummaries} />
        <Button
          label={t('common.delete')}
          variant="dangerOutline"
          onPress={confirmDeletion}
        />
      </EqualColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginBottom: spacing.md },
});
