import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { timer } from 'rxjs';
import { selectActiveController } from '../../../store/connectionStore';
import { useAppStore } from '../../../store/useAppStore';
import { isMastUnsecured } from '../utils/warnings';
import { WarningBanner } from './WarningBanner';

const ALARM_INTERVAL_MS = 10_000;

export function UnsecuredMastBanner(): ReactElement | null {
  const { t } = useTranslation();
  const announceAlarm = useAppStore('feedback', state => state.announceAlarm);
  const hasVehicle = useAppStore(
    'connection',
    state => selectActiveController(state) !== null,
  );
  const isUnsecured = useAppStore(
    'status',
    ({ snapshot }) => snapshot !== null && isMastUnsecured(snapshot),
  );
  const isActive = hasVehicle && isUnsecured;

  useEffect(() => {
    if (isActive) {
      const subscription = timer(0, ALARM_INTERVAL_MS).subscribe(() =>
        announceAlarm(() => t('warnings.mastUnsecured')),
      );
      return () => subscription.unsubscribe();
    }
  }, [announceAlarm, isActive, t]);

  return isActive ? (
    <WarningBanner isCritical text={t('warnings.mastUnsecured')} />
  ) : null;
}
