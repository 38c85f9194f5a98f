import { zodResolver } from '@hookform/resolvers/zod';
import { incidentStatusSchema } from '@wegbaken/contracts/api';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Sheet } from '../../../shared/components/Sheet';
import { StatusLine } from '../../../shared/components/StatusLine';
import type { DisplayContent } from '../../../shared/types/animation';
import type { Preset } from '../../../shared/types/preset';
import { arrowSchema } from '../../../shared/types/status';
import { useAppStore } from '../../../store/useAppStore';
import { useConfirmedClose } from '../../../store/useConfirmedClose';
import { createPresetFormSchema, hasAnySetting } from '../utils/presetForm';
import { PresetDisplayField } from './PresetDisplayField';
import { PresetSettingField } from './PresetSettingField';

export interface PresetDraft {
  preset: Preset;
  /** The content of `preset.display` when no library holds it. Saving the preset saves it too. */
  unsavedContent?: DisplayContent;
}

interface PresetFormSheetProps extends PresetDraft {
  onClose: () => void;
}

export function PresetFormSheet({
  preset,
  unsavedContent,
  onClose,
}: PresetFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { presets, savePreset } = useAppStore('preset', state => state);
  const saveCopy = useAppStore('library', state => state.saveCopy);
  const otherNames = presets
    .filter(({ id }) => id !== preset.id)
    .map(({ name }) => name);
  const {
    control,
    handleSubmit,
    watch,
    formState: { errors, isDirty, isSubmitted, isSubmitting },
  } = useForm({
    resolver: zodResolver(createPresetFormSchema(t, otherNames)),
    defaultValues: preset,
  });
  const amber = useController({ control, name: 'amber' }).field;
  const display = useController({ control, name: 'display' }).field;
  const arrow = useController({ control, name: 'arrow' }).field;
  const mast = useController({ control, name: 'mast' }).field;
  const incident = useController({ control, name: 'incidentStatus' }).field;
  const confirmClose = useConfirmedClose(isDirty, onClose);

  /** Resolves with null when the content could not be saved. */
  async function saveContent(values: Preset): Promise<Preset | null> {
    if (
      unsavedContent === undefined ||
      values.display === 'blank' ||
      values.display?.id !== unsavedContent.id
    ) {
      return values;
    }
    const animation = await saveCopy(unsavedContent);
    if (animation === null) {
      return null;
    }
    const savedContent = {
      id: animation.id,
      name: animation.name,
      isSystem: false,
    };
    // A second attempt to save the preset must not copy the content again.
    display.onChange(savedContent);
    return { ...values, display: savedContent };
  }

  const submitForm = handleSubmit(async values => {
    const completePreset = hasAnySetting(values)
      ? await saveContent(values)
      : null;
    if (completePreset !== null && (await savePreset(completePreset))) {
      onClose();
    }
  });

  return (
    <Sheet
      title={t(preset.name === '' ? 'presets.create' : 'presets.edit')}
      onClose={confirmClose}
      footer={
        <>
          {isSubmitted && !hasAnySetting(watch()) && (
            <StatusLine tone="error" text={t('presets.noSettings')} />
          )}
          <Button
            label={t('common.save')}
            variant="primary"
            isPending={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('presets.name')}
        errorMessage={errors.name?.message}
      />
      <PresetSettingField
        control="amber"
        options={[
          { value: 'on', label: t('common.on') },
          { value: 'off', label: t('common.off') },
        ]}
        value={amber.value}
        onChange={amber.onChange}
      />
      <PresetDisplayField value={display.value} onChange={display.onChange} />
      <PresetSettingField
        control="arrow"
        options={arrowSchema.options.map(value => ({
          value,
          label: t(`commands.arrow.${value}`),
        }))}
        value={arrow.value}
        onChange={arrow.onChange}
      />
      <PresetSettingField
        control="mast"
        options={[
          { value: 'raise', label: t('mast.raise.label') },
          { value: 'lower', label: t('mast.lower.label') },
        ]}
        value={mast.value}
        onChange={mast.onChange}
      />
      <PresetSettingField
        control="incident"
        options={incidentStatusSchema.options.map(value => ({
          value,
          label: t(`incident.statuses.${value}`),
        }))}
        value={incident.value}
        onChange={incident.onChange}
      />
    </Sheet>
  );
}
