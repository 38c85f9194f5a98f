import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { HeaderBar } from '../../../shared/components/HeaderBar';
import { Icon } from '../../../shared/components/Icon';
import { PlateBadge } from '../../../shared/components/PlateBadge';
import { colors, spacing } from '../../../shared/constants/theme';
import { formatTime } from '../../../shared/utils/format';
import { useAppStore } from '../../../store/useAppStore';
import { useSnapshot } from '../../../store/vehicleHooks';

interface ConnectionHeaderProps {
  isLost: boolean;
}

export function ConnectionHeader({
  isLost,
}: ConnectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppStore('settings', state => state.language);
  const isLive = useAppStore('status', state => state.isLive);
  const linkedPlate = useSnapshot(snapshot => snapshot.linkedPlate);
  const time = formatTime(
    useSnapshot(snapshot => snapshot.takenAt),
    language,
  );

  return (
    <HeaderBar backgroundColor={isLost ? colors.errorFill : colors.card}>
      <PlateBadge plate={linkedPlate} />
      {isLost ? (
        <View role="alert" style={styles.state}>
          <AppText
            variant="smallStrong"
            numberOfLines={2}
            adjustsFontSizeToFit
            style={styles.lostText}
          >
            {t('connection.states.lost')}
          </AppText>
          <AppText variant="tiny">{t('control.statusTime', { time })}</AppText>
        </View>
      ) : (
        <View style={styles.state}>
          <View style={styles.stateRow}>
            <Icon name="bluetooth-connect" size={18} color={colors.success} />
            <AppText variant="bodyStrong" color={colors.success}>
              {t('connection.states.connected')}
            </AppText>
          </View>
          <AppText
            variant="small"
            color={isLive ? colors.secondaryText : colors.warning}
          >
            {t(isLive ? 'control.statusTime' : 'control.staleTime', { time })}
          </AppText>
        </View>
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  state: { flex: 1, alignItems: 'flex-end' },
  stateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  lostText: { textAlign: 'right' },
});
