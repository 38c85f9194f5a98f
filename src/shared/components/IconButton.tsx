import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radii, touchTargets } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={isDisabled ? colors.disabledText : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: touchTargets.regular,
    minHeight: touchTargets.regular,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
