import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { useAppStore } from '../../../store/useAppStore';
import { useControllerRecord, useSnapshot } from '../../../store/vehicleHooks';

/** Offers a retry while the backend has recorded a plate that the controller has not confirmed. */
export function PlateMismatchNotice(): ReactElement | null {
  const { t } = useTranslation();
  const vehiclePlate = useSnapshot(snapshot => snapshot.linkedPlate);
  const recordedPlate = useControllerRecord()?.linkedPlate;
  const sendCommand = useAppStore('command', state => state.sendCommand);
  const isPending = useAppStore('command', state =>
    state.pendingCommands.some(({ type }) => type === 'plate'),
  );

  if (!recordedPlate || recordedPlate === vehiclePlate) {
    return null;
  }

  return (
    <>
      <Notice
        tone="warning"
        title={t('plate.mismatchTitle')}
        message={t('plate.mismatchMessage', { plate: recordedPlate })}
      />
      <Button
        label={t('common.retry')}
        icon="refresh"
        isPending={isPending}
        onPress={() =>
          sendCommand({
            type: 'plate',
            payload: { linkedPlate: recordedPlate },
          })
        }
      />
    </>
  );
}
