import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import licences from '../../../shared/assets/generated/licences.json';
import { AppLogo } from '../../../shared/components/AppLogo';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ListScreen } from '../../../shared/components/ListScreen';
import { Sheet } from '../../../shared/components/Sheet';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';
import { useAppStore } from '../../../store/useAppStore';

type LicensedPackage = (typeof licences.packages)[number];

/** Licence files are wrapped for a wider screen than a phone's. */
function unwrapLines(text: string): string {
  return text.replace(/(\S) *\n *(?=\S)/g, '$1 ');
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const appVersion = useAppStore('device', state => state.appVersion);
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);

  return (
    <>
      <ListScreen
        title={t('about.title')}
        subtitle={t('about.version', { version: appVersion })}
        data={licences.packages}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppLogo />
            <AppText variant="label" role="heading">
              {t('about.licences')}
            </AppText>
          </View>
        }
        renderItem={({ item }) => (
          <Touchable
            aria-label={`${item.name}, ${item.licence}`}
            onPress={() => setOpenPackage(item)}
          >
            <Card style={styles.row}>
              <View style={styles.texts}>
                <AppText>{item.name}</AppText>
                <AppText variant="small">
                  {item.version} · {item.licence}
                </AppText>
              </View>
              <Icon name="chevron-right" color={colors.secondaryText} />
            </Card>
          </Touchable>
        )}
      />
      {openPackage && (
        <Sheet title={openPackage.name} onClose={() => setOpenPackage(null)}>
          <AppText variant="small">
            {unwrapLines(licences.texts[openPackage.textIndex])}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
