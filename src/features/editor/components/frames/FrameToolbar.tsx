import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { IconButton } from '../../../../shared/components/IconButton';
import { SelectField } from '../../../../shared/components/SelectField';
import { colors, spacing } from '../../../../shared/constants/theme';
import {
  FRAME_DURATIONS_MS,
  frameDurationSchema,
} from '../../../../shared/types/animation';
import { useEditorStore } from '../../hooks/useEditorStore';
import {
  selectCanAddFrame,
  selectCurrentFrame,
  selectFrameCount,
  selectFrameIndex,
} from '../../store/editorSelectors';
import { formatInterval } from '../../utils/formatInterval';
import {
  deleteSelectedFrame,
  duplicateSelectedFrame,
  updateSelectedFrame,
} from '../../utils/timeline';
import { FrameOptionsSheet } from './FrameOptionsSheet';

/** The number, interval and actions of the selected frame. */
export function FrameToolbar(): ReactElement {
  const { t } = useTranslation();
  const frameIndex = useEditorStore(selectFrameIndex);
  const frameCount = useEditorStore(selectFrameCount);
  const canAddFrame = useEditorStore(selectCanAddFrame);
  const selectedDurationMs = useEditorStore(
    state => selectCurrentFrame(state).durationMs,
  );
  const editTimeline = useEditorStore(state => state.editTimeline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('editor.frames.position', {
    number: frameIndex + 1,
    total: frameCount,
  });

  function changeDuration(value: string): void {
    const durationMs = frameDurationSchema.parse(Number(value));
    editTimeline(timeline => updateSelectedFrame(timeline, { durationMs }));
  }

  return (
    <View style={styles.toolbar}>
      <AppText
        variant="smallStrong"
        numberOfLines={2}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      <SelectField
        label={t('editor.frames.interval')}
        variant="button"
        options={FRAME_DURATIONS_MS.map(durationMs => ({
          value: String(durationMs),
          label: formatInterval(t, durationMs),
        }))}
        value={String(selectedDurationMs)}
        onChange={changeDuration}
      />
      <IconButton
        label={t('editor.frames.duplicate')}
        icon="content-copy"
        isDisabled={!canAddFrame}
        onPress={() => editTimeline(duplicateSelectedFrame)}
      />
      <IconButton
        label={t('editor.frames.delete')}
        icon="trash-can-outline"
        color={colors.errorText}
        isDisabled={frameCount === 1}
        onPress={() => editTimeline(deleteSelectedFrame)}
      />
      <IconButton
        label={t('editor.frames.options')}
        icon="dots-vertical"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FrameOptionsSheet
          title={title}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  title: { flex: 1, marginRight: spacing.xs },
});
