import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { spacing } from '../../../shared/constants/theme';
import type { DisplaySize } from '../../../shared/types/displaySize';
import { useAppStore } from '../../../store/useAppStore';
import { useControllerRecord, useSnapshot } from '../../../store/vehicleHooks';
import {
  createBuiltInPresets,
  type IncidentStatuses,
} from '../utils/builtInPresets';
import { PresetStartSheet } from './PresetStartSheet';

interface PresetBarProps {
  size: DisplaySize;
  isDisabled: boolean;
}

function useIncidentStatuses(): IncidentStatuses {
  const controllerId = useSnapshot(snapshot => snapshot.controllerId);
  const vehicleStatus = useSnapshot(snapshot => snapshot.incidentStatus);
  const recordedStatus = useControllerRecord()?.incidentStatus;
  const queuedStatus = useAppStore(
    'reportQueue',
    state =>
      state.reports
        .filter(report => report.controllerId === controllerId)
        .at(-1)?.incidentStatus,
  );
  return { vehicleStatus, reportedStatus: queuedStatus ?? recordedStatus };
}

export function PresetBar({ size, isDisabled }: PresetBarProps): ReactElement {
  const { t } = useTranslation();
  const ownPresets = useAppStore('preset', state => state.presets);
  const presets = [
    ...createBuiltInPresets(t, useIncidentStatuses()),
    ...ownPresets.map(preset => ({ ...preset, icon: 'flash' as const })),
  ];
  const [openPresetId, setOpenPresetId] = useState<string | null>(null);
  const openPreset = presets.find(({ id }) => id === openPresetId);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {presets.map(({ id, name, icon }) => (
          <Button
            key={id}
            label={name}
            icon={icon}
            isDisabled={isDisabled}
            onPress={() => setOpenPresetId(id)}
          />
        ))}
      </ScrollView>
      {openPreset && (
        <PresetStartSheet
          key={openPreset.id}
          preset={openPreset}
          size={size}
          isDisabled={isDisabled}
          onClose={() => setOpenPresetId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
