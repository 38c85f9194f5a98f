import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../shared/components/AppText';
import { Button } from '../../../../shared/components/Button';
import { EqualColumns } from '../../../../shared/components/EqualColumns';
import { Sheet } from '../../../../shared/components/Sheet';
import { useEditorStore } from '../../hooks/useEditorStore';
import {
  selectCurrentFrame,
  selectFrameIndex,
  selectFrames,
} from '../../store/editorSelectors';
import { formatInterval } from '../../utils/formatInterval';
import {
  applyDurationToAll,
  moveFrame,
  type Timeline,
} from '../../utils/timeline';

interface FrameOptionsSheetProps {
  title: string;
  onClose: () => void;
}

export function FrameOptionsSheet({
  title,
  onClose,
}: FrameOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const frames = useEditorStore(selectFrames);
  const index = useEditorStore(selectFrameIndex);
  const { durationMs } = useEditorStore(selectCurrentFrame);
  const editTimeline = useEditorStore(state => state.editTimeline);

  function applyEdit(edit: (timeline: Timeline) => Timeline): void {
    editTimeline(edit);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Button
        label={t('editor.frames.applyInterval', {
          interval: formatInterval(t, durationMs),
        })}
        icon="timer-outline"
        isDisabled={frames.every(frame => frame.durationMs === durationMs)}
        onPress={() => applyEdit(applyDurationToAll)}
      />
      <EqualColumns>
        <Button
          label={t('editor.frames.moveEarlier')}
          icon="arrow-left"
          isDisabled={index === 0}
          onPress={() =>
            applyEdit(timeline => moveFrame(timeline, index, index - 1))
          }
        />
        <Button
          label={t('editor.frames.moveLater')}
          icon="arrow-right"
          isDisabled={index === frames.length - 1}
          onPress={() =>
            applyEdit(timeline => moveFrame(timeline, index, index + 1))
          }
        />
      </EqualColumns>
      <AppText variant="small">{t('editor.frames.reorderHint')}</AppText>
    </Sheet>
  );
}
