import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { colors } from '../../../shared/constants/theme';
import { formatDateTime, formatTime } from '../../../shared/utils/format';
import { useAppStore } from '../../../store/useAppStore';
import { useSnapshot } from '../../../store/vehicleHooks';

export function StatusHeader(): ReactElement {
  const { t } = useTranslation();
  const language = useAppStore('settings', state => state.language);
  const isLive = useAppStore('status', state => state.isLive);
  const takenAt = useSnapshot(snapshot => snapshot.takenAt);
  const time = isLive
    ? formatTime(takenAt, language)
    : formatDateTime(takenAt, language);
  const color = isLive ? colors.success : colors.warning;

  return (
    <ScreenHeader
      title={t('tabs.Status')}
      subtitle={t('status.updated', { time })}
    >
      <Icon
        name={isLive ? 'access-point' : 'clock-alert-outline'}
        color={color}
      />
      <AppText variant="bodyStrong" color={color}>
        {t(isLive ? 'status.live' : 'status.stale')}
      </AppText>
    </ScreenHeader>
  );
}
