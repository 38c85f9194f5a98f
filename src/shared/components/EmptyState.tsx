import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type Tone, toneColors } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const BADGE_SIZE = 88;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  isLoading?: boolean;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills its parent with a loading, empty or error state. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  isLoading,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon
          name={icon}
          size={44}
          color={toneColors[tone]}
          isPending={isLoading}
        />
      </View>
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.secondaryText} style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 1,
  },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.xs },
});
