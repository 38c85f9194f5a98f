import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useAppStore } from '../../../store/useAppStore';

interface UploadProgressProps {
  label: string;
}

export function UploadProgress({ label }: UploadProgressProps): ReactElement {
  const percent = useAppStore('display', state =>
    Math.floor(state.uploadProgress * 100),
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.labels}>
        <AppText variant="small" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="small">{percent}%</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  label: { flex: 1 },
  track: { backgroundColor: colors.border, borderRadius: radii.field },
  fill: {
    height: spacing.md,
    backgroundColor: colors.accentText,
    borderRadius: radii.field,
  },
});
