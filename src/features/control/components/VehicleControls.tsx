import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScreenContent } from '../../../shared/components/Screen';
import { spacing } from '../../../shared/constants/theme';
import {
  type Controller,
  getDisplaySize,
} from '../../../shared/types/controller';
import { useAppStore } from '../../../store/useAppStore';
import { PresetBar } from '../../presets/components/PresetBar';
import { PresetRunPanel } from '../../presets/components/PresetRunPanel';
import { ConnectionHeader } from './ConnectionHeader';
import { DisplayCard } from './DisplayCard';
import { IncidentCard } from './IncidentCard';
import { MastCard } from './MastCard';
import { SignalsCard } from './SignalsCard';
import { WarningList } from './WarningList';

interface VehicleControlsProps {
  controller: Controller;
}

/**
 * The mast card does not scroll, so Stop is always visible.
 * Warnings and preset progress appear at the bottom, so they move no control.
 */
export function VehicleControls({
  controller,
}: VehicleControlsProps): ReactElement {
  const isLost = useAppStore(
    'connection',
    state => state.connectionState === 'lost',
  );
  const setKeepAwake = useAppStore('device', state => state.setKeepAwake);
  const shouldKeepAwake = useIsFocused() && !isLost;
  const size = useMemo(() => getDisplaySize(controller), [controller]);

  useEffect(() => {
    if (shouldKeepAwake) {
      setKeepAwake(true);
      return () => setKeepAwake(false);
    }
  }, [setKeepAwake, shouldKeepAwake]);

  return (
    <>
      <ConnectionHeader isLost={isLost} />
      <View style={[styles.controls, isLost && styles.disabledControls]}>
        <PresetBar size={size} isDisabled={isLost} />
        <MastCard isDisabled={isLost} />
        <ScreenContent contentContainerStyle={styles.cards}>
          <DisplayCard size={size} isDisabled={isLost} />
          <SignalsCard isDisabled={isLost} />
          <IncidentCard isDisabled={isLost} />
        </ScreenContent>
      </View>
      <ScrollView alwaysBounceVertical={false} style={styles.notices}>
        <WarningList />
        <PresetRunPanel isDisabled={isLost} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1 },
  notices: { flexGrow: 0, maxHeight: '30%' },
  disabledControls: { opacity: 0.5 },
  cards: { gap: spacing.sm, paddingTop: 0, paddingBottom: spacing.sm },
});
