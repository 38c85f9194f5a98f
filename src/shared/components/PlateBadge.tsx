import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';

interface PlateBadgeProps {
  /** Empty for a controller that has no plate yet. */
  plate: string;
}

export function PlateBadge({ plate }: PlateBadgeProps): ReactElement {
  const { t } = useTranslation();
  if (plate === '') {
    return <AppText variant="small">{t('plate.none')}</AppText>;
  }
  return (
    <View style={styles.badge}>
      <View aria-hidden style={styles.countryBand}>
        <AppText allowFontScaling={false} style={styles.countryCode}>
          NL
        </AppText>
      </View>
      <AppText
        allowFontScaling={false}
        color={colors.darkText}
        style={styles.plate}
      >
        {plate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: colors.plateFill,
    borderRadius: radii.field,
  },
  countryBand: {
    justifyContent: 'flex-end',
    padding: spacing.xs,
    backgroundColor: colors.plateCountryFill,
  },
  countryCode: { fontSize: 10, fontWeight: '700' },
  plate: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    fontSize: 18,
    fontWeight: '700',
    letterSpacing: 1,
  },
});
