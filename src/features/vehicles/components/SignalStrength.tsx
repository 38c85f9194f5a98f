import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { colors } from '../../../shared/constants/theme';

const STRONG_RSSI_DBM = -65;
const WEAK_RSSI_DBM = -80;

interface SignalStrengthProps {
  /** Null when the scan has not found the controller. */
  rssi: number | null;
}

function getIconProps(rssi: number | null): { name: IconName; color: string } {
  if (rssi === null) {
    return { name: 'signal-cellular-outline', color: colors.mutedText };
  }
  if (rssi < WEAK_RSSI_DBM) {
    return { name: 'signal-cellular-1', color: colors.warning };
  }
  return {
    name: rssi < STRONG_RSSI_DBM ? 'signal-cellular-2' : 'signal-cellular-3',
    color: colors.success,
  };
}

export function formatRssi(rssi: number): string {
  return `${rssi} dBm`.replace('-', '−');
}

export function SignalStrength({ rssi }: SignalStrengthProps): ReactElement {
  return (
    <View style={styles.container}>
      <Icon {...getIconProps(rssi)} />
      {rssi !== null && <AppText variant="small">{formatRssi(rssi)}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
