import { zodResolver } from '@hookform/resolvers/zod';
import { type PlateErrorCode, plateSchema } from '@wegbaken/contracts/plate';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../../shared/components/Button';
import { FormTextField } from '../../../shared/components/FormTextField';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/constants/theme';
import { describeReason } from '../../../shared/utils/describeCommand';
import type { PlateOutcome } from '../../../store/plateStore';
import { useAppStore } from '../../../store/useAppStore';
import { PlateMismatchNotice } from './PlateMismatchNotice';

const plateFormSchema = z.object({ linkedPlate: plateSchema });

export function PlateForm(): ReactElement {
  const { t } = useTranslation();
  const changePlate = useAppStore('plate', state => state.changePlate);
  const showToast = useAppStore('feedback', state => state.showToast);
  const [lastOutcome, setLastOutcome] = useState<PlateOutcome | null>(null);
  const {
    control,
    handleSubmit,
    reset,
    formState: { errors, isSubmitting },
  } = useForm({
    resolver: zodResolver(plateFormSchema),
    defaultValues: { linkedPlate: '' },
  });

  const submitForm = handleSubmit(async ({ linkedPlate }) => {
    Keyboard.dismiss();
    setLastOutcome(null);
    const outcome = await changePlate(linkedPlate);
    setLastOutcome(outcome);
    if (outcome.result === 'ok') {
      reset();
      showToast('success', () => t('plate.changed', { plate: linkedPlate }));
    }
  });

  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          <FormTextField
            control={control}
            name="linkedPlate"
            label={t('plate.newPlate')}
            isLabelHidden
            placeholder={t('plate.newPlate')}
            errorMessage={
              errors.linkedPlate &&
              t(`plate.errors.${errors.linkedPlate.message as PlateErrorCode}`)
            }
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
          />
        </View>
        <Button
          label={t('common.send')}
          icon="send"
          variant="primary"
          isPending={isSubmitting}
          onPress={submitForm}
        />
      </View>
      {lastOutcome?.recipient === 'backend' && (
        <Notice
          tone="error"
          title={t('plate.notChanged')}
          message={
            lastOutcome.result === 'refused'
              ? describeReason(t, lastOutcome.reasonCode)
              : t('plate.backendTimeout')
          }
        />
      )}
      {!isSubmitting && <PlateMismatchNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
