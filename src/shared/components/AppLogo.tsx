import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { createBitmap, encodeBitmap, setPixel } from '../utils/bitmap';
import { AppText } from './AppText';
import { LedDisplay } from './LedDisplay';

const LOGO_SIZE = { width: 32, height: 32 };
const LOGO_LENGTH = 128;
const CHEVRON_TIP_COLUMNS = [3, 10, 17];
const CHEVRON_HALF_HEIGHT = 9;
const CHEVRON_STROKE_WIDTH = 4;

function drawLogo(): string {
  const bitmap = createBitmap(LOGO_SIZE);
  const middleRow = LOGO_SIZE.height / 2;
  for (const tipColumn of CHEVRON_TIP_COLUMNS) {
    for (let offset = 0; offset < CHEVRON_HALF_HEIGHT; offset++) {
      for (
        let x = tipColumn + offset;
        x < tipColumn + offset + CHEVRON_STROKE_WIDTH;
        x++
      ) {
        setPixel(bitmap, x, middleRow - 1 - offset, true);
        setPixel(bitmap, x, middleRow + offset, true);
      }
    }
  }
  return encodeBitmap(bitmap);
}

const LOGO_PIXELS = drawLogo();

export function AppLogo(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <LedDisplay
        size={LOGO_SIZE}
        pixels={LOGO_PIXELS}
        maxWidth={LOGO_LENGTH}
        maxHeight={LOGO_LENGTH}
      />
      <AppText variant="display" role="heading" style={styles.name}>
        Wegbaken
      </AppText>
      <AppText color={colors.secondaryText} style={styles.tagline}>
        {t('common.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.md,
  },
  name: { marginTop: spacing.sm },
  tagline: { textAlign: 'center' },
});
