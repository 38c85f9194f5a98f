import type { ReactElement, ReactNode } from 'react';
import type { SubmitHandler, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Sheet } from '../../../shared/components/Sheet';
import { useConfirmedClose } from '../../../store/useConfirmedClose';
import type { NameFormValues } from '../../../store/useNameForm';

interface NameFormSheetProps {
  title: string;
  submitLabel: string;
  form: UseFormReturn<NameFormValues>;
  onSubmit: SubmitHandler<NameFormValues>;
  onClose: () => void;
  /** Shown below the name. */
  children?: ReactNode;
}

export function NameFormSheet({
  title,
  submitLabel,
  form,
  onSubmit,
  onClose,
  children,
}: NameFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { errors, isDirty, isSubmitting } = form.formState;
  const closeSheet = useConfirmedClose(isDirty, onClose);
  const submitForm = form.handleSubmit(onSubmit);

  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={
        <Button
          label={submitLabel}
          variant="primary"
          isPending={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('library.name.label')}
        errorMessage={errors.name?.message}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      {children}
    </Sheet>
  );
}
