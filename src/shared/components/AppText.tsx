import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, MAX_FONT_SCALE, textStyles } from '../constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
}

export function AppText({
  variant = 'body',
  color,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        textStyles[variant],
        color !== undefined && { color },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text },
});
