import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppLogo } from '../../../shared/components/AppLogo';
import { Button } from '../../../shared/components/Button';
import { Screen, ScreenContent } from '../../../shared/components/Screen';
import { spacing } from '../../../shared/constants/theme';
import { LANGUAGE_NAMES } from '../../../shared/types/language';
import { useAppStore } from '../../../store/useAppStore';
import { SignInForm } from '../components/SignInForm';

export function SignInScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const otherLanguage = useAppStore('settings', state =>
    state.language === 'nl' ? 'en' : 'nl',
  );
  const setLanguage = useAppStore('settings', state => state.setLanguage);

  return (
    <Screen>
      <ScreenContent
        hasBottomInset
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        <AppLogo />
        <SignInForm />
        <Button
          label={LANGUAGE_NAMES[otherLanguage]}
          variant="text"
          onPress={() => setLanguage(otherLanguage)}
        />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: spacing.xl },
});
