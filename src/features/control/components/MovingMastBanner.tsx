import { type ReactElement, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { HeaderBar } from '../../../shared/components/HeaderBar';
import { Icon } from '../../../shared/components/Icon';
import { HasOpenSheetContext } from '../../../shared/components/SheetProvider';
import { PART_ICONS } from '../../../shared/constants/icons';
import { colors } from '../../../shared/constants/theme';
import { describeMast } from '../../../shared/utils/describeStatus';
import { useAppStore } from '../../../store/useAppStore';
import { StopButton } from './StopButton';

/** A second tap on Stop must not reach the header button behind the banner. */
const HIDE_DELAY_MS = 1000;

interface MovingMastBannerProps {
  isControlFocused: boolean;
}

/** Offers Stop above everything else while the mast may be moving and Control's own Stop is hidden. */
export function MovingMastBanner({
  isControlFocused,
}: MovingMastBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const hasOpenSheet = useContext(HasOpenSheetContext);
  const isConnected = useAppStore(
    'connection',
    state => state.connectionState === 'connected',
  );
  const mayBeMoving = useAppStore('mast', state => state.mayBeMoving);
  const stateText = useAppStore('status', ({ snapshot }) =>
    snapshot === null ? '' : describeMast(t, snapshot),
  );
  const [wasRecentlyMoving, setWasRecentlyMoving] = useState(false);

  useEffect(() => {
    const timer = setTimeout(
      () => setWasRecentlyMoving(mayBeMoving),
      mayBeMoving ? 0 : HIDE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [mayBeMoving]);

  const isMastCardVisible = isControlFocused && !hasOpenSheet;
  if (
    !isConnected ||
    isMastCardVisible ||
    !(mayBeMoving || wasRecentlyMoving)
  ) {
    return null;
  }

  return (
    <View style={styles.overlay}>
      <HeaderBar backgroundColor={colors.warning}>
        <Icon name={PART_ICONS.mast} color={colors.darkText} />
        <AppText variant="heading" color={colors.darkText} style={styles.text}>
          {t('mast.title')}: {stateText.toLowerCase()}
        </AppText>
        <StopButton style={styles.stopButton} />
      </HeaderBar>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0 },
  text: { flex: 1 },
  stopButton: { minWidth: 112 },
});
