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

/** In a scrolling row on a 360 dp screen, this leaves part of the sixth button visible. */
const MIN_BUTTON_WIDTH = 56;

export interface ToolButtonProps {
  label: string;
  icon: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  onPress: () => void;
}

export function ToolButton({
  label,
  icon,
  role = 'button',
  isChecked,
  onPress,
}: ToolButtonProps): ReactElement {
  const checkedStyle =
    role === 'radio' ? styles.selectedTool : styles.enabledToggle;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.button, isChecked && checkedStyle]}
    >
      <Icon name={icon} size={22} />
      <AppText variant="tiny" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_BUTTON_WIDTH,
    height: touchTargets.vehicleControl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 1,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  selectedTool: {
    backgroundColor: colors.accentFill,
    borderColor: colors.accentText,
  },
  enabledToggle: {
    backgroundColor: colors.raised,
    borderColor: colors.accentText,
  },
});
