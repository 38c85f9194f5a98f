import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { SelectField } from '../../../shared/components/SelectField';
import { spacing } from '../../../shared/constants/theme';
import {
  type DisplaySize,
  formatSize,
} from '../../../shared/types/displaySize';
import { useNameForm } from '../../../store/useNameForm';
import { findDisplaySize, SIZE_OPTIONS } from '../utils/sizeOptions';
import { NameFormSheet } from './NameFormSheet';

interface NewAnimationSheetProps {
  defaultSize: DisplaySize;
  onCreate: (name: string, size: DisplaySize) => void;
  onClose: () => void;
}

export function NewAnimationSheet({
  defaultSize,
  onCreate,
  onClose,
}: NewAnimationSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useNameForm();
  const [size, setSize] = useState(defaultSize);

  return (
    <NameFormSheet
      title={t('library.newAnimation.title')}
      submitLabel={t('library.newAnimation.create')}
      form={form}
      onSubmit={({ name }) => onCreate(name, size)}
      onClose={onClose}
    >
      <View style={styles.sizeField}>
        <AppText variant="label" aria-hidden>
          {t('library.displaySize')}
        </AppText>
        <SelectField
          label={t('library.displaySize')}
          options={SIZE_OPTIONS}
          value={formatSize(size)}
          onChange={value => setSize(findDisplaySize(value) ?? size)}
        />
      </View>
    </NameFormSheet>
  );
}

const styles = StyleSheet.create({
  sizeField: { gap: spacing.xs },
});
