import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { colors, radii, spacing } from '../../../../shared/constants/theme';

interface CanvasBadgeProps {
  text: string;
}

export function CanvasBadge({ text }: CanvasBadgeProps): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="tiny">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.backdrop,
    borderBottomLeftRadius: radii.field,
  },
});
