import type { PropsWithChildren, ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';

/** Android draws edge to edge, so on both platforms the screen itself avoids the keyboard. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenContentProps extends ScrollViewProps {
  /** Set on a screen without the tab bar, to stay clear of the home indicator. */
  hasBottomInset?: boolean;
}

export function ScreenContent({
  hasBottomInset = false,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        hasBottomInset && { paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
