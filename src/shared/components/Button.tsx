import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { colors, radii, spacing, touchTargets } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const PALETTES = {
  primary: {
    fill: colors.accentFill,
    border: colors.accentFill,
    content: colors.text,
  },
  secondary: {
    fill: colors.raised,
    border: colors.outline,
    content: colors.text,
  },
  danger: {
    fill: colors.errorFill,
    border: colors.errorFill,
    content: colors.text,
  },
  dangerOutline: {
    fill: colors.transparent,
    border: colors.errorText,
    content: colors.errorText,
  },
  text: {
    fill: colors.transparent,
    border: colors.transparent,
    content: colors.accentText,
  },
};

const DISABLED_PALETTE = {
  fill: colors.disabledFill,
  border: colors.disabledFill,
  content: colors.disabledText,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof PALETTES;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isPressableWhilePending?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'secondary',
  isDisabled = false,
  isPending = false,
  isPressableWhilePending = false,
  style,
}: ButtonProps): ReactElement {
  const palette = isDisabled ? DISABLED_PALETTE : PALETTES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || (isPending && !isPressableWhilePending)}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: palette.fill, borderColor: palette.border },
        style,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={palette.content} />}
      {!isPending && icon && (
        <Icon name={icon} size={20} color={palette.content} />
      )}
      <AppText
        variant="bodyStrong"
        color={palette.content}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargets.vehicleControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
