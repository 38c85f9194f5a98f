import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';

interface CardProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, style, children }: CardProps): ReactElement {
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <AppText variant="label" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
