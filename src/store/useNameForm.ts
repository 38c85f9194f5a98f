import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  type ContentSummary,
  MAX_NAME_LENGTH,
} from '../shared/types/animation';
import { createNameSchema } from '../shared/utils/animationName';
import { useAppStore } from './useAppStore';

export interface NameFormValues {
  name: string;
}

/** A form for the name of a new animation, or for a new name of `renamedAnimation`. */
export function useNameForm(
  renamedAnimation?: Pick<ContentSummary, 'id' | 'name'>,
): UseFormReturn<NameFormValues> {
  const { t } = useTranslation();
  const summaries = useAppStore('library', state => state.summaries) ?? [];
  const takenNames = summaries
    .filter(summary => summary.id !== renamedAnimation?.id)
    .map(summary => summary.name);
  const nameSchema = createNameSchema(takenNames, {
    empty: t('library.name.empty'),
    tooLong: t('library.name.tooLong', { maxLength: MAX_NAME_LENGTH }),
    duplicate: t('library.saveErrors.duplicateName'),
  });

  return useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: renamedAnimation?.name ?? '' },
  });
}
