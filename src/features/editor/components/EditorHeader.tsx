import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { spacing, touchTargets } from '../../../shared/constants/theme';
import { formatSize } from '../../../shared/types/displaySize';
import { formatDecimal } from '../../../shared/utils/format';
import { useAppStore } from '../../../store/useAppStore';
import { useEditorExit } from '../hooks/useEditorExit';
import { useEditorStore } from '../hooks/useEditorStore';
import { selectLoopDurationMs } from '../store/editorSelectors';
import { DuplicateNameSheet } from './DuplicateNameSheet';

interface EditorHeaderProps {
  onBack: () => void;
}

export function EditorHeader({ onBack }: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppStore('settings', state => state.language);
  const name = useEditorStore(state => state.name);
  const size = useEditorStore(state => state.size);
  const loopDurationMs = useEditorStore(selectLoopDurationMs);
  const saveState = useEditorStore(state => state.saveState);
  const canUndo = useEditorStore(state => state.history.undoStack.length > 0);
  const canRedo = useEditorStore(state => state.history.redoStack.length > 0);
  const undoEdit = useEditorStore(state => state.undoEdit);
  const redoEdit = useEditorStore(state => state.redoEdit);
  const { saveAndExit, renameAndExit } = useEditorExit();
  const isSaving = saveState === 'saving';

  return (
    <ScreenHeader
      title={name}
      subtitle={t('editor.subtitle', {
        size: formatSize(size),
        seconds: formatDecimal(loopDurationMs / 1000, language),
      })}
      onBack={onBack}
    >
      <View style={styles.actions}>
        <IconButton
          label={t('editor.undo')}
          icon="undo"
          isDisabled={!canUndo || isSaving}
          onPress={undoEdit}
        />
        <IconButton
          label={t('editor.redo')}
          icon="redo"
          isDisabled={!canRedo || isSaving}
          onPress={redoEdit}
        />
        <Button
          label={t('common.save')}
          variant="primary"
          isDisabled={isSaving}
          onPress={saveAndExit}
          style={styles.saveButton}
        />
      </View>
      {saveState === 'duplicateName' && (
        <DuplicateNameSheet onRename={renameAndExit} />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    marginLeft: -spacing.sm,
    marginRight: -spacing.xs,
  },
  saveButton: { minHeight: touchTargets.regular },
});
