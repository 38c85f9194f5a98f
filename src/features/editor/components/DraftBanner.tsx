import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { colors, spacing, touchTargets } from '../../../shared/constants/theme';
import type { DraftSummary } from '../../../store/draftStore';
import { useAppStore, useStores } from '../../../store/useAppStore';

/** Offers the newest draft. Older ones follow once it is saved or discarded. */
export function DraftBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, feedback } = useStores();
  const summary = useAppStore('draft', state => state.summaries.at(0));

  async function confirmDiscard({
    animationId,
    name,
  }: DraftSummary): Promise<void> {
    const isConfirmed = await feedback.getState().requestConfirmation({
      title: t('editor.draft.discardTitle'),
      message: t('editor.draft.discardMessage', { name }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await draft.getState().removeDraft(animationId);
    }
  }

  if (summary === undefined) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <View accessible style={styles.texts}>
        <AppText variant="small" numberOfLines={1}>
          {t('editor.draft.title')}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {summary.name}
        </AppText>
      </View>
      <IconButton
        label={t('editor.draft.discard')}
        icon="trash-can-outline"
        color={colors.errorText}
        onPress={() => confirmDiscard(summary)}
      />
      <Button
        label={t('editor.draft.continue')}
        variant="primary"
        onPress={() => navigation.navigate('Editor', { source: 'draft' })}
        style={styles.continueButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.raised,
  },
  texts: { flex: 1 },
  continueButton: { minHeight: touchTargets.regular },
});
