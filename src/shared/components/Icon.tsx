import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../constants/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** Shows a spinner of the same size instead. */
  isPending?: boolean;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({
  name,
  size = 24,
  color = colors.text,
  isPending = false,
}: IconProps): ReactElement {
  if (isPending) {
    return (
      <ActivityIndicator
        aria-hidden
        color={color}
        style={{ width: size, height: size }}
      />
    );
  }
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
