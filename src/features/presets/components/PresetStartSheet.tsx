import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { DisplayPreview } from '../../../shared/components/DisplayPreview';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { ValueRow } from '../../../shared/components/ListRow';
import { RowList } from '../../../shared/components/RowList';
import { Sheet } from '../../../shared/components/Sheet';
import { PART_ICONS } from '../../../shared/constants/icons';
import { spacing } from '../../../shared/constants/theme';
import {
  type DisplaySize,
  formatSize,
} from '../../../shared/types/displaySize';
import type { Preset } from '../../../shared/types/preset';
import { getRaiseRefusalCode } from '../../../shared/types/status';
import { useAppStore } from '../../../store/useAppStore';
import { useSnapshot } from '../../../store/vehicleHooks';
import { usePresetContent } from '../hooks/usePresetContent';
import {
  describeDisplaySetting,
  describeSignalSettings,
} from '../utils/describePreset';
import { planSteps } from '../utils/presetSteps';
import { PresetNotices } from './PresetNotices';

interface PresetStartSheetProps {
  preset: Preset;
  size: DisplaySize;
  isDisabled: boolean;
  onClose: () => void;
}

export function PresetStartSheet({
  preset,
  size,
  isDisabled,
  onClose,
}: PresetStartSheetProps): ReactElement {
  const { t } = useTranslation();
  const linkedPlate = useSnapshot(snapshot => snapshot.linkedPlate);
  const prepareContent = useAppStore('display', state => state.prepareContent);
  const startRun = useAppStore('presetRun', state => state.startRun);
  const { content, unavailableReason } = usePresetContent(preset.display, size);
  const mastRefusalCode = useSnapshot(snapshot =>
    preset.mast === 'raise' ? getRaiseRefusalCode(snapshot) : null,
  );
  const isRaiseBlocked =
    preset.mast === 'raise' &&
    (content === 'unavailable' || mastRefusalCode !== null);
  const mastMove = isRaiseBlocked ? null : preset.mast;
  const newContent = typeof content === 'string' ? null : content;

  useEffect(() => {
    if (newContent !== null) {
      prepareContent(newContent);
    }
  }, [newContent, prepareContent]);

  function startPreset(): void {
    startRun(preset.name, planSteps(preset, content));
    onClose();
  }

  return (
    <Sheet
      title={t('presets.preset')}
      onClose={onClose}
      // The notices do not scroll, so that nobody can press Start without having seen them.
      footer={
        <>
          <PresetNotices
            preset={preset}
            content={content}
            unavailableReason={unavailableReason}
            mastMove={mastMove}
            mastRefusalCode={mastRefusalCode}
          />
          <EqualColumns>
            <Button label={t('common.cancel')} onPress={onClose} />
            <Button
              label={t('presets.start')}
              icon="play"
              variant="primary"
              isDisabled={isDisabled}
              isPending={unavailableReason === 'loading'}
              onPress={startPreset}
            />
          </EqualColumns>
        </>
      }
    >
      <View style={styles.summary}>
        {newContent !== null && (
          <DisplayPreview size={size} content={newContent} maxHeight={88} />
        )}
        <View style={styles.titles}>
          <AppText variant="title">{preset.name}</AppText>
          <AppText variant="small">
            {linkedPlate} · {formatSize(size)}
          </AppText>
        </View>
      </View>
      <RowList>
        <ValueRow
          icon={PART_ICONS.signal}
          label={t('signals.title')}
          value={describeSignalSettings(t, preset)}
        />
        <ValueRow
          icon={PART_ICONS.display}
          label={t('display.title')}
          value={newContent?.name ?? describeDisplaySetting(t, preset.display)}
        />
        <ValueRow
          icon={PART_ICONS.mast}
          label={t('mast.title')}
          value={t(
            mastMove === null ? 'presets.unchanged' : `mast.${mastMove}.label`,
          )}
        />
        <ValueRow
          icon={PART_ICONS.incident}
          label={t('incident.title')}
          value={t(
            preset.incidentStatus === null
              ? 'presets.unchanged'
              : `incident.statuses.${preset.incidentStatus}`,
          )}
        />
      </RowList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1 },
});
