import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';

interface SignalButtonProps {
  label: string;
  icon: IconName;
  /** The confirmed state. Undefined for a button that is not a toggle. */
  isOn?: boolean;
  isPending: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function SignalButton({
  label,
  icon,
  isOn,
  isPending,
  isDisabled,
  onPress,
}: SignalButtonProps): ReactElement {
  const contentColor = isOn ? colors.darkText : colors.text;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[styles.button, isOn && styles.activeButton]}
    >
      <Icon name={icon} color={contentColor} isPending={isPending} />
      <AppText
        variant="tiny"
        color={contentColor}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
      {isOn && (
        <View style={styles.checkMark}>
          <Icon name="check-bold" size={14} color={contentColor} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.raised,
    borderColor: colors.outline,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  activeButton: {
    backgroundColor: colors.warning,
    borderColor: colors.warning,
  },
  checkMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
