import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { IconButton } from '../../../../shared/components/IconButton';
import { spacing } from '../../../../shared/constants/theme';
import { useEditorStore } from '../../hooks/useEditorStore';
import { MAX_ZOOM, MIN_ZOOM, zoomViewport } from '../../utils/viewport';
import { OptionBar } from './OptionBar';

const ZOOM_STEP = 2;

export function ZoomOptions(): ReactElement {
  const { t } = useTranslation();
  const zoom = useEditorStore(state => state.viewport?.zoom ?? MIN_ZOOM);
  const updateViewport = useEditorStore(state => state.updateViewport);

  function scaleZoom(scale: number): void {
    updateViewport(viewport => zoomViewport(viewport, scale));
  }

  return (
    <OptionBar>
      <AppText variant="small" numberOfLines={2} style={styles.hint}>
        {t(zoom > MIN_ZOOM ? 'editor.zoom.panHint' : 'editor.zoom.pinchHint')}
      </AppText>
      <IconButton
        label={t('editor.zoom.fit')}
        icon="fit-to-screen-outline"
        isDisabled={zoom === MIN_ZOOM}
        onPress={() => scaleZoom(MIN_ZOOM / MAX_ZOOM)}
      />
      <IconButton
        label={t('editor.zoom.out')}
        icon="magnify-minus-outline"
        isDisabled={zoom === MIN_ZOOM}
        onPress={() => scaleZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        label={t('editor.zoom.in')}
        icon="magnify-plus-outline"
        isDisabled={zoom === MAX_ZOOM}
        onPress={() => scaleZoom(ZOOM_STEP)}
      />
    </OptionBar>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1, paddingLeft: spacing.md },
});
