import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Sheet } from '../../../shared/components/Sheet';
import { findFreeName } from '../../../shared/utils/animationName';
import { useAppStore } from '../../../store/useAppStore';
import { useNameForm } from '../../../store/useNameForm';
import { useEditorStore } from '../hooks/useEditorStore';

interface DuplicateNameSheetProps {
  onRename: (name: string) => void;
}

/** A draft's name is not reserved, so another animation can have taken it by the time it is saved. */
export function DuplicateNameSheet({
  onRename,
}: DuplicateNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const summaries = useAppStore('library', state => state.summaries);
  const animationId = useEditorStore(state => state.animationId);
  const name = useEditorStore(state => state.name);
  const setSaveState = useEditorStore(state => state.setSaveState);
  const takenNames = (summaries ?? []).map(summary => summary.name);
  const { control, handleSubmit, formState } = useNameForm({
    id: animationId,
    name: findFreeName(name, takenNames),
  });

  const submitName = handleSubmit(values => onRename(values.name));

  return (
    <Sheet
      title={t('editor.rename.title')}
      onClose={() => setSaveState('idle')}
      footer={
        <Button
          label={t('common.save')}
          variant="primary"
          onPress={submitName}
        />
      }
    >
      <AppText>{t('editor.rename.message', { name })}</AppText>
      <FormTextField
        control={control}
        name="name"
        label={t('library.name.label')}
        errorMessage={formState.errors.name?.message}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
