import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, HEADER_HEIGHT, spacing } from '../constants/theme';

interface HeaderBarProps {
  backgroundColor?: string;
  children: ReactNode;
}

/** A row at the top of the window that extends behind the status bar. */
export function HeaderBar({
  backgroundColor = colors.card,
  children,
}: HeaderBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { backgroundColor, paddingTop: insets.top }]}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  row: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
