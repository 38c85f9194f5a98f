import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { colors, spacing } from '../../../shared/constants/theme';

interface WarningBannerProps {
  text: string;
  isCritical?: boolean;
}

export function WarningBanner({
  text,
  isCritical = false,
}: WarningBannerProps): ReactElement {
  const contentColor = isCritical ? colors.text : colors.darkText;
  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, isCritical && styles.criticalBanner]}
    >
      <Icon
        name={isCritical ? 'alert-octagon' : 'alert'}
        size={20}
        color={contentColor}
      />
      <AppText variant="smallStrong" color={contentColor} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warning,
    borderTopColor: colors.screen,
    borderTopWidth: 1,
  },
  criticalBanner: {
    paddingVertical: spacing.sm,
    backgroundColor: colors.errorFill,
  },
  text: { flex: 1 },
});
