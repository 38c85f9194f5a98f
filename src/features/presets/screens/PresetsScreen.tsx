import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListScreen } from '../../../shared/components/ListScreen';
import { spacing } from '../../../shared/constants/theme';
import { selectActiveController } from '../../../store/connectionStore';
import { useAppStore } from '../../../store/useAppStore';
import {
  type PresetDraft,
  PresetFormSheet,
} from '../components/PresetFormSheet';
import { PresetRow } from '../components/PresetRow';
import { SaveCurrentStateButton } from '../components/SaveCurrentStateButton';
import { createEmptyPreset } from '../utils/presetForm';

export function PresetsScreen(): ReactElement {
  const { t } = useTranslation();
  const presets = useAppStore('preset', state => state.presets);
  const controller = useAppStore('connection', selectActiveController);
  const [draft, setDraft] = useState<PresetDraft | null>(null);

  return (
    <>
      <ListScreen
        title={t('presets.title')}
        subtitle={t('presets.subtitle')}
        data={presets}
        renderItem={({ item, index }) => (
          <PresetRow
            preset={item}
            index={index}
            onEdit={() => setDraft({ preset: item })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="flash"
            title={t('presets.empty')}
            message={t('presets.explanation')}
          />
        }
        ListFooterComponent={
          <View style={styles.actions}>
            <Button
              label={t('presets.create')}
              icon="plus"
              variant="primary"
              onPress={() => setDraft({ preset: createEmptyPreset() })}
            />
            {controller !== null && (
              <SaveCurrentStateButton
                controller={controller}
                onCreateDraft={setDraft}
              />
            )}
          </View>
        }
      />
      {draft !== null && (
        <PresetFormSheet {...draft} onClose={() => setDraft(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
