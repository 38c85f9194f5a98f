import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, touchTargets } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ValueRowProps {
  icon: IconName;
  label: string;
  value: string;
  valueColor?: string;
  /** Drawn instead of `value`, which screen readers still read. */
  children?: ReactNode;
}

export function ValueRow({
  icon,
  label,
  value,
  valueColor,
  children,
}: ValueRowProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Icon name={icon} color={colors.accentText} />
      <AppText
        color={colors.secondaryText}
        style={children ? styles.flexibleLabel : styles.valueLabel}
      >
        {label}
      </AppText>
      {children ?? (
        <AppText variant="bodyStrong" color={valueColor} style={styles.value}>
          {value}
        </AppText>
      )}
    </View>
  );
}

interface ActionRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  hasChevron?: boolean;
}

export function ActionRow({
  icon,
  label,
  onPress,
  isDestructive = false,
  hasChevron = false,
}: ActionRowProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      <Icon
        name={icon}
        color={isDestructive ? colors.errorText : colors.accentText}
      />
      <AppText
        color={isDestructive ? colors.errorText : colors.text}
        style={styles.flexibleLabel}
      >
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-right" color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTargets.vehicleControl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  valueLabel: { maxWidth: '45%' },
  value: { flex: 1, textAlign: 'right' },
  flexibleLabel: { flex: 1 },
});
