import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { MovingMastBanner } from '../features/control/components/MovingMastBanner';
import { SheetProvider } from '../shared/components/SheetProvider';
import { colors } from '../shared/constants/theme';
import { useAppStore } from '../store/useAppStore';
import { RootStack } from './RootStack';
import { ToastHost } from './ToastHost';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen },
};

/** From bottom to top: screens, sheets, the Stop banner and toasts. */
export function AppNavigator(): ReactElement | null {
  const isRestored = useAppStore('session', state => state.isRestored);
  const navigationRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState<string>();

  if (!isRestored) {
    return null;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onStateChange={() => setRouteName(navigationRef.getCurrentRoute()?.name)}
    >
      <SheetProvider
        overlay={
          <MovingMastBanner isControlFocused={routeName === 'Control'} />
        }
      >
        <RootStack />
      </SheetProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
