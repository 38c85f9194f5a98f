import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { colors } from '../../../shared/constants/theme';
import type { Preset } from '../../../shared/types/preset';
import { useAppStore } from '../../../store/useAppStore';
import { summarizePreset } from '../utils/describePreset';

interface PresetRowProps {
  preset: Preset;
  index: number;
  onEdit: () => void;
}

export function PresetRow({
  preset,
  index,
  onEdit,
}: PresetRowProps): ReactElement {
  const { t } = useTranslation();
  const { presets, deletePreset, movePreset } = useAppStore(
    'preset',
    state => state,
  );
  const requestConfirmation = useAppStore(
    'feedback',
    state => state.requestConfirmation,
  );
  const { id, name } = preset;

  async function confirmDelete(): Promise<void> {
    if (
      await requestConfirmation({
        title: t('presets.deleteQuestion', { name }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      await deletePreset(id);
    }
  }

  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="small">{summarizePreset(t, preset)}</AppText>
      </View>
      <View style={styles.actions}>
        <IconButton
          label={t('presets.moveUp', { name })}
          icon="arrow-up"
          isDisabled={index === 0}
          onPress={() => movePreset(id, index - 1)}
        />
        <IconButton
          label={t('presets.moveDown', { name })}
          icon="arrow-down"
          isDisabled={index === presets.length - 1}
          onPress={() => movePreset(id, index + 1)}
        />
        <IconButton
          label={t('presets.editNamed', { name })}
          icon="pencil"
          color={colors.accentText}
          onPress={onEdit}
        />
        <IconButton
          label={t('presets.deleteNamed', { name })}
          icon="trash-can-outline"
          color={colors.errorText}
          onPress={confirmDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
