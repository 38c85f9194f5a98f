import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { Button } from '../../../../shared/components/Button';
import { EqualColumns } from '../../../../shared/components/EqualColumns';
import { Icon } from '../../../../shared/components/Icon';
import {
  colors,
  spacing,
  touchTargets,
} from '../../../../shared/constants/theme';
import type { Stamp } from '../../../../store/draftStore';
import { useEditorStore } from '../../hooks/useEditorStore';
import { centreStamp, moveStamp } from '../../utils/stamp';
import { PositionOptions } from '../tools/PositionOptions';

interface StampControlsProps {
  stamp: Stamp;
  hasHint: boolean;
}

export function StampControls({
  stamp,
  hasHint,
}: StampControlsProps): ReactElement {
  const { t } = useTranslation();
  const size = useEditorStore(state => state.size);
  const setStamp = useEditorStore(state => state.setStamp);
  const applyStamp = useEditorStore(state => state.applyStamp);
  return (
    <>
      <PositionOptions
        onMove={offset => setStamp(moveStamp(stamp, offset, size))}
        onCentre={() => setStamp(centreStamp(stamp, size))}
      />
      {hasHint && (
        <View style={styles.hint}>
          <Icon name="gesture-tap-hold" color={colors.accentText} />
          <AppText variant="small" style={styles.hintText}>
            {t(`editor.stamp.hint.${stamp.kind}`)}
          </AppText>
        </View>
      )}
      <EqualColumns>
        <Button
          label={t('common.cancel')}
          icon="close"
          onPress={() => setStamp(null)}
        />
        <Button
          label={t('editor.stamp.apply')}
          icon="check"
          variant="primary"
          onPress={applyStamp}
        />
      </EqualColumns>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    height: touchTargets.vehicleControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hintText: { flexShrink: 1 },
});
