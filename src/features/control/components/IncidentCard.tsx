import {
  type IncidentStatus,
  incidentStatusSchema,
} from '@wegbaken/contracts/api';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { SelectField } from '../../../shared/components/SelectField';
import { StatusLine } from '../../../shared/components/StatusLine';
import { spacing } from '../../../shared/constants/theme';
import { useAppStore } from '../../../store/useAppStore';
import { useSnapshot } from '../../../store/vehicleHooks';
import { IncidentConfirmation } from './IncidentConfirmation';

interface IncidentCardProps {
  isDisabled: boolean;
}

export function IncidentCard({ isDisabled }: IncidentCardProps): ReactElement {
  const { t } = useTranslation();
  const confirmedStatus = useSnapshot(snapshot => snapshot.incidentStatus);
  const saveIncidentStatus = useAppStore(
    'incident',
    state => state.saveIncidentStatus,
  );
  const [unsavedStatus, setUnsavedStatus] = useState<IncidentStatus | null>(
    null,
  );
  const [isSaving, setIsSaving] = useState(false);
  const selectedStatus = unsavedStatus ?? confirmedStatus;

  // A preset or a colleague has reported since the selection was made.
  useEffect(() => setUnsavedStatus(null), [confirmedStatus]);

  async function saveSelection(): Promise<void> {
    setIsSaving(true);
    await saveIncidentStatus(selectedStatus);
    setIsSaving(false);
    setUnsavedStatus(null);
  }

  return (
    <Card title={t('incident.title')}>
      <View style={styles.row}>
        <SelectField
          label={t('incident.title')}
          options={incidentStatusSchema.options.map(value => ({
            value,
            label: t(`incident.statuses.${value}`),
          }))}
          value={selectedStatus}
          onChange={status =>
            setUnsavedStatus(status === confirmedStatus ? null : status)
          }
          isDisabled={isDisabled || isSaving}
          style={styles.selector}
        />
        <Button
          label={t('common.save')}
          variant="primary"
          isDisabled={isDisabled}
          isPending={isSaving}
          onPress={saveSelection}
          style={styles.saveButton}
        />
      </View>
      {selectedStatus !== confirmedStatus && !isSaving && (
        <StatusLine tone="warning" icon="pencil" text={t('incident.unsaved')} />
      )}
      <IncidentConfirmation />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  selector: { flex: 1 },
  saveButton: { minWidth: 112 },
});
