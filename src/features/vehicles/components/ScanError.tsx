import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import type { BleErrorCode } from '../../../shared/types/bleTransport';
import type { SystemSettingsPage } from '../../../shared/types/services';
import { useAppStore } from '../../../store/useAppStore';

const SETTINGS_PAGES: Partial<Record<BleErrorCode, SystemSettingsPage>> = {
  permissionDenied: 'app',
  poweredOff: 'bluetooth',
  locationOff: 'location',
};

interface ScanErrorProps {
  errorCode: BleErrorCode;
}

export function ScanError({ errorCode }: ScanErrorProps): ReactElement {
  const { t } = useTranslation();
  const openSystemSettings = useAppStore(
    'device',
    state => state.openSystemSettings,
  );
  const retryScan = useAppStore('scan', state => state.retryScan);
  const settingsPage = SETTINGS_PAGES[errorCode];

  return (
    <EmptyState
      icon={errorCode === 'locationOff' ? 'map-marker-off' : 'bluetooth-off'}
      tone="warning"
      title={t(`connection.failures.${errorCode}.title`)}
      message={t(`connection.failures.${errorCode}.message`)}
    >
      {settingsPage && (
        <Button
          label={t('vehicles.openSettings')}
          icon="cog"
          variant="primary"
          onPress={() => openSystemSettings(settingsPage)}
        />
      )}
      {errorCode !== 'unsupported' && (
        <Button label={t('common.retry')} variant="text" onPress={retryScan} />
      )}
    </EmptyState>
  );
}
