import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { AppText } from '../shared/components/AppText';
import { Icon } from '../shared/components/Icon';
import { TONE_ICONS } from '../shared/components/Notice';
import { Touchable } from '../shared/components/Touchable';
import {
  colors,
  radii,
  spacing,
  TAB_BAR_HEIGHT,
} from '../shared/constants/theme';
import type { Toast as ToastContent } from '../store/feedbackStore';
import { useAppStore } from '../store/useAppStore';

const PALETTES = {
  success: { fill: colors.success, content: colors.darkText },
  warning: { fill: colors.warning, content: colors.darkText },
  error: { fill: colors.errorFill, content: colors.text },
};

function renderToast({
  isVisible,
  hide,
  props: { tone, text },
}: ToastConfigParams<ToastContent>): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  const palette = PALETTES[tone];
  return (
    <Touchable
      role="alert"
      aria-label={text}
      onPress={() => hide()}
      style={[styles.toast, { backgroundColor: palette.fill }]}
    >
      <Icon name={TONE_ICONS[tone]} color={palette.content} />
      <AppText variant="bodyStrong" color={palette.content} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = { app: renderToast };

interface ToastHostProps {
  /** The height in dp of the banners on the tab bar. */
  bannerHeight: number;
}

/** Shows the feedback store's toasts above the tab bar, at the other end of the screen from Stop. */
export function ToastHost({ bannerHeight }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const toast = useAppStore('feedback', state => state.toast);
  const dismissToast = useAppStore('feedback', state => state.dismissToast);

  useEffect(() => {
    if (toast === null) {
      Toast.hide();
    } else {
      Toast.show({ props: toast });
    }
  }, [toast]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="app"
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + bannerHeight + spacing.md}
      // The library avoids the keyboard on iOS only; `SheetProvider` does so on both platforms.
      avoidKeyboard={false}
      onHide={dismissToast}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
