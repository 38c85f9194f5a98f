import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Sheet } from '../../../shared/components/Sheet';
import { MAX_NAME_LENGTH } from '../../../shared/types/animation';
import {
  createNameSchema,
  findFreeName,
} from '../../../shared/utils/animationName';
import { useAppStore } from '../../../store/useAppStore';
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
  const name = useEditorStore(state => state.name);
  const setSaveState = useEditorStore(state => state.setSaveState);
  const takenNames = (summaries ?? []).map(summary => summary.name);
  const nameSchema = createNameSchema(takenNames, {
    empty: t('library.name.empty'),
    tooLong: t('library.name.tooLong', { maxLength: MAX_NAME_LENGTH }),
    duplicate: t('library.saveErrors.duplicateName'),
  });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: findFreeName(name, takenNames) },
    resolver: zodResolver(z.object({ name: nameSchema })),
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
