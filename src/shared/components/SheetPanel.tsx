import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, HEADER_HEIGHT, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ENTER_ANIMATION = FadeInDown.duration(150);

export interface SheetProps {
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Fills the height and leaves scrolling and padding to `children`, such as a virtualised list. */
  isFullHeight?: boolean;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({
  title,
  onClose,
  isFullHeight = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // Subscribing once keeps the listeners in opening order, so that the top sheet closes first.
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handleBackPress(),
      );
      return () => subscription.remove();
    }
  }, []);

  return (
    <View style={styles.container}>
      {/* The minimum height leaves room for the Stop banner. */}
      <Pressable
        aria-hidden
        onPress={() => onClose()}
        style={[styles.backdrop, { minHeight: insets.top + HEADER_HEIGHT }]}
      />
      <Animated.View
        role="dialog"
        entering={ENTER_ANIMATION}
        style={[
          styles.panel,
          isFullHeight && styles.fullHeightPanel,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <AppText
            variant="heading"
            role="heading"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            label={t('common.close')}
            icon="close"
            color={colors.secondaryText}
            onPress={onClose}
          />
        </View>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer !== undefined && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.screen,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
  },
  fullHeightPanel: { height: '100%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
