import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { colors, spacing } from '../../../shared/constants/theme';
import type { UserSession } from '../../../shared/types/session';

interface UserCardProps {
  session: UserSession;
}

export function UserCard({ session }: UserCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Icon name="account-circle" size={48} color={colors.accentText} />
      <View accessible style={styles.texts}>
        <AppText variant="heading">{session.email}</AppText>
        <AppText variant="small">
          {t(session.isAdmin ? 'settings.adminRole' : 'settings.inspectorRole')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
