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
import { SetBannerHeightContext } from './BannerHeightContext';
import { RootStack } from './RootStack';
import { ToastHost } from './ToastHost';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen },
};

/** From bottom to top: screens, sheets, toasts and the Stop banner. */
export function AppNavigator(): ReactElement | null {
  const isRestored = useAppStore('session', state => state.isRestored);
  const navigationRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState<string>();
  const [bannerHeight, setBannerHeight] = useState(0);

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
          <>
            <ToastHost bannerHeight={bannerHeight} />
            <MovingMastBanner isControlFocused={routeName === 'Control'} />
          </>
        }
      >
        <SetBannerHeightContext value={setBannerHeight}>
          <RootStack />
        </SetBannerHeightContext>
      </SheetProvider>
    </NavigationContainer>
  );
}
