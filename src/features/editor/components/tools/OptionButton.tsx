import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { Icon, type IconName } from '../../../../shared/components/Icon';
import { Touchable } from '../../../../shared/components/Touchable';
import {
  colors,
  radii,
  touchTargets,
} from '../../../../shared/constants/theme';

interface OptionButtonProps {
  label: string;
  icon: IconName;
  iconSize?: number;
  /** Short text beside the icon. */
  caption?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  onPress: () => void;
}

/** One of the equally wide choices in the bar of tool options. */
export function OptionButton({
  label,
  icon,
  iconSize,
  caption,
  role = 'button',
  isChecked,
  onPress,
}: OptionButtonProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.button, isChecked && styles.checkedButton]}
    >
      <Icon name={icon} size={iconSize} />
      {caption !== undefined && <AppText variant="tiny">{caption}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minWidth: touchTargets.regular,
    minHeight: touchTargets.regular,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  checkedButton: {
    backgroundColor: colors.raised,
    borderColor: colors.accentText,
  },
});
