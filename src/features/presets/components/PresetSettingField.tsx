import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { SelectField } from '../../../shared/components/SelectField';
import { colors, spacing } from '../../../shared/constants/theme';
import type { PresetControl } from '../../../shared/types/preset';

interface PresetSettingFieldProps<Value extends string> {
  control: PresetControl;
  options: { value: Value; label: string }[];
  /** Null leaves the control as it is. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function PresetSettingField<Value extends string>({
  control,
  options,
  value,
  onChange,
}: PresetSettingFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const label = t(`presets.controls.${control}`);
  return (
    <View style={styles.row}>
      <AppText aria-hidden color={colors.secondaryText} style={styles.label}>
        {label}
      </AppText>
      <SelectField<Value | 'unchanged'>
        label={label}
        options={[
          { value: 'unchanged', label: t('presets.unchanged') },
          ...options,
        ]}
        value={value ?? 'unchanged'}
        onChange={selectedValue =>
          onChange(selectedValue === 'unchanged' ? null : selectedValue)
        }
        style={styles.selector}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  selector: { width: '56%' },
});
