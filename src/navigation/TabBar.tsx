import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnsecuredMastBanner } from '../features/control/components/UnsecuredMastBanner';
import { DraftBanner } from '../features/editor/components/DraftBanner';
import { AppText } from '../shared/components/AppText';
import { Icon, type IconName } from '../shared/components/Icon';
import { Touchable } from '../shared/components/Touchable';
import { colors, TAB_BAR_HEIGHT } from '../shared/constants/theme';
import type { TabParamList } from '../shared/types/navigation';
import { SetBannerHeightContext } from './BannerHeightContext';

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Vehicles', icon: 'car-pickup' },
  { name: 'Control', icon: 'tune-vertical' },
  { name: 'Library', icon: 'view-grid' },
  { name: 'Status', icon: 'gauge' },
  { name: 'Settings', icon: 'cog' },
];

/** The five tabs, below the banners that belong to no single tab. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const setBannerHeight = useContext(SetBannerHeightContext);
  const activeName = state.routes[state.index].name;

  return (
    <>
      <View
        onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
      >
        {(activeName === 'Vehicles' || activeName === 'Library') && (
          <DraftBanner />
        )}
        <UnsecuredMastBanner />
      </View>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {TABS.map(({ name, icon }) => (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={name === activeName}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, name === activeName && styles.activeTab]}
          >
            <Icon
              name={icon}
              color={name === activeName ? colors.accentText : colors.mutedText}
            />
            <AppText
              variant="tiny"
              color={name === activeName ? colors.text : colors.mutedText}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderTopColor: colors.transparent,
    borderTopWidth: 2,
  },
  activeTab: { borderTopColor: colors.accentText },
});
