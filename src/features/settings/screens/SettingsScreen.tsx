import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { ActionRow } from '../../../shared/components/ListRow';
import { RowListCard } from '../../../shared/components/RowList';
import { Screen, ScreenContent } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { LANGUAGE_NAMES, languageSchema } from '../../../shared/types/language';
import { useAppStore } from '../../../store/useAppStore';
import { LinkedPlateCard } from '../components/LinkedPlateCard';
import { SignOutButton } from '../components/SignOutButton';
import { UserCard } from '../components/UserCard';

const LANGUAGE_OPTIONS = languageSchema.options.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useAppStore('session', state => state.session);
  const language = useAppStore('settings', state => state.language);
  const setLanguage = useAppStore('settings', state => state.setLanguage);

  return (
    <Screen>
      <ScreenHeader title={t('tabs.Settings')} />
      <ScreenContent>
        {session && <UserCard session={session} />}
        <Card title={t('settings.language')}>
          <SegmentedControl
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={setLanguage}
          />
        </Card>
        {session?.isAdmin && <LinkedPlateCard />}
        <RowListCard>
          <ActionRow
            hasChevron
            icon="flash"
            label={t('presets.title')}
            onPress={() => navigation.navigate('Presets')}
          />
          <ActionRow
            hasChevron
            icon="history"
            label={t('commandLog.title')}
            onPress={() => navigation.navigate('CommandLog')}
          />
          <ActionRow
            hasChevron
            icon="information-outline"
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </RowListCard>
        <SignOutButton />
      </ScreenContent>
    </Screen>
  );
}
