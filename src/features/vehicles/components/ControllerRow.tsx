import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { PlateBadge } from '../../../shared/components/PlateBadge';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import type { NearbyController } from '../../../shared/services/scanResults';
import { useAppStore } from '../../../store/useAppStore';
import { formatRssi, SignalStrength } from './SignalStrength';

interface ControllerRowProps {
  controller: Omit<NearbyController, 'lastSeenAtMs'>;
  onPress: (deviceId: string) => void;
}

export function ControllerRow({
  controller,
  onPress,
}: ControllerRowProps): ReactElement {
  const { t } = useTranslation();
  const { deviceId, linkedPlate, rssi } = controller;
  const connectionState = useAppStore('connection', state =>
    state.deviceId === deviceId ? state.connectionState : null,
  );
  const name = controller.name ?? t('vehicles.unnamedController');
  const isConnected = connectionState === 'connected';
  const isConnecting =
    connectionState === 'connecting' || connectionState === 'lost';
  const labelParts = [
    name,
    linkedPlate,
    rssi !== null && formatRssi(rssi),
    connectionState && t(`connection.states.${connectionState}`),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-busy={isConnecting}
      onPress={() => onPress(deviceId)}
    >
      <Card style={[styles.card, isConnected && styles.connectedCard]}>
        <Icon name="car-pickup" size={32} color={colors.accentText} />
        <View style={styles.identity}>
          <AppText variant="heading" numberOfLines={1}>
            {name}
          </AppText>
          {linkedPlate !== null && <PlateBadge plate={linkedPlate} />}
        </View>
        <SignalStrength rssi={rssi} />
        <Icon
          name={isConnected ? 'check-circle' : 'chevron-right'}
          color={isConnected ? colors.success : colors.secondaryText}
          isPending={isConnecting}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 88, flexDirection: 'row', alignItems: 'center' },
  connectedCard: { borderColor: colors.success },
  identity: {
    flex: 1,
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginLeft: spacing.xs,
  },
});
