import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY } from '../constants/theme';

interface TouchableProps extends PressableProps {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, requires a label and shows that it is pressed. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
